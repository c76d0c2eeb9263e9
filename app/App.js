import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashBoundary from './src/components/CrashBoundary';
import DialogHost from './src/components/DialogHost';
import ToastHost from './src/components/ToastHost';
import Navigation from './src/navigation/Navigation';
import Preferences from './src/Preferences';
import AccountSync from './src/screens/account/AccountSync';
import { watchConnection } from './src/services/network';
import { openStore } from './src/store';
import { connectionChanged } from './src/store/connection';

const App = () => {
  const [store, setStore] = useState(null);

  useEffect(() => {
    openStore().then(setStore);
  }, []);
  useEffect(() => {
    if (store)
      return watchConnection(isOnline =>
        store.dispatch(connectionChanged(isOnline)),
      );
  }, [store]);

  return (
    store && (
      <Provider store={store}>
        <Preferences>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="light-content" />
            <CrashBoundary>
              <Navigation />
            </CrashBoundary>
            <AccountSync />
            <DialogHost />
            <ToastHost />
          </SafeAreaProvider>
        </Preferences>
      </Provider>
    )
  );
};

export default App;
