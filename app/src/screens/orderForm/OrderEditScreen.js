import Header from '../../components/Header';
import Page from '../../components/Page';

const OrderEditScreen = () => <Page header={<Header title="OrderEdit" />} />;

export default OrderEditScreen;
