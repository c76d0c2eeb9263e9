import Header from '../../components/Header';
import Page from '../../components/Page';

const ChangePasswordScreen = () => (
  <Page header={<Header title="ChangePassword" />} />
);

export default ChangePasswordScreen;
