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

// Her account is on the phone before her profile is, and is the first to know what she has edited.
const withAccount = (profile, user) => {
  const { displayName, avatarUrl, province, roles } = user;
  return { ...user, ...profile, displayName, avatarUrl, province, roles };
};

const Profile = ({ username }) => {
  const { t } = useTranslation();
  const user = useUser();
  const query = useProfileQuery(username);
  if (user?.username === username)
    return (
      <ProfileList
        isOwn
        query={query}
        profile={withAccount(query.currentData, user)}
        actions={OWN_ACTIONS}
      />
    );
  if (!hasAnswer(query))
    return <Page query={query} header={<Header title={username} />} />;

  const profile = query.currentData;
  const report = (
    <ReportButton
      onHeader
      targetType="user"
      targetId={profile.id}
      label={t('profile.report')}
    />
  );
  return <ProfileList query={query} profile={profile} actions={report} />;
};

export default Profile;
