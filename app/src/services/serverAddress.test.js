import { NativeModules } from 'react-native';
import appSettings from '../../app.json';
import { LINK_PREFIXES, serverUrl, socketUrl } from './serverAddress';

beforeEach(() => {
  global.__DEV__ = true;
  delete process.env.FERIA_SERVER_URL;
});

test('a debug build talks to port 3000 of the computer that runs Metro', () => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValueOnce({
    scriptURL: 'http://10.0.2.2:8081/index.bundle?platform=android',
  });
  expect(socketUrl('/events')).toBe('ws://10.0.2.2:3000/events');
});

test('a release build talks to the address in app.json', () => {
  global.__DEV__ = false;
  expect(serverUrl('/crops')).toBe(`${appSettings.serverUrl}/crops`);
});

test('FERIA_SERVER_URL overrides both', () => {
  process.env.FERIA_SERVER_URL = 'https://other.example/';
  expect(serverUrl()).toBe('https://other.example');
  expect(socketUrl('/events')).toBe('wss://other.example/events');
});

test('links start with the app’s scheme or the server’s address', () => {
  expect(LINK_PREFIXES).toEqual(['feria://', expect.stringMatching(/^http/)]);
});
