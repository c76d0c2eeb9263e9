import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../platform/sql.js';
import { PASSWORD } from '../testing/client.js';
import { runFeria } from '../testing/processes.js';
import { startTestServer } from '../testing/testServer.js';

const withRosa = async t => {
  const server = await startTestServer(t);
  return {
    ...server,
    rosa: await server.signUp('rosa'),
    feriaUser: (...args) => runFeria(['user', ...args], server.storage.env),
  };
};

test('grant-admin and revoke-admin take effect on a running server', async t => {
  const { rosa, feriaUser } = await withRosa(t);
  const { stdout } = await feriaUser('grant-admin', 'Rosa');
  assert.equal(stdout, 'rosa is now a moderator.\n');
  assert.equal((await rosa.get('/me')).body.isAdmin, true);
  await feriaUser('revoke-admin', 'rosa');
  assert.equal((await rosa.get('/me')).body.isAdmin, false);
});

test('an unknown name fails with one line', async t => {
  const { feriaUser } = await withRosa(t);
  assert.deepEqual(await feriaUser('reset-password', 'nadie'), {
    code: 1,
    stdout: '',
    stderr: 'feria: there is no user named "nadie"\n',
  });
});

test('reset-password lets in someone who is locked out, and signs out their devices', async t => {
  const { guest, rosa, feriaUser } = await withRosa(t);
  const signIn = async password =>
    (await guest.post('/auth/login', { email: 'rosa@example.com', password }))
      .status;
  for (let i = 0; i < 10; i++) await signIn('la olvidé');
  assert.equal(await signIn(PASSWORD), 429);

  const { stdout } = await feriaUser('reset-password', 'rosa');
  const [, password] = /^New password for rosa: (\w{12})\n$/.exec(stdout);
  assert.equal(await signIn(password), 200);
  assert.equal(await signIn(PASSWORD), 401);
  assert.equal((await rosa.get('/me')).status, 401);
});

test('reset-password finds the account by its email too', async t => {
  const { feriaUser } = await withRosa(t);
  const { stdout } = await feriaUser('reset-password', 'Rosa@example.com');
  assert.match(stdout, /^New password for rosa: /);
});

test('recount-trust mends a score that has drifted from the facts', async t => {
  const { db, rosa, feriaUser } = await withRosa(t);
  await db.run(sql`UPDATE users SET counted_deals = 3`);
  const { stdout } = await feriaUser('recount-trust');
  assert.equal(stdout, 'Accounts recounted: 1. Corrected: 1.\n');
  assert.equal((await rosa.get('/me')).body.trustScore, 10);
});
