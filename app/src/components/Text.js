import { Text as NativeText } from 'react-native';
import { TYPE, useColors } from '../theme';

const CENTERED = { textAlign: 'center' };

/** `variant` is a key of TYPE; `color` is a key of the palette, or a colour taken from it. */
const Text = ({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}) => {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        TYPE[variant],
        { color: colors[color] ?? color },
        centered && CENTERED,
        style,
      ]}
    />
  );
};

export default Text;
