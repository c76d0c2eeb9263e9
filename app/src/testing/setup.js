/* eslint-env jest */
import AsyncStorage from '@react-native-async-storage/async-storage';
import '@shopify/flash-list/jestSetup';
import { resetDevice } from './device';
import './mocks/network';
import './mocks/runtime';
import './mocks/system';

jest.mock('@notifee/react-native', () => require('./mocks/notifee'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () =>
  require('./mocks/datetimepicker'),
);
jest.mock('@react-native-community/geolocation', () =>
  require('./mocks/geolocation'),
);
jest.mock('@react-native-community/netinfo', () => require('./mocks/netinfo'));
jest.mock('react-native-image-picker', () => require('./mocks/imagePicker'));
jest.mock('react-native-keychain', () => require('./mocks/keychain'));
jest.mock('react-native-localize', () => require('./mocks/localize'));
jest.mock('react-native-maps', () => require('./mocks/maps'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
});
