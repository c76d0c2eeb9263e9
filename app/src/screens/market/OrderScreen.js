import Header from '../../components/Header';
import Page from '../../components/Page';

const OrderScreen = () => <Page header={<Header title="Order" />} />;

export default OrderScreen;
