import { ACCOUNT, suggestUsername } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import Column from '../../components/Column';
import Suggestions from '../../components/form/Suggestions';
import TextField from '../../components/form/TextField';
import { useBoundField } from '../../components/form/useBoundField';

const UsernameField = props => {
  const { t } = useTranslation();
  const { value, onChange } = useBoundField({ name: 'username' });
  const suggestion = suggestUsername(value);
  return (
    <Column gap={6}>
      <TextField
        name="username"
        label={t('account.fields.username')}
        hint={t('account.fields.usernameHint', ACCOUNT)}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      {suggestion && <Suggestions texts={[suggestion]} onChoose={onChange} />}
    </Column>
  );
};

export default UsernameField;
