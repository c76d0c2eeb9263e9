import { ecuadorDate } from '@feria/domain/time';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChoiceBox from '../../components/form/ChoiceBox';
import Field from '../../components/form/Field';
import { useBoundField } from '../../components/form/useBoundField';
import { useFormat } from '../../hooks/useFormat';
import { DatePicker } from '../../services/DatePicker';

const StartDateField = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange, error } = useBoundField({ name: 'startDate' });
  const label = t('orderForm.startDate');
  return (
    <Field label={label} optional error={error}>
      <DatePicker
        label={label}
        value={value}
        minimum={ecuadorDate(Date.now())}
        language={format.language}
        onChange={onChange}
      >
        <ChoiceBox
          icon="calendar-outline"
          text={value && format.date(value)}
          hasError={Boolean(error)}
        />
      </DatePicker>
      {value !== '' && (
        <Button
          small
          kind="quiet"
          label={t('orderForm.clearDate')}
          onPress={() => onChange('')}
        />
      )}
    </Field>
  );
};

export default StartDateField;
