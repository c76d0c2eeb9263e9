import { validateSignIn } from '@feria/domain/accounts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useSignInMutation } from '../../store/account';
import AccountForm from './AccountForm';
import EmailField from './EmailField';
import ForgotPassword from './ForgotPassword';
import PasswordField from './PasswordField';
import { useSessionForm } from './useSessionForm';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const password = useRef(null);
  const [signIn] = useSignInMutation();
  const form = useSessionForm({
    initialValues: { email: '', password: '' },
    validate: validateSignIn,
    send: signIn,
  });

  return (
    <AccountForm
      form={form}
      title={t('common.signIn')}
      subtitle={t('account.signIn.subtitle')}
      submit={{ label: t('account.signIn.submit') }}
      below={
        <>
          <ForgotPassword email={form.values.email} />
          <Card title={t('account.signIn.newHere')} gap={10}>
            <Text color="soft">{t('common.signInText')}</Text>
            <Button
              kind="secondary"
              label={t('account.register.title')}
              onPress={() => navigation.replace('Register')}
            />
          </Card>
        </>
      }
    >
      <EmailField
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current.focus()}
      />
      <PasswordField
        ref={password}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </AccountForm>
  );
};

export default SignInScreen;
