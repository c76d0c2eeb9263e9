import Header from '../../components/Header';
import Page from '../../components/Page';

const ProfileScreen = () => <Page header={<Header title="Profile" />} />;

export default ProfileScreen;
