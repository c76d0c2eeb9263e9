const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Linked without its config file, Firebase fails the iOS build.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
