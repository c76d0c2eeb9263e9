import { useUser } from '../../hooks/useUser';
import GuestProfile from './GuestProfile';
import Profile from './Profile';

const MyProfileScreen = () => {
  const user = useUser();
  return user ? <Profile username={user.username} /> : <GuestProfile />;
};

export default MyProfileScreen;
