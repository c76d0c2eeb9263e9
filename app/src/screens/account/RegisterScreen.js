import { validateRegistration } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import ProvinceField from '../../components/form/ProvinceField';
import { useRegisterMutation } from '../../store/account';
import { selectSettings } from '../../store/settings';
import AccountForm from './AccountForm';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import RolesField from './RolesField';
import UsernameField from './UsernameField';
import { useSessionForm } from './useSessionForm';

const BLANK = { username: '', email: '', password: '', roles: [] };

const RegisterScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { language, theme, province } = useSelector(selectSettings);
  const [register] = useRegisterMutation();
  const form = useSessionForm({
    initialValues: { ...BLANK, language, theme, province: province ?? '' },
    validate: validateRegistration,
    send: register,
  });

  return (
    <AccountForm
      isLong
      form={form}
      title={t('account.register.title')}
      subtitle={t('account.register.subtitle')}
      submit={{ label: t('account.register.submit') }}
      below={
        <Button
          kind="quiet"
          small
          label={t('account.register.haveAccount')}
          onPress={() => navigation.replace('SignIn')}
        />
      }
    >
      <UsernameField />
      <EmailField hint={t('account.fields.emailHint')} />
      <PasswordField isNew />
      <ProvinceField name="province" optional />
      <RolesField />
    </AccountForm>
  );
};

export default RegisterScreen;
