import { amountText, parseAmount } from '@feria/domain/amounts';
import { useFormat } from '../../hooks/useFormat';
import Column from '../Column';
import Suggestions from './Suggestions';
import TextField from './TextField';
import { useBoundField } from './useBoundField';

/** A number typed with a comma or a point. When "1.250" could be either, both readings are offered at once. */
const AmountField = ({ limits, style, ...props }) => {
  const format = useFormat();
  const { value, onChange } = useBoundField(props);
  const { readings } = parseAmount(value, limits);
  return (
    <Column gap={6} style={style}>
      <TextField inputMode="decimal" maxLength={20} {...props} />
      {readings && (
        <Suggestions
          texts={readings.map(reading => amountText(reading, format.language))}
          onChoose={onChange}
        />
      )}
    </Column>
  );
};

export default AmountField;
