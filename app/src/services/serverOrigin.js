import { TurboModuleRegistry } from 'react-native';
import appSettings from '../../app.json';

// A debug build is loaded from Metro, on the computer that also runs `npm start`.
const besideMetro = () => {
  const { scriptURL } = TurboModuleRegistry.get('SourceCode').getConstants();
  const [, host = 'localhost'] = /^https?:\/\/([^:/]+)/.exec(scriptURL) ?? [];
  return `http://${host}:3000`;
};

export const serverOrigin = () =>
  (
    process.env.FERIA_SERVER_URL ||
    (__DEV__ ? besideMetro() : appSettings.serverUrl)
  ).replace(/\/+$/, '');
