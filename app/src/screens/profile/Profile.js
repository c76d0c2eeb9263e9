import { useTranslation } from 'react-i18next';
import Header from '../../components/Header';
import Page from '../../components/Page';
import ReportButton from '../../components/ReportButton';
import { hasAnswer } from '../../components/Unloaded';
import { useUser } from '../../hooks/useUser';
import { useProfileQuery } from '../../store/account';
import HeaderLink from './HeaderLink';
import ProfileList from './ProfileList';

const OWN_ACTIONS = (
  <>
    <HeaderLink to="EditProfile" />
    <HeaderLink to="Settings" />
  </>
);

const Profile = ({ username }) => {
  const { t } = useTranslation();
  const isOwn = useUser()?.username === username;
  const query = useProfileQuery(username);
  // Settings, and with it signing out, stays in reach when her profile cannot load.
  if (!hasAnswer(query))
    return (
      <Page
        query={query}
        header={<Header title={username} actions={isOwn && OWN_ACTIONS} />}
      />
    );

  const actions = isOwn ? (
    OWN_ACTIONS
  ) : (
    <ReportButton
      onHeader
      targetType="user"
      targetId={query.currentData.id}
      label={t('profile.report')}
    />
  );
  return <ProfileList query={query} isOwn={isOwn} actions={actions} />;
};

export default Profile;
