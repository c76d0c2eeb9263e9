import NetInfo from '@react-native-community/netinfo';
import { device } from '../testing/device';
import { watchConnection } from './network';

test('NetInfo is told to ping nobody', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test('changes are reported until stopped, and unknown counts as online', () => {
  const seen = [];
  const stop = watchConnection(isOnline => seen.push(isOnline));
  device.setOnline(false);
  device.setOnline(null);
  stop();
  device.setOnline(false);
  expect(seen).toEqual([true, false, true]);
});

test('a change missed in the background is caught on returning', () => {
  const onChange = jest.fn();
  const stop = watchConnection(onChange);
  device.isOnline = false;
  device.setAppState('active');
  stop();
  expect(onChange).toHaveBeenLastCalledWith(false);
});
