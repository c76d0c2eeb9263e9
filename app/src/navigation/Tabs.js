import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isTabRoot, ROUTES, tabName, TABS } from './routes';
import ScreenGate from './ScreenGate';
import { SCREENS } from './screens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };
const INNER_SCREENS = Object.keys(ROUTES).filter(name => !isTabRoot(name));

const renderGate = ({ route, children }) => (
  <ScreenGate name={route.name}>{children}</ScreenGate>
);
const renderTabBar = props => <TabBar {...props} />;

const TabStack = ({ root }) => (
  <Stack.Navigator screenOptions={NO_HEADER} screenLayout={renderGate}>
    {[root, ...INNER_SCREENS].map(name => (
      <Stack.Screen key={name} name={name} component={SCREENS[name]} />
    ))}
  </Stack.Navigator>
);

const Tabs = () => (
  <Tab.Navigator
    screenOptions={NO_HEADER}
    tabBar={renderTabBar}
    backBehavior="history"
  >
    {TABS.map(({ root }) => (
      <Tab.Screen key={root} name={tabName(root)}>
        {() => <TabStack root={root} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);

export default Tabs;
