import Header from '../../components/Header';
import Page from '../../components/Page';

const SignInScreen = () => <Page header={<Header title="SignIn" />} />;

export default SignInScreen;
