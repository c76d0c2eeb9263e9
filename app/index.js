import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { startCrashReports } from './src/services/crashReports';
import { listenForTaps } from './src/services/PushService';

startCrashReports();
listenForTaps();

// Loaded only when a screen is needed: a notification's event can start the app with none.
AppRegistry.registerComponent(name, () => require('./App').default);
