import Header from '../../components/Header';
import Page from '../../components/Page';

const HomeScreen = () => <Page header={<Header title="Home" />} />;

export default HomeScreen;
