import Header from '../../components/Header';
import Page from '../../components/Page';

const SettingsScreen = () => <Page header={<Header title="Settings" />} />;

export default SettingsScreen;
