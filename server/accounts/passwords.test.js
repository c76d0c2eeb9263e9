import assert from 'node:assert/strict';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { hashPassword } from './passwords.js';

test('compression does not wait behind a burst of passwords', async () => {
  let hashed = 0;
  const burst = Array.from({ length: 24 }, () =>
    hashPassword('una clave').then(() => (hashed += 1)),
  );
  await Promise.race(burst);
  await promisify(gzip)('cacao');
  assert.ok(hashed < 12, `${hashed} passwords went first`);
  await Promise.all(burst);
});
