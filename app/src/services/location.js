import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { readPosition } from './readPosition';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const ASKED_FLAG = 'feria.askedForLocation';

const locate = ({ mayPrompt }) => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !mayPrompt,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play Services provider ignores the timeout, and can crash when a request is retried.
    locationProvider: 'android',
  });
  return readPosition(Geolocation);
};

// The library's own prompt on Android would ask for the exact position too.
const android = {
  isAllowed: () => PermissionsAndroid.check(COARSE),
  request: async () =>
    (await PermissionsAndroid.request(COARSE)) === 'granted'
      ? locate({ mayPrompt: false })
      : { failure: 'denied' },
};

// The library cannot read the permission on iOS, so this tries for a position without prompting.
const ios = {
  isAllowed: async () =>
    (await AsyncStorage.getItem(ASKED_FLAG)) !== null &&
    !(await locate({ mayPrompt: false })).failure,
  request: async () => {
    await AsyncStorage.setItem(ASKED_FLAG, 'yes');
    return locate({ mayPrompt: true });
  },
};

const system = Platform.select({ android, ios });

/** Never prompts. */
export const hasLocationPermission = system.isAllowed;

/** Prompts if need be. Gives a rounded `{ lat, lng }`, or `{ failure: 'denied' | 'unavailable' }`. */
export const requestPosition = system.request;

/** Opens the app's page in the phone's settings, and says whether it could. */
export const openSystemSettings = () =>
  Linking.openSettings().then(
    () => true,
    () => false,
  );
