/* global ErrorUtils */
import { TurboModuleRegistry } from 'react-native';

const PRIVATE_TEXT = [
  /[^\s@"'<>]+@[^\s@"'<>]+/g, // emails
  /[\w-]{32,}/g, // tokens
  /\+?\d(?:[\s().-]{0,2}\d){6,}/g, // phones
  /-?\d+[.,]\d+/g, // coordinates
  /\b(?:lat|lng|latitude|longitude)\W{1,3}\d+/g, // whole degrees
];

const scrub = text =>
  PRIVATE_TEXT.reduce((rest, kind) => rest.replace(kind, '[removed]'), text);

// A new Error, because an axios error also carries its request's headers and body.
const withoutPrivateData = thrown => {
  const original = String(thrown?.message ?? thrown);
  const error = new Error(scrub(original));
  if (thrown instanceof Error) {
    error.name = thrown.name;
    error.stack = thrown.stack?.replace(original, () => error.message);
  }
  return error;
};

// Firebase is linked only into builds that have its config file, and importing it throws in the others.
const connect = () => {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return null;
  if (require('@react-native-firebase/app').getApps().length === 0) return null;
  const sdk = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();
  return error => sdk.recordError(crashlytics, error);
};

let record = null;

export const startCrashReports = () => {
  record = connect();
  if (!record) return;
  // Crashlytics has just installed its handler for uncaught errors. It too gets only scrubbed ones.
  const sendUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    sendUncaught(withoutPrivateData(error), isFatal),
  );
};

export const reportError = error => record?.(withoutPrivateData(error));
