import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashBoundary from './components/CrashBoundary';
import DialogHost from './components/DialogHost';
import ToastHost from './components/ToastHost';
import Navigation from './navigation/Navigation';
import Preferences from './Preferences';
import AccountSync from './screens/account/AccountSync';
import { watchConnection } from './services/network';
import { connectionChanged } from './store/connection';

/** The whole app, over the `store` that `launch` gives. */
const Root = ({ store }) => {
  useEffect(
    () =>
      watchConnection(isOnline => store.dispatch(connectionChanged(isOnline))),
    [store],
  );

  return (
    <Provider store={store}>
      <Preferences>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <CrashBoundary>
            <Navigation />
            <AccountSync />
            <DialogHost />
            <ToastHost />
          </CrashBoundary>
        </SafeAreaProvider>
      </Preferences>
    </Provider>
  );
};

export default Root;
