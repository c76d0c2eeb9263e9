import { device } from '../testing/device';
import { hasLocationPermission, requestPosition } from './location';
import { readPosition } from './readPosition';

beforeEach(() => {
  device.position = { latitude: -1.802198, longitude: -79.534721 };
});

test('checking the permission never prompts', async () => {
  expect(await hasLocationPermission()).toBe(false);
  await requestPosition();
  expect(await hasLocationPermission()).toBe(true);

  // "Allow once" has run out.
  device.locationPermission = 'unasked';
  expect(await hasLocationPermission()).toBe(false);
  expect(device.prompts).toEqual(['location']);
});

test('approximate permission gives a position rounded to 0.01°', async () => {
  expect(await requestPosition()).toEqual({ lat: -1.8, lng: -79.53 });
});

test('a refusal gives no position, until the settings allow it', async () => {
  device.promptAnswer = 'denied';
  expect(await requestPosition()).toEqual({ failure: 'denied' });
  expect(await hasLocationPermission()).toBe(false);

  device.locationPermission = 'granted';
  expect(await hasLocationPermission()).toBe(true);
});

test('no fix is a failure, never 0,0', async () => {
  device.position = null;
  expect(await requestPosition()).toEqual({ failure: 'unavailable' });
});

test('a provider that never answers is given up on', async () => {
  jest.useFakeTimers();
  const result = readPosition({ getCurrentPosition: () => {} });
  jest.runAllTimers();
  jest.useRealTimers();
  expect(await result).toEqual({ failure: 'unavailable' });
});
