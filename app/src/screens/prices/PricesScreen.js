import Header from '../../components/Header';
import Page from '../../components/Page';

const PricesScreen = () => <Page header={<Header title="Prices" />} />;

export default PricesScreen;
