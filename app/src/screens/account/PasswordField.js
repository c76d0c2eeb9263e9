import { ACCOUNT } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/form/TextField';

/** With `isNew` it states the rule, and the phone's password manager offers to make one. */
const PasswordField = ({ name = 'password', isNew, ...props }) => {
  const { t } = useTranslation();
  return (
    <TextField
      secret
      name={name}
      label={t(`account.fields.${name}`)}
      hint={isNew && t('account.fields.passwordHint', ACCOUNT)}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
};

export default PasswordField;
