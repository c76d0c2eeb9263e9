import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import { useKeptFresh } from '../../hooks/useKeptFresh';
import { useMeQuery } from '../../store/account';
import LinkRow from './LinkRow';
import PressBadgeRow from './PressBadgeRow';

const AccountCard = ({ user }) => {
  const { t } = useTranslation();
  // A moderator may have answered her badge request since the app opened.
  useKeptFresh(useMeQuery());
  return (
    <Card title={t('account.settings.account')} gap={4}>
      <LinkRow to="EditProfile" subtitle={t('account.edit.summary')} />
      <LinkRow to="ChangeUsername" subtitle={user.username} />
      <LinkRow to="ChangePassword" />
      <LinkRow to="NotificationSettings" />
      <PressBadgeRow user={user} />
      {user.isAdmin && <LinkRow to="Admin" />}
    </Card>
  );
};

export default AccountCard;
