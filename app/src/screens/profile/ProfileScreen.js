import { canonical } from '@feria/domain/accounts';
import Profile from './Profile';

const ProfileScreen = ({ route }) => (
  <Profile username={canonical(route.params.username)} />
);

export default ProfileScreen;
