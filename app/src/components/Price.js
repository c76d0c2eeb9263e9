import { useFormat } from '../hooks/useFormat';
import Text from './Text';

/** An `amount`, large, and after it in small type what it is for: "/quintal". */
export const PriceText = ({
  amount,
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
    {amount}
    {Boolean(suffix) && (
      <Text variant="caption" color="soft">
        {' '}
        {suffix}
      </Text>
    )}
  </Text>
);

const Price = ({ dollars, ...props }) => (
  <PriceText amount={useFormat().money(dollars)} {...props} />
);

export default Price;
