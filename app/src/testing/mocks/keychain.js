/* eslint-env jest */
import { device } from '../device';

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const setGenericPassword = jest.fn(
  async (_username, password, { service }) => {
    device.keychain[service] = password;
  },
);

export const getGenericPassword = jest.fn(
  async ({ service }) =>
    service in device.keychain && { password: device.keychain[service] },
);

export const resetGenericPassword = async ({ service }) =>
  delete device.keychain[service];
