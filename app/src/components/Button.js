import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, TOUCH, useColors } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const looksOf = colors => ({
  primary: { fill: colors.primary, ink: colors.onPrimary },
  secondary: { fill: colors.tones.plain.fill, ink: colors.accent },
  danger: colors.tones.bad,
  quiet: { fill: 'transparent', ink: colors.accent },
});

/** `kind` is primary (one a screen), secondary, danger or quiet. With `grow`, buttons in a wrapping Row share it. */
const Button = ({
  label,
  spokenLabel = label,
  icon,
  kind = 'primary',
  small,
  grow,
  busy,
  onPress,
  style,
  ...props
}) => {
  const { fill, ink } = looksOf(useColors())[kind];
  return (
    <Touchable
      label={spokenLabel}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: fill },
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant={small ? 'label' : 'strong'}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.header,
  },
  small: { minHeight: TOUCH, paddingHorizontal: 14, gap: 6 },
  grow: { flexGrow: 1, minWidth: '40%' },
  label: { flexShrink: 1 },
});

export default Button;
