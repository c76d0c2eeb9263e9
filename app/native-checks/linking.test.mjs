import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { assertExists, captures, inApp, read } from './project.mjs';

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'feria-linking-'));
after(() => fs.rmSync(scratch, { recursive: true }));

// The very program that Gradle runs.
const [cli] = captures(read('android/settings.gradle'), /"node", "([^"]+)"/g);
const reactNative = (...args) =>
  execFileSync(process.execPath, [cli, ...args], {
    cwd: inApp(),
    encoding: 'utf8',
    stdio: 'pipe',
  });

const isFirebase = name => name.startsWith('@react-native-firebase/');

const nativePackages = Object.keys(
  JSON.parse(read('package.json')).dependencies,
).filter(name => fs.existsSync(inApp('../node_modules', name, 'android')));

test('autolinking finds both projects and every library with native code', () => {
  const { project, dependencies } = JSON.parse(reactNative('config'));
  assert.equal(project.android.applicationId, 'ec.feria.app');
  assertExists(project.ios.sourceDir, project.ios.xcodeProject.name);

  for (const [platform, firebaseFile] of Object.entries(FIREBASE_FILES)) {
    const hasFirebase = fs.existsSync(inApp(firebaseFile));
    const linked = Object.keys(dependencies).filter(
      name => dependencies[name].platforms[platform],
    );
    assert.deepEqual(
      linked.sort(),
      nativePackages.filter(name => hasFirebase || !isFirebase(name)).sort(),
    );
  }
});

test('a platform’s Firebase file links Firebase on that platform alone', () => {
  const config = path.join(scratch, 'react-native.config.js');
  fs.copyFileSync(inApp('react-native.config.js'), config);
  fs.mkdirSync(path.join(scratch, 'ios'));
  fs.writeFileSync(path.join(scratch, FIREBASE_FILES.ios), '');

  const { dependencies } = createRequire(import.meta.url)(config);
  for (const name of nativePackages.filter(isFirebase))
    assert.deepEqual(dependencies[name].platforms, { android: null });
});

test('crash reports look for Crashlytics under its real native name', () => {
  const [name] = captures(
    read('src/services/crashReports.js'),
    /Registry\.get\('(\w+)'/g,
  );
  assertExists(
    `../node_modules/@react-native-firebase/crashlytics/specs/${name}.ts`,
  );
});

test('codegen writes the native interfaces for both platforms', () => {
  const output = path.join(scratch, 'codegen');
  reactNative('codegen', '--platform', 'all', '--outputPath', output);
  const files = fs.readdirSync(output, { recursive: true }).join('\n');
  for (const expected of [
    /android.*RNSScreenManagerInterface\.java/,
    /android.*NativeAsyncStorageModuleSpec\.java/,
    /ios.*RNKeychainSpec\.h/,
    /ios.*RCTThirdPartyComponentsProvider\.mm/,
  ])
    assert.match(files, expected);
});

test('build settings are written into a phone’s JavaScript', () => {
  const transform = `require('@babel/core').transformFileSync('src/services/serverOrigin.js').code`;
  const code = execFileSync(process.execPath, ['--print', transform], {
    cwd: inApp(),
    encoding: 'utf8',
    env: { NODE_ENV: 'production', FERIA_SERVER_URL: 'https://own.example' },
  });
  assert.match(code, /"https:\/\/own\.example"/);
  assert.doesNotMatch(code, /process\.env/);
});
