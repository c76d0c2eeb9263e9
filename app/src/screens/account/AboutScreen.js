import Header from '../../components/Header';
import Page from '../../components/Page';

const AboutScreen = () => <Page header={<Header title="About" />} />;

export default AboutScreen;
