/* global ErrorUtils */
const PRIVATE = [
  'Zk3vQ9_x-7LmN2pR8sT4uW6yA1bC5dE0fG7hJ3kL9mQ',
  '+593990000001',
  '099 000 0001',
  'rosa@example.com',
  'lat=-1.8',
  '-79.53',
  '"lng":-79',
];

const start = ({ isLinked = true, apps = [{}] } = {}) => {
  const sent = [];
  jest.resetModules();
  if (isLinked)
    require('react-native').NativeModules.NativeRNFBTurboCrashlytics = {};
  jest.doMock('@react-native-firebase/app', () => {
    if (!isLinked) throw new Error('The native module is missing');
    return { getApps: () => apps };
  });
  jest.doMock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => ErrorUtils.setGlobalHandler(e => sent.push(e)),
    recordError: (_crashlytics, error) => sent.push(error),
  }));
  const { startCrashReports, reportError } = require('./crashReports');
  startCrashReports();
  return { sent, reportError };
};

test.each([
  ['has no config', { apps: [] }],
  ['is not linked', { isLinked: false }],
])('nothing happens when Firebase %s', (_state, firebase) => {
  const { sent, reportError } = start(firebase);
  reportError(new Error('broken'));
  expect(sent).toEqual([]);
});

test.each(PRIVATE)('no report carries %s', secret => {
  const { sent, reportError } = start();
  const error = new TypeError(`Cannot save ${secret} now`);
  error.config = { headers: { authorization: secret } };

  reportError(error);
  reportError(error.message);
  ErrorUtils.getGlobalHandler()(error, true);

  expect(sent.map(({ name }) => name)).toEqual([
    'TypeError',
    'Error',
    'TypeError',
  ]);
  for (const report of sent) {
    expect(report.message).toMatch(/^Cannot save .*\[removed\] now$/);
    expect(JSON.stringify([report, report.stack])).not.toContain(secret);
  }
  expect(sent[0].stack).toContain('crashReports.test.js');
});
