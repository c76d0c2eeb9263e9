import { ACCOUNT, validateDeletion } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card';
import { showDialog } from '../../components/DialogHost';
import ListRow from '../../components/ListRow';
import { useForm } from '../../hooks/useForm';
import { resetToHome } from '../../navigation/navigationRef';
import { useRequestDeletionMutation } from '../../store/account';
import { signedOut } from '../../store/session';
import AccountForm from './AccountForm';
import PasswordField from './PasswordField';

const STEPS = {
  now: 'eye-off-outline',
  later: 'trash-outline',
  kept: 'chatbubble-outline',
};

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [requestDeletion] = useRequestDeletionMutation();

  const confirm = () =>
    showDialog({
      tone: 'bad',
      icon: 'trash-outline',
      title: t('account.deletion.question'),
      text: t('account.deletion.final'),
      confirmLabel: t('account.deletion.confirm'),
    });

  const form = useForm({
    initialValues: { password: '' },
    validate: validateDeletion,
    onSubmit: async values => {
      if (!(await confirm())) return;
      await requestDeletion(values).unwrap();
      dispatch(signedOut());
      resetToHome();
      showDialog({
        tone: 'good',
        icon: 'checkmark',
        title: t('account.deletion.done'),
        text: t('account.deletion.doneText', ACCOUNT),
      });
    },
  });

  return (
    <AccountForm
      form={form}
      title={t('account.deletion.title')}
      subtitle={t('account.deletion.final')}
      submit={{ kind: 'danger', label: t('account.deletion.submit') }}
      above={
        <Card>
          {Object.entries(STEPS).map(([step, icon]) => (
            <ListRow
              key={step}
              icon={icon}
              title={t(`account.deletion.${step}.title`, ACCOUNT)}
              subtitle={t(`account.deletion.${step}.text`)}
            />
          ))}
        </Card>
      }
    >
      <PasswordField hint={t('account.deletion.passwordHint')} />
    </AccountForm>
  );
};

export default DeleteAccountScreen;
