import { useFormat } from '../hooks/useFormat';
import Text from './Text';

/** An amount in dollars, large, and after it in small type what it is for: "/quintal". */
const Price = ({
  dollars,
  suffix,
  variant = 'price',
  color = 'accent',
  style,
}) => (
  <Text
    variant={variant}
    color={color}
    maxFontSizeMultiplier={1.5}
    style={style}
  >
    {useFormat().money(dollars)}
    {Boolean(suffix) && (
      <Text variant="caption" color="soft">{` ${suffix}`}</Text>
    )}
  </Text>
);

export default Price;
