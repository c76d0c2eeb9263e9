import Header from '../../components/Header';
import Page from '../../components/Page';

const AdminScreen = () => <Page header={<Header title="Admin" />} />;

export default AdminScreen;
