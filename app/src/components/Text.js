import { TYPE, useColors } from '../theme';
import { ScalableText } from './scalable';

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
    <ScalableText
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
