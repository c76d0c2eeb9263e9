import Header from '../../components/Header';
import Page from '../../components/Page';

const DealScreen = () => <Page header={<Header title="Deal" />} />;

export default DealScreen;
