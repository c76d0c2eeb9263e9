import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

// Google's map crashes the app when it mounts with no key. Apple's needs none.
const canShowMap = Platform.OS === 'ios' || Boolean(process.env.FERIA_MAPS_KEY);

/** Null where there is no map to mount. */
export const NativeMap = canShowMap ? { MapView, Marker } : null;
