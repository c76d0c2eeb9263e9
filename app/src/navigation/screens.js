import AboutScreen from '../screens/account/AboutScreen';
import ChangePasswordScreen from '../screens/account/ChangePasswordScreen';
import ChangeUsernameScreen from '../screens/account/ChangeUsernameScreen';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import EditProfileScreen from '../screens/account/EditProfileScreen';
import NotificationSettingsScreen from '../screens/account/NotificationSettingsScreen';
import RegisterScreen from '../screens/account/RegisterScreen';
import SettingsScreen from '../screens/account/SettingsScreen';
import SignInScreen from '../screens/account/SignInScreen';
import AdminScreen from '../screens/admin/AdminScreen';
import ReportScreen from '../screens/admin/ReportScreen';
import CounterpartyScreen from '../screens/deals/CounterpartyScreen';
import DashboardScreen from '../screens/deals/DashboardScreen';
import DealScreen from '../screens/deals/DealScreen';
import DealsScreen from '../screens/deals/DealsScreen';
import HomeScreen from '../screens/home/HomeScreen';
import PostScreen from '../screens/home/PostScreen';
import PostFormScreen from '../screens/home/PostFormScreen';
import MarketScreen from '../screens/market/MarketScreen';
import OrderScreen from '../screens/market/OrderScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import OrderEditScreen from '../screens/orderForm/OrderEditScreen';
import OrderFormScreen from '../screens/orderForm/OrderFormScreen';
import CropScreen from '../screens/prices/CropScreen';
import PricesScreen from '../screens/prices/PricesScreen';
import MyProfileScreen from '../screens/profile/MyProfileScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';

export const SCREENS = {
  About: AboutScreen,
  ChangePassword: ChangePasswordScreen,
  ChangeUsername: ChangeUsernameScreen,
  DeleteAccount: DeleteAccountScreen,
  EditProfile: EditProfileScreen,
  NotificationSettings: NotificationSettingsScreen,
  Register: RegisterScreen,
  Settings: SettingsScreen,
  SignIn: SignInScreen,
  Admin: AdminScreen,
  Report: ReportScreen,
  Counterparty: CounterpartyScreen,
  Dashboard: DashboardScreen,
  Deal: DealScreen,
  Deals: DealsScreen,
  Home: HomeScreen,
  Post: PostScreen,
  PostForm: PostFormScreen,
  Market: MarketScreen,
  Order: OrderScreen,
  Notifications: NotificationsScreen,
  OrderEdit: OrderEditScreen,
  OrderForm: OrderFormScreen,
  Crop: CropScreen,
  Prices: PricesScreen,
  MyProfile: MyProfileScreen,
  Profile: ProfileScreen,
};
