import Header from '../../components/Header';
import Page from '../../components/Page';

const RegisterScreen = () => <Page header={<Header title="Register" />} />;

export default RegisterScreen;
