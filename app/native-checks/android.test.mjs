import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DOMParser } from '@xmldom/xmldom';
import { assertExists, captures, FONTS, inApp, read } from './project.mjs';

const MAIN = 'android/app/src/main';
const parse = file => new DOMParser().parseFromString(read(file), 'text/xml');

const manifest = parse(`${MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');

const all = (tag, parent = manifest) => [...parent.getElementsByTagName(tag)];
const value = (element, name) => element.getAttribute(`android:${name}`);
const values = (tag, name, parent) =>
  all(tag, parent).map(element => value(element, name));

test('the app asks for the internet, a rough position and notifications, and nothing else', () => {
  const permissions = merging =>
    all('uses-permission')
      .filter(element => element.getAttribute('tools:node') === merging)
      .map(element => value(element, 'name').split('.').at(-1));
  assert.deepEqual(permissions(null), [
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'POST_NOTIFICATIONS',
  ]);
  assert.ok(permissions('remove').includes('SCHEDULE_EXACT_ALARM'));
});

test('WhatsApp and the dialer are visible to the app', () => {
  assert.deepEqual(values('data', 'scheme', all('queries')[0]), [
    'whatsapp',
    'tel',
  ]);
});

test('nothing is backed up, and the build type decides on plain HTTP', () => {
  assert.deepEqual(values('application', 'allowBackup'), ['false']);
  assert.deepEqual(values('application', 'usesCleartextTraffic'), [
    '${usesCleartextTraffic}',
  ]);
});

test('feria:// and the server’s screens open in the one running activity', () => {
  const [activity] = all('activity');
  const links = all('data', activity).map(data =>
    ['scheme', 'host', 'pathPrefix'].map(part => value(data, part)),
  );
  assert.deepEqual(links, [
    ['feria', null, null],
    ['https', '${linkHost}', '/app/'],
  ]);
  assert.equal(value(activity, 'launchMode'), 'singleTask');
});

test('Gradle fills the manifest’s placeholders', () => {
  const [filled] = captures(gradle, /manifestPlaceholders(.*)/g);
  const wanted = captures(String(manifest), /\$\{(\w+)\}/g);
  // React Native's plugin fills this one.
  for (const name of wanted.filter(each => each !== 'usesCleartextTraffic'))
    assert.ok(filled.includes(`${name}:`), name);
});

test('every resource is well formed, and every one that is named exists', () => {
  const files = readdirSync(inApp(MAIN, 'res'), { recursive: true });
  const defined = new Set();
  let sources = String(manifest);
  for (const file of files.filter(path.extname)) {
    const { dir, name, ext } = path.parse(file);
    defined.add(`${dir.split('-')[0]}/${name}`);
    if (ext !== '.xml') continue;
    const document = parse(`${MAIN}/res/${file}`);
    for (const entry of all('*', document))
      defined.add(`${entry.tagName}/${entry.getAttribute('name')}`);
    sources += document;
  }
  const named = [
    ...captures(sources, /[">]@(\w+\/\w+)/g),
    ...captures(read('src/services/PushService.js'), /smallIcon: '(\w+)'/g).map(
      icon => `drawable/${icon}`,
    ),
  ];
  // Names that begin with abc_ are AppCompat's.
  assert.deepEqual(
    named.filter(name => !defined.has(name) && !name.includes('/abc_')),
    [],
  );
});

test('the app declares Spanish and English', () => {
  const locales = parse(`${MAIN}/res/xml/locales_config.xml`);
  assert.deepEqual(values('locale', 'name', locales), ['es', 'en']);
});

test('every path that Gradle follows out of its folder exists', () => {
  for (const file of ['settings.gradle', 'build.gradle', 'app/build.gradle']) {
    const paths = captures(
      read('android', file).replace(/^def linkingCommand.*/m, ''),
      /"((?:\$rootDir\/)?\.\.\/[^"]+)"/g,
    );
    for (const target of paths)
      assertExists(
        'android',
        path.dirname(file),
        target
          .replace('$rootDir', inApp('android'))
          .replace('%OS-BIN%', 'linux64-bin'),
      );
  }
});

test('the fonts come from the app’s own assets', () => {
  const [folder] = captures(gradle, /from "(.+)"/g);
  for (const font of FONTS) assertExists('android/app', folder, `${font}.ttf`);
});

test('the New Architecture, Hermes and edge-to-edge are on', () => {
  assert.deepEqual(
    captures(read('android/gradle.properties'), /^(\w+)Enabled=true$/gm),
    ['newArch', 'hermes', 'edgeToEdge'],
  );
});

test('Firebase’s two plugins apply only with its file, at the versions that its package names', () => {
  const [guarded] = captures(
    gradle,
    /if \(file\("google-services.json"\).exists\(\)\) \{([^}]*)\}/g,
  );
  const plugins = text => captures(text, /apply plugin: "(com\.google.*)"/g);
  assert.deepEqual(plugins(guarded), plugins(gradle));
  assert.equal(plugins(guarded).length, 2);

  const { android } = JSON.parse(
    read('../node_modules/@react-native-firebase/app/package.json'),
  ).sdkVersions;
  assert.deepEqual(
    captures(read('android/build.gradle'), /"com\.google\.\S+:([\d.]+)"/g),
    [android.gmsGoogleServicesGradle, android.firebaseCrashlyticsGradle],
  );
});

test('a release is signed with the key in the settings or not at all', () => {
  assert.deepEqual(captures(gradle, /\.signingConfig\b(.*)/g), [
    ' = releaseKey',
  ]);
  assert.doesNotMatch(gradle, /signingConfigs\.debug|Password =? ?['"]/);
});

test('the activity can be restored, and starts the registered component', () => {
  const activity = read(MAIN, 'java/ec/feria/app/MainActivity.kt');
  assert.match(activity, /RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  assert.deepEqual(captures(activity, /ComponentName\(\): String = "(.+)"/g), [
    JSON.parse(read('app.json')).name,
  ]);
});
