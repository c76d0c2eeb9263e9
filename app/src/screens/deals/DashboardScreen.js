import Header from '../../components/Header';
import Page from '../../components/Page';

const DashboardScreen = () => <Page header={<Header title="Dashboard" />} />;

export default DashboardScreen;
