import Header from '../../components/Header';
import Page from '../../components/Page';

const EditProfileScreen = () => (
  <Page header={<Header title="EditProfile" />} />
);

export default EditProfileScreen;
