import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse as parseProject } from '@bacons/xcode/json';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';
import sharp from 'sharp';
import { assertExists, captures, FONTS, inApp, read } from './project.mjs';

const info = plist.parse(read('ios/Feria/Info.plist'));
const scene = read('ios/Feria/SceneDelegate.swift');
const projectText = read('ios/Feria.xcodeproj/project.pbxproj');
const { objects } = parseProject(projectText);
const ofKind = kind => Object.values(objects).filter(({ isa }) => isa === kind);

const resources = ofKind('PBXResourcesBuildPhase')[0]
  .files.map(id => objects[objects[id].fileRef])
  .flatMap(file => file.children?.map(id => objects[id]) ?? file)
  .map(file => file.path);

test('the Xcode project points only at objects and files that exist', () => {
  for (const id of captures(projectText, /\b([0-9A-F]{24})\b/g))
    assert.ok(id in objects, id);
  for (const resource of resources) assertExists('ios', resource);
  assert.doesNotMatch(resources.join(), /GoogleService/);
});

test('both platforms use one app id and one component name', () => {
  assert.deepEqual(
    new Set(captures(projectText, /BUNDLE_IDENTIFIER = "?([\w.]+)/g)),
    new Set(
      captures(read('android/app/build.gradle'), /applicationId "(.+)"/g),
    ),
  );
  assert.deepEqual(captures(scene, /withModuleName: "(.+)"/g), [
    JSON.parse(read('app.json')).name,
  ]);
});

test('a scene makes the window', () => {
  const { UISceneConfigurations: roles } = info.UIApplicationSceneManifest;
  const [name] = captures(scene, /class (\w+):.* UIWindowSceneDelegate/g);
  assert.equal(
    roles.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
    `$(PRODUCT_MODULE_NAME).${name}`,
  );
  assert.match(scene, /UIWindow\(windowScene:/);
  assert.deepEqual(
    ofKind('PBXSourcesBuildPhase')[0].files.map(
      id => objects[objects[id].fileRef].path,
    ),
    ['Feria/AppDelegate.swift', 'Feria/SceneDelegate.swift'],
  );
});

test('the pods’ resource bundles are raised to React Native’s oldest iOS', () => {
  assert.match(
    read('ios/Podfile'),
    /resource_bundle_targets.*\n.*'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
});

test('each permission is explained in Spanish, the default, and in English', () => {
  assert.equal(info.CFBundleDevelopmentRegion, 'es');
  assert.deepEqual(info.CFBundleLocalizations, ['es', 'en']);

  const [es, en] = info.CFBundleLocalizations.map(language => {
    const file = `Feria/${language}.lproj/InfoPlist.strings`;
    assert.ok(resources.includes(file), file);
    const lines = read('ios', file).matchAll(/^"(\w+)" = "(.+)";$/gm);
    return Object.fromEntries([...lines].map(([, key, text]) => [key, text]));
  });
  const keys = [
    'Camera',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'PhotoLibrary',
  ].map(what => `NS${what}UsageDescription`);
  for (const texts of [info, es, en])
    assert.deepEqual(
      Object.keys(texts).filter(key => key.endsWith('UsageDescription')),
      keys,
    );
  for (const key of keys) {
    assert.equal(info[key], es[key]);
    assert.notEqual(en[key], es[key]);
  }
});

test('the position is approximate, and plain HTTP is for the local network only', () => {
  assert.equal(info.NSLocationDefaultAccuracyReduced, true);
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('links lead out to WhatsApp and the dialer, and in from feria:// and the server', () => {
  assert.deepEqual(info.LSApplicationQueriesSchemes, ['whatsapp', 'tel']);
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['feria']);
  assert.deepEqual(plist.parse(read('ios/Feria/Feria.entitlements')), {
    'com.apple.developer.associated-domains': ['applinks:$(FERIA_LINK_HOST)'],
  });
  assert.match(read('ios/Podfile'), /'FERIA_LINK_HOST'\] = link_host/);
  assert.deepEqual(
    captures(scene, /RCTLinkingManager\.application\([\w.]+, (\w+):/g),
    ['open', 'continue'],
  );
  assert.match(scene, /launchOptions\[\.url\] = link/);
});

test('each font is bundled, and its PostScript name is the file name that Android goes by', () => {
  assert.deepEqual(
    info.UIAppFonts,
    ['Ionicons', ...FONTS].map(font => `${font}.ttf`),
  );
  assertExists(
    '../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
  );
  for (const font of FONTS) {
    const file = `../src/assets/fonts/${font}.ttf`;
    assert.ok(resources.includes(file), file);
    const nameRecord = Buffer.from(font, 'utf16le').swap16();
    assert.ok(readFileSync(inApp('ios', file)).includes(nameRecord), font);
  }
});

test('Firebase starts only where it is linked and has its file', () => {
  assert.match(
    read('ios/Feria/AppDelegate.swift'),
    /#if canImport\(FirebaseCore\)[^#]*"GoogleService-Info"[^#]*FirebaseApp\.configure\(\)[^#]*#endif/,
  );
  assert.deepEqual(captures(read('ios/Podfile'), /^use_frameworks!(.*)/gm), [
    ' :linkage => :dynamic if has_firebase',
  ]);
});

test('the icon is what the App Store takes, and the launch screen has its picture', async () => {
  const picture = set => {
    const folder = inApp('ios/Feria/Images.xcassets', set);
    const { images } = JSON.parse(read(folder, 'Contents.json'));
    return sharp(inApp(folder, images[0].filename)).metadata();
  };
  const { width, height, hasAlpha } = await picture('AppIcon.appiconset');
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);

  const [view] = new DOMParser()
    .parseFromString(read('ios/Feria/LaunchScreen.storyboard'), 'text/xml')
    .getElementsByTagName('imageView');
  const launch = await picture(`${view.getAttribute('image')}.imageset`);
  assert.equal(launch.format, 'png');
});
