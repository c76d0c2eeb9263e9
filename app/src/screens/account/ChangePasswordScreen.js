import { validatePasswordChange } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useForm } from '../../hooks/useForm';
import { useChangePasswordMutation } from '../../store/account';
import AccountForm from './AccountForm';
import PasswordField from './PasswordField';
import { useFinish } from './useFinish';

const ChangePasswordScreen = () => {
  const { t } = useTranslation();
  const finish = useFinish();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: validatePasswordChange,
    onSubmit: async values => {
      await changePassword(values).unwrap();
      finish(t('account.password.saved'));
    },
  });

  return (
    <AccountForm
      form={form}
      title={t('account.password.title')}
      submit={{ label: t('common.save') }}
      above={<Banner tone="info" text={t('account.password.otherDevices')} />}
    >
      <PasswordField name="currentPassword" />
      <PasswordField
        name="newPassword"
        isNew
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </AccountForm>
  );
};

export default ChangePasswordScreen;
