import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showDialog } from '../../components/DialogHost';
import ListRow from '../../components/ListRow';
import { resetToHome } from '../../navigation/navigationRef';
import { signOut } from '../../store/account';
import { selectHasDrafts } from '../../store/drafts';

const ICON = 'log-out-outline';

const SignOutRow = ({ user }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasDrafts = useSelector(selectHasDrafts);

  const ask = async () => {
    const isSure = await showDialog({
      icon: ICON,
      tone: hasDrafts ? 'bad' : 'plain',
      title: t('account.signOut.question'),
      text: t(
        hasDrafts ? 'account.signOut.losesDrafts' : 'account.signOut.text',
      ),
      confirmLabel: t('account.signOut.confirm'),
    });
    if (!isSure) return;
    dispatch(signOut());
    resetToHome();
  };

  return (
    <ListRow
      icon={ICON}
      title={t('account.signOut.title')}
      subtitle={user.email}
      onPress={ask}
    />
  );
};

export default SignOutRow;
