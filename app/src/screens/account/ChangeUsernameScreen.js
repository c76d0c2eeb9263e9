import { ACCOUNT, validateProfile } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../hooks/useUser';
import { useEditAccountMutation } from '../../store/account';
import AccountForm from './AccountForm';
import { useFinish } from './useFinish';
import UsernameField from './UsernameField';

const ChangeUsernameScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { username, nextRenameAt } = useUser();
  const finish = useFinish();
  const [editAccount] = useEditAccountMutation();
  const form = useForm({
    initialValues: { username },
    validate: validateProfile,
    onSubmit: async values =>
      finish(
        t('account.username.saved', {
          username: (await editAccount(values).unwrap()).username,
        }),
      ),
  });

  const mustWait = Date.parse(nextRenameAt) > Date.now();
  const rule = mustWait
    ? t('account.username.wait', { date: format.instant(nextRenameAt) })
    : t('account.username.rule', ACCOUNT);

  return (
    <AccountForm
      form={form}
      title={t('account.username.title')}
      subtitle={t('account.username.current', { username })}
      submit={{ label: t('common.save'), ...(mustWait && { disabled: true }) }}
      above={
        <Banner
          tone={mustWait ? 'warning' : 'info'}
          icon="time-outline"
          text={rule}
        />
      }
    >
      <UsernameField
        readOnly={mustWait}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </AccountForm>
  );
};

export default ChangeUsernameScreen;
