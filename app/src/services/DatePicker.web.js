import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A real date input lies unseen over the drawn field. */
export const DatePicker = ({ value, minimum, label, onChange, children }) => {
  const [hasFocus, setFocus] = useState(false);
  return (
    <View style={hasFocus && styles.focused}>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={value}
        min={minimum}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.target.showPicker()}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        style={COVER}
      />
    </View>
  );
};

const COVER = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

const styles = StyleSheet.create({ focused: { outlineStyle: 'auto' } });
