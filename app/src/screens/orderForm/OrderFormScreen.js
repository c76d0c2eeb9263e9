import Header from '../../components/Header';
import Page from '../../components/Page';

const OrderFormScreen = () => <Page header={<Header title="OrderForm" />} />;

export default OrderFormScreen;
