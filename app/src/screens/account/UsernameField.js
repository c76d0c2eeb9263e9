import { ACCOUNT } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/form/TextField';

const UsernameField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      name="username"
      label={t('account.fields.username')}
      hint={t('account.fields.usernameHint', ACCOUNT)}
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default UsernameField;
