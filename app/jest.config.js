// These packages ship ES modules or Flow, which Jest must pass through Babel.
const UNCOMPILED = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src'],
  testMatch: ['<rootDir>/src/**/*.test.js'],
  testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.js$'] : [],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
};
