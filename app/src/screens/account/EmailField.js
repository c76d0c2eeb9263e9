import { useTranslation } from 'react-i18next';
import TextField from '../../components/form/TextField';

const EmailField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
