import { formatPhone, parsePhone } from '@feria/domain/phones';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';

const PhoneCard = () => {
  const { t } = useTranslation();
  const { phone, isMobile } = parsePhone(
    useFormikContext().values.contactPhone,
  );
  return (
    <Card title={t('orderForm.contact')} gap={14}>
      <TextField
        name="contactPhone"
        label={t('orderForm.phone')}
        hint={t('orderForm.phoneHint')}
        placeholder="09…"
        inputMode="tel"
        autoComplete="tel"
      />
      {Boolean(phone) && !isMobile && (
        <Banner
          text={t('orderForm.phoneCheck', { phone: formatPhone(phone) })}
        />
      )}
    </Card>
  );
};

export default PhoneCard;
