import Header from '../../components/Header';
import Page from '../../components/Page';
import { hasAnswer } from '../../components/Unloaded';
import { useUser } from '../../hooks/useUser';
import { useProfileQuery } from '../../store/account';
import ProfileList from './ProfileList';
import ReportButton from './ReportButton';
import SettingsButton from './SettingsButton';

const Profile = ({ username }) => {
  const isOwn = useUser()?.username === username;
  const query = useProfileQuery(username);
  // Settings, and with it signing out, stays in reach when her profile cannot load.
  const settings = isOwn && <SettingsButton />;
  if (!hasAnswer(query))
    return (
      <Page
        query={query}
        header={<Header title={username} actions={settings} />}
      />
    );
  return (
    <ProfileList
      query={query}
      isOwn={isOwn}
      actions={settings || <ReportButton profile={query.currentData} />}
    />
  );
};

export default Profile;
