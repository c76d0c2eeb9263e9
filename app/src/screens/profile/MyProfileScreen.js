import Header from '../../components/Header';
import Page from '../../components/Page';

const MyProfileScreen = () => <Page header={<Header title="MyProfile" />} />;

export default MyProfileScreen;
