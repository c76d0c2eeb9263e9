import { amountText, parseAmount } from '@feria/domain/amounts';
import { useFormat } from '../../hooks/useFormat';
import Chip from '../Chip';
import Column from '../Column';
import Row from '../Row';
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
        <Row wrap>
          {readings.map(reading => {
            const text = amountText(reading, format.language);
            return (
              <Chip
                key={text}
                role="button"
                label={text}
                onPress={() => onChange(text)}
              />
            );
          })}
        </Row>
      )}
    </Column>
  );
};

export default AmountField;
