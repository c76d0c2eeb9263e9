import Header from '../../components/Header';
import Page from '../../components/Page';

const DeleteAccountScreen = () => (
  <Page header={<Header title="DeleteAccount" />} />
);

export default DeleteAccountScreen;
