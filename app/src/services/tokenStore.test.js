import AsyncStorage from '@react-native-async-storage/async-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { device } from '../testing/device';
import { clearToken, readToken, saveToken } from './tokenStore';

test('the token is kept in this phone’s keychain and nowhere else', async () => {
  await saveToken('secret');
  expect(await readToken()).toBe('secret');
  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('secret');
});

test('clearing empties the keychain', async () => {
  await saveToken('secret');
  await clearToken();
  expect(device.keychain).toEqual({});
  expect(await readToken()).toBeNull();
});

test('a token that outlived a reinstall is thrown away', async () => {
  await saveToken('secret');
  await AsyncStorage.clear();
  expect(await readToken()).toBeNull();
  expect(device.keychain).toEqual({});
});

test('a keychain that cannot be read means a guest until it can', async () => {
  await saveToken('secret');
  getGenericPassword.mockRejectedValueOnce(new Error('locked'));
  expect(await readToken()).toBeNull();
  expect(await readToken()).toBe('secret');
});

test('an emptied keychain means a guest', async () => {
  await saveToken('secret');
  device.keychain = {};
  expect(await readToken()).toBeNull();
});
