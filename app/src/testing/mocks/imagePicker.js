/* eslint-env jest */
import { statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { device } from '../device';

const toAsset = path => ({
  uri: pathToFileURL(path).href,
  fileSize: statSync(path).size,
});

// Like older Android pickers, this ignores the selection limit.
const pick = async () => {
  if (device.photoError) return { errorCode: device.photoError };
  return device.photos.length > 0
    ? { assets: device.photos.map(toAsset) }
    : { didCancel: true };
};

export const launchImageLibrary = jest.fn(pick);
export const launchCamera = jest.fn(pick);
