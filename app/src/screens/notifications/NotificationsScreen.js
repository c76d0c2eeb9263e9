import Header from '../../components/Header';
import Page from '../../components/Page';

const NotificationsScreen = () => (
  <Page header={<Header title="Notifications" />} />
);

export default NotificationsScreen;
