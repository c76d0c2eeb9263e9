import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import Chip from './Chip';

const toggled = (values, value) =>
  values.includes(value)
    ? values.filter(each => each !== value)
    : [...values, value];

/**
 * One choice among `options`, each `{ value, label, icon? }`, or several when `value` is an array. The chips wrap, or
 * with `scroll` run sideways to the page's edges.
 */
const Chips = ({ label, options, value, onChange, scroll }) => {
  const isMultiple = Array.isArray(value);
  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, scroll ? styles.line : styles.wrapped]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          role={isMultiple ? 'checkbox' : 'radio'}
          isChosen={
            isMultiple ? value.includes(option.value) : option.value === value
          }
          onPress={() =>
            onChange(isMultiple ? toggled(value, option.value) : option.value)
          }
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 8 },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: SPACE.page },
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.page },
});

export default Chips;
