// The parts of React Native itself that reach the operating system.
import { access } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import {
  Appearance,
  AppState,
  Image,
  Linking,
  PermissionsAndroid,
  Share,
} from 'react-native';
import { device, listen, prompt } from '../device';

const subscription = (event, call) => ({ remove: listen(event, call) });

Object.assign(Linking, {
  openURL: async url => {
    if (!device.linkSchemes.includes(url.split(':')[0]))
      throw new Error(`No app opens ${url}`);
    device.openedLinks.push(url);
  },
  // What Android answers about an installed app that it hides from this one.
  canOpenURL: async () => false,
  openSettings: async () => device.openedLinks.push('app-settings:'),
  getInitialURL: async () => device.launchLink,
  addEventListener: (_type, call) => subscription('link', call),
});

AppState.currentState = 'active';
listen('appState', state => (AppState.currentState = state));
AppState.addEventListener = (type, call) =>
  subscription(type === 'change' ? 'appState' : type, call);

Object.assign(PermissionsAndroid, {
  check: async permission =>
    permission.endsWith('COARSE_LOCATION') &&
    device.locationPermission === 'granted',
  request: async permission => {
    if (!permission.endsWith('COARSE_LOCATION')) return 'never_ask_again';
    if (device.locationPermission === 'unasked')
      device.locationPermission = prompt('location');
    return device.locationPermission;
  },
});

Share.share = async ({ message }) => {
  device.sharedTexts.push(message);
  return { action: Share.sharedAction };
};

Appearance.setColorScheme = scheme => (device.colorScheme = scheme);

Image.getSize = async uri => {
  await access(fileURLToPath(uri));
  return { width: 1600, height: 1200 };
};
