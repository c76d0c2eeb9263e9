import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@feria/domain/time';
import { readConfig } from '../platform/config.js';
import { sql } from '../platform/sql.js';
import { PASSWORD, statusesOf } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';

const ROSA = {
  username: 'rosa',
  email: 'rosa@example.com',
  password: PASSWORD,
};
const WRONG = { ...ROSA, password: 'otra clave' };
const BEHIND_PROXY = { env: { TRUST_PROXY: 'on' } };
const from = address => ({ 'x-forwarded-for': address });

test('registering signs in, lower-cases the names and grants nothing that was asked for', async t => {
  const { guest, withToken } = await startTestServer(t);
  const { status, body } = await guest.post('/auth/register', {
    ...ROSA,
    username: ' Finca_Rosa ',
    email: 'Rosa@Example.com ',
    roles: ['producer', 'buyer'],
    language: 'en',
    province: '12',
    isAdmin: true,
    isPress: true,
    trustScore: 100,
  });
  assert.equal(status, 201);
  assert.deepEqual(body.user, {
    id: body.user.id,
    username: 'finca_rosa',
    displayName: 'finca_rosa',
    email: 'rosa@example.com',
    roles: ['producer', 'buyer'],
    language: 'en',
    theme: 'system',
    isAdmin: false,
    isPress: false,
    trustScore: 10,
    completedCount: 0,
    createdAt: '2027-01-06T17:00:00.000Z',
    mutedNotifications: [],
    avatarUrl: null,
    province: '12',
    phone: null,
    nextRenameAt: null,
    pressRequestedAt: null,
    deletionRequestedAt: null,
  });
  assert.deepEqual((await withToken(body.token).get('/me')).body, body.user);
});

test('every wrong field of a registration is named at once', async t => {
  const { guest } = await startTestServer(t);
  const form = { username: 'doña rosa', email: 'rosa@', password: 'corta' };
  const { status, body } = await guest.post('/auth/register', form);
  assert.equal(status, 400);
  assert.deepEqual(body.error.fields, {
    username: 'username_characters',
    email: 'email_invalid',
    password: 'password_short',
  });
});

test('a username or an email goes to one account, also when asked for at the same moment', async t => {
  const { guest } = await startTestServer(t);
  const register = changes =>
    guest.post('/auth/register', { ...ROSA, ...changes });
  const race = await Promise.all([register(), register(), register()]);
  assert.deepEqual(statusesOf(race), [201, 409, 409]);

  const sameName = await register({ username: 'ROSA', email: 'b@example.com' });
  assert.deepEqual(sameName.body.error.fields, { username: 'username_taken' });
  const sameEmail = await register({ username: 'otra' });
  assert.deepEqual(sameEmail.body.error.fields, { email: 'email_taken' });
});

test('a password works however the keyboard composes its ñ', async t => {
  const { guest } = await startTestServer(t);
  await guest.post('/auth/register', { ...ROSA, password: 'contrase\u00f1a' });
  const answer = await guest.post('/auth/login', {
    email: 'ROSA@example.com',
    password: 'contrasen\u0303a',
  });
  assert.equal(answer.body.user.username, 'rosa');
});

test('signing out revokes that token and no other', async t => {
  const { guest, signUp, withToken } = await startTestServer(t);
  const phone = await signUp('rosa');
  const tablet = withToken((await guest.post('/auth/login', ROSA)).body.token);
  assert.equal((await phone.post('/auth/logout')).status, 204);
  assert.equal((await phone.get('/me')).status, 401);
  assert.equal((await tablet.get('/me')).status, 200);
});

test('a known and an unknown email are refused and limited alike', async t => {
  const { guest, signUp } = await startTestServer(t);
  await signUp('rosa');
  const elevenTries = async email => {
    const answers = [];
    while (answers.length < 11) {
      const { status, body } = await guest.post('/auth/login', {
        ...WRONG,
        email,
      });
      answers.push([status, body]);
    }
    return answers;
  };
  const known = await elevenTries(ROSA.email);
  assert.deepEqual(await elevenTries('nadie@example.com'), known);
  assert.deepEqual([known[9][0], known[10][0]], [401, 429]);
});

test('a burst gets ten guesses, and locks only that account at that address for 15 minutes', async t => {
  const { guest, signUp, clock } = await startTestServer(t, BEHIND_PROXY);
  await Promise.all([signUp('rosa'), signUp('luis')]);
  const signIn = (form, address = '192.0.2.1') =>
    guest.post('/auth/login', form, from(address));

  const burst = await Promise.all(
    Array.from({ length: 25 }, () => signIn(WRONG)),
  );
  assert.equal(burst.filter(answer => answer.status === 401).length, 10);
  const locked = await signIn(ROSA);
  assert.equal(locked.body.error.code, 'too_many_attempts');
  assert.equal(locked.headers['retry-after'], '900');

  assert.equal((await signIn(ROSA, '192.0.2.2')).status, 200);
  const neighbour = { ...ROSA, email: 'luis@example.com' };
  assert.equal((await signIn(neighbour)).status, 200);
  clock.advance(15 * MINUTE);
  assert.equal((await signIn(ROSA)).status, 200);
});

test('signing in rightly uses up no attempts', async t => {
  const { guest, signUp } = await startTestServer(t);
  await signUp('rosa');
  for (let i = 0; i < 12; i++)
    assert.equal((await guest.post('/auth/login', ROSA)).status, 200);
});

test('an address can sign up 100 times an hour', async t => {
  const { guest, db, clock } = await startTestServer(t, BEHIND_PROXY);
  const register = async (username, address) => {
    const form = { ...ROSA, username, email: `${username}@example.com` };
    return (await guest.post('/auth/register', form, from(address))).status;
  };
  await register('primera', '192.0.2.1');
  await db.run(sql`UPDATE counters SET used = 99`);
  assert.equal(await register('centesima', '192.0.2.1'), 201);
  assert.equal(await register('tarde', '192.0.2.1'), 429);
  assert.equal(await register('vecina', '192.0.2.2'), 201);
  clock.advance(HOUR);
  assert.equal(await register('tarde', '192.0.2.1'), 201);
});

test('the database holds no password or token, and no counter holds an email or address', async t => {
  const { guest, signUp, db } = await startTestServer(t);
  const rosa = await signUp('rosa');
  await guest.post('/auth/login', WRONG);
  const { passwordHash } = await db.get(sql`SELECT password_hash FROM users`);
  assert.match(passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,/);

  const sessions = await db.all(sql`SELECT * FROM sessions`);
  const counters = await db.all(sql`SELECT * FROM counters`);
  assert.deepEqual([sessions.length, counters.length], [1, 2]);
  for (const secret of [rosa.token, ROSA.email, '127.0.0.1'])
    assert.ok(!JSON.stringify([sessions, counters]).includes(secret), secret);
});

test('a guest gets the support phone only if one is set, and a bad one stops the server', async t => {
  const supportOf = async env =>
    (await (await startTestServer(t, { env })).guest.get('/support')).body;
  assert.deepEqual(await supportOf({}), { phone: null });
  assert.deepEqual(await supportOf({ SUPPORT_PHONE: '099 000 0001' }), {
    phone: '+593990000001',
  });
  assert.throws(() => readConfig({ SUPPORT_PHONE: '123' }), /SUPPORT_PHONE/);
});
