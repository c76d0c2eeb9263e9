import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'ec.feria.app.session';

// The iOS keychain outlives a reinstall and AsyncStorage does not, so a token with no flag is stale.
const SAVED_FLAG = 'feria.hasToken';

export const saveToken = async token => {
  await setGenericPassword('session', token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await AsyncStorage.setItem(SAVED_FLAG, 'yes');
};

/** Never rejects: either step alone is enough to sign the phone out. */
export const clearToken = async () => {
  await Promise.allSettled([
    AsyncStorage.removeItem(SAVED_FLAG),
    resetGenericPassword({ service }),
  ]);
};

/** The session's token, or null when there is none or the keychain cannot be read. */
export const readToken = async () => {
  try {
    if (await AsyncStorage.getItem(SAVED_FLAG))
      return (await getGenericPassword({ service })).password ?? null;
    await clearToken();
    return null;
  } catch {
    return null;
  }
};
