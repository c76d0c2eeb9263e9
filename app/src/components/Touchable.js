import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be pressed. Without `label`, screen readers say the text inside. */
const Touchable = ({ label, role = 'button', disabled, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
