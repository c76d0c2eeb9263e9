import Chips from '../Chips';
import Field from './Field';
import { useBoundField } from './useBoundField';

const ChipsField = ({ label, optional, hint, options, ...binding }) => {
  const { value, onChange, error } = useBoundField(binding);
  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <Chips
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
};

export default ChipsField;
