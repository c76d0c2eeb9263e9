import Header from '../../components/Header';
import Page from '../../components/Page';

const MarketScreen = () => <Page header={<Header title="Market" />} />;

export default MarketScreen;
