import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../testing/testServer.js';
import { readConfig } from '../config.js';

const fingerprint = byte => Array(32).fill(byte).join(':');

const readFiles = async (t, env) => {
  const { guest } = await startTestServer(t, { env });
  return {
    android: (await guest.get('/.well-known/assetlinks.json')).body,
    apple: (await guest.get('/.well-known/apple-app-site-association')).body,
  };
};

test('with no settings, no app may open the server’s links', async t => {
  assert.deepEqual(await readFiles(t), {
    android: [],
    apple: { applinks: { details: [] } },
  });
});

test('the settings name the signers whose app may open the links to screens', async t => {
  const { android, apple } = await readFiles(t, {
    ANDROID_CERT_SHA256: `${fingerprint('ab')}, ${fingerprint('0C')}`,
    APPLE_TEAM: 'A1B2C3D4E5',
  });
  assert.deepEqual(
    android,
    ['AB', '0C'].map(byte => ({
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'ec.feria.app',
        sha256_cert_fingerprints: [fingerprint(byte)],
      },
    })),
  );
  assert.deepEqual(apple.applinks.details, [
    { appIDs: ['A1B2C3D4E5.ec.feria.app'], components: [{ '/': '/app/*' }] },
  ]);
});

test('a setting that a phone would pass over in silence stops the server', () => {
  const sha1 = Array(20).fill('AB').join(':');
  assert.throws(
    () => readConfig({ ANDROID_CERT_SHA256: sha1 }),
    /ANDROID_CERT_SHA256 must be 32 pairs/,
  );
  assert.throws(
    () => readConfig({ APPLE_TEAM: 'My Team' }),
    /APPLE_TEAM must be 10 letters/,
  );
});
