import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@feria/domain/time';
import { statusesOf } from '../testing/client.js';
import { uploadPhoto } from '../testing/photos.js';
import { startTestServer } from '../testing/testServer.js';

const rename = (user, username) => user.patch('/me', { username });

test('a profile is stored as understood, and privileges are not taken from the request', async t => {
  const rosa = await (await startTestServer(t)).signUp('rosa');
  const before = (await rosa.get('/me')).body;
  const settings = {
    province: '12',
    roles: ['buyer', 'worker'],
    language: 'en',
    theme: 'dark',
    mutedNotifications: ['likes'],
  };
  await rosa.patch('/me', {
    ...settings,
    displayName: ' Finca\n La  Rosa ',
    phone: '099 000 0001',
    email: 'otra@example.com',
    isAdmin: true,
    isPress: true,
    trustScore: 100,
  });
  assert.deepEqual((await rosa.get('/me')).body, {
    ...before,
    ...settings,
    displayName: 'Finca La Rosa',
    phone: '+593990000001',
  });

  const { body } = await rosa.patch('/me', { province: null, phone: ' ' });
  assert.deepEqual([body.province, body.phone], [null, null]);
  assert.deepEqual((await rosa.patch('/me', {})).body, body);
});

test('one wrong field refuses the whole change', async t => {
  const rosa = await (await startTestServer(t)).signUp('rosa');
  const { status, body } = await rosa.patch('/me', {
    username: '',
    displayName: 'x'.repeat(51),
    province: '99',
    phone: '042 000 001',
    theme: 'dark',
  });
  assert.equal(status, 400);
  assert.deepEqual(body.error.fields, {
    username: 'required',
    displayName: 'display_name_long',
    province: 'province_unknown',
    phone: 'phone_landline',
  });
  assert.equal((await rosa.get('/me')).body.theme, 'system');
});

test('acceptance check 11: a taken username is refused and the username is unchanged', async t => {
  const { signUp } = await startTestServer(t);
  const [rosa] = [await signUp('rosa'), await signUp('luis')];
  const { status, body } = await rename(rosa, 'Luis');
  assert.equal(status, 409);
  assert.deepEqual(body.error.fields, { username: 'username_taken' });
  assert.equal((await rosa.get('/me')).body.username, 'rosa');
});

test('the first rename is free, a refused or empty one starts no wait, and the next takes 30 days', async t => {
  const { signUp, clock, guest } = await startTestServer(t);
  const [rosa] = [await signUp('rosa'), await signUp('luis')];
  await rename(rosa, 'luis');
  assert.equal((await rename(rosa, 'ROSA')).body.nextRenameAt, null);

  const { body } = await rename(rosa, 'finca_rosa');
  assert.equal(body.displayName, 'finca_rosa');
  assert.equal(body.nextRenameAt, '2027-02-05T17:00:00.000Z');
  assert.equal((await guest.get('/users/rosa')).status, 404);

  clock.advance(30 * DAY - 1);
  assert.equal(
    (await rename(rosa, 'rosita')).body.error.code,
    'rename_too_soon',
  );
  assert.equal((await rename(rosa, 'finca_rosa')).status, 200);
  clock.advance(1);
  assert.equal((await rename(rosa, 'rosita')).body.username, 'rosita');
});

test('of renames that race, by one user or to one name, one wins', async t => {
  const { signUp } = await startTestServer(t);
  const [rosa, luis, ana] = await Promise.all(
    ['rosa', 'luis', 'ana'].map(signUp),
  );
  for (const race of [
    [rename(rosa, 'uno'), rename(rosa, 'dos')],
    [rename(luis, 'tres'), rename(ana, 'tres')],
  ]) {
    assert.deepEqual(statusesOf(await Promise.all(race)), [200, 409]);
  }
});

test('an avatar is one of my own uploads, and stops being served once removed', async t => {
  const { signUp, guest } = await startTestServer(t);
  const [rosa, luis] = [await signUp('rosa'), await signUp('luis')];
  const { url: avatarUrl } = await uploadPhoto(rosa);
  const stolen = await luis.patch('/me', { avatarUrl });
  assert.deepEqual(stolen.body.error.fields, { avatarUrl: 'photo_not_yours' });

  await rosa.patch('/me', { avatarUrl });
  assert.equal((await guest.get('/users/rosa')).body.avatarUrl, avatarUrl);
  assert.equal((await guest.get(avatarUrl)).status, 200);
  await rosa.patch('/me', { avatarUrl: null });
  assert.equal((await guest.get(avatarUrl)).status, 404);
});

test('a badge request keeps its first date, and press accounts cannot make one', async t => {
  const { signUp, signUpPress, clock } = await startTestServer(t);
  const [rosa, press] = [await signUp('rosa'), await signUpPress('diario')];
  await rosa.post('/me/press-request');
  clock.advance(DAY);
  const { body } = await rosa.post('/me/press-request');
  assert.equal(body.pressRequestedAt, '2027-01-06T17:00:00.000Z');
  assert.equal(body.isPress, false);
  assert.equal((await press.post('/me/press-request')).status, 409);
});

test('a public profile shows the score and the follows, and nothing private', async t => {
  const { signUp, guest, clock } = await startTestServer(t);
  const [rosa, luis] = [await signUp('rosa'), await signUp('luis')];
  await rosa.patch('/me', {
    displayName: 'Rosa 0990000002',
    phone: '0990000001',
  });
  await luis.put('/users/rosa/follow');
  clock.advance(30 * DAY);

  const { body } = await luis.get('/users/ROSA');
  assert.deepEqual([body.trustScore, body.trust.points.activity], [11, 1]);
  assert.deepEqual(
    [body.followerCount, body.followingCount, body.isFollowed],
    [1, 0, true],
  );
  assert.doesNotMatch(JSON.stringify(body), /990000001|example\.com|isAdmin/);

  const seenByGuest = (await guest.get('/users/rosa')).body;
  assert.equal(seenByGuest.isFollowed, false);
  assert.doesNotMatch(seenByGuest.displayName, /\d/);
});
