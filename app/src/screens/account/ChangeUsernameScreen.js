import Header from '../../components/Header';
import Page from '../../components/Page';

const ChangeUsernameScreen = () => (
  <Page header={<Header title="ChangeUsername" />} />
);

export default ChangeUsernameScreen;
