import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';

const NEW_PASSWORD = 'otra clave larga';

const withTwoDevices = async t => {
  const { guest, signUp, withToken } = await startTestServer(t);
  const signIn = password =>
    guest.post('/auth/login', { email: 'rosa@example.com', password });
  const phone = await signUp('rosa');
  const tablet = withToken((await signIn(PASSWORD)).body.token);
  return { phone, tablet, signIn };
};

const change = (device, currentPassword, newPassword = NEW_PASSWORD) =>
  device.put('/me/password', { currentPassword, newPassword });

test('changing the password signs out the other devices only', async t => {
  const { phone, tablet, signIn } = await withTwoDevices(t);
  assert.equal((await change(phone, PASSWORD)).status, 204);
  assert.equal((await phone.get('/me')).status, 200);
  assert.equal((await tablet.get('/me')).status, 401);
  assert.equal((await signIn(PASSWORD)).status, 401);
  assert.equal((await signIn(NEW_PASSWORD)).status, 200);
});

test('a wrong current password is a field error, and guesses are limited', async t => {
  const { phone, tablet } = await withTwoDevices(t);
  const short = await change(phone, PASSWORD, 'corta');
  assert.deepEqual(short.body.error.fields, { newPassword: 'password_short' });
  for (let i = 0; i < 10; i++) {
    const { status, body } = await change(phone, 'no es esta');
    assert.equal(status, 400);
    assert.deepEqual(body.error.fields, { currentPassword: 'wrong_password' });
  }
  assert.equal((await change(phone, PASSWORD)).status, 429);
  assert.equal((await tablet.get('/me')).status, 200);
});

test('of two devices that change the password at once, one does and stays signed in', async t => {
  const { phone, tablet, signIn } = await withTwoDevices(t);
  const answers = await Promise.all([
    change(phone, PASSWORD, 'clave del 0'),
    change(tablet, PASSWORD, 'clave del 1'),
  ]);
  const winner = answers.findIndex(answer => answer.status === 204);
  assert.notEqual(answers[1 - winner].status, 204);
  assert.equal((await [phone, tablet][winner].get('/me')).status, 200);
  assert.equal((await signIn(`clave del ${winner}`)).status, 200);
});
