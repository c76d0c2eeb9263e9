import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REPORT_LIMITS } from '@feria/domain/reports';
import { sql } from '../platform/sql.js';
import { statusesOf } from '../testing/client.js';
import { startModeratedServer } from '../testing/reported.js';

test('a report needs a reason and an item in sight that is not your own', async t => {
  const { ana, luis, moderator, post, report } = await startModeratedServer(t);
  const fieldsFor = async reason =>
    (await report(luis, 'post', post.id, reason)).body.error.fields;
  assert.deepEqual(await fieldsFor(' '), { reason: 'reason_required' });
  assert.deepEqual(await fieldsFor('x'.repeat(501)), {
    reason: 'reason_too_long',
  });
  assert.equal((await report(ana, 'post', post.id)).status, 403);
  assert.equal((await report(luis, 'order', '999')).status, 404);
  await moderator.put(`/admin/posts/${post.id}/hidden`);
  assert.equal((await report(luis, 'post', post.id)).status, 404);
});

test('sending a report many times makes one, and the day has a limit', async t => {
  const { server, ana, luis, rosa, post, report, queue } =
    await startModeratedServer(t);
  const answers = await Promise.all(
    Array.from({ length: 6 }, () => report(luis, 'post', post.id)),
  );
  assert.deepEqual(new Set(statusesOf(answers)), new Set([201]));
  assert.equal((await queue()).length, 1);

  await server.db.run(
    sql`UPDATE counters SET used = used + ${REPORT_LIMITS.perDay - 2} WHERE user_id = ${luis.id}`,
  );
  assert.equal((await report(luis, 'user', ana.id)).status, 201);
  assert.equal((await report(luis, 'user', rosa.id)).status, 429);
});

test('upholding costs the author once and closes the duplicates, and reversing gives it back', async t => {
  const { luis, rosa, moderator, post, report, resolve, queue, penalties } =
    await startModeratedServer(t);
  const first = await report(luis, 'post', post.id);
  const second = await report(rosa, 'post', post.id);
  const { body } = await resolve(first, 'upheld');
  assert.deepEqual([body.status, body.outcome], ['resolved', 'upheld']);
  assert.deepEqual([await queue(), await penalties()], [[], 1]);
  assert.equal((await resolve(second, 'upheld')).status, 409);

  const later = await report(rosa, 'post', post.id);
  assert.equal((await queue())[0].isPenalised, true);
  assert.equal((await resolve(later, 'upheld')).body.outcome, 'duplicate');
  assert.equal(await penalties(), 1);

  const reverse = ({ body: { id } }) =>
    moderator.post(`/admin/reports/${id}/reverse`);
  assert.equal((await reverse(later)).status, 409);
  const reversals = await Promise.all([reverse(first), reverse(first)]);
  assert.deepEqual([statusesOf(reversals), await penalties()], [[200, 409], 0]);
});

test('dismissing costs nothing and leaves the other reports open', async t => {
  const { luis, rosa, post, report, resolve, queue, penalties } =
    await startModeratedServer(t);
  await report(rosa, 'post', post.id);
  await resolve(await report(luis, 'post', post.id), 'dismissed');
  assert.equal(await penalties(), 0);
  assert.deepEqual(
    (await queue()).map(entry => entry.reporter.username),
    ['rosa'],
  );
});

test('deleting the item escapes neither the moderator nor the penalty', async t => {
  const { ana, luis, post, report, resolve, queue, penalties } =
    await startModeratedServer(t);
  const filed = await report(luis, 'post', post.id);
  await ana.delete(`/posts/${post.id}`);
  const [{ item, excerpt, user }] = await queue();
  assert.deepEqual([item, excerpt, user.username], [null, post.text, 'ana']);
  assert.equal((await resolve(filed, 'upheld', true)).status, 200);
  assert.equal(await penalties(), 1);
});

test('a profile can be penalised but not hidden', async t => {
  const { ana, luis, report, resolve, penalties } =
    await startModeratedServer(t);
  const filed = await report(luis, 'user', ana.id);
  assert.deepEqual((await resolve(filed, 'upheld', true)).body.error.fields, {
    hide: 'profile_not_hideable',
  });
  await resolve(filed, 'upheld');
  assert.equal(await penalties(), 1);
});

test('of verdicts that race, one stands, and the score and the record agree with it', async t => {
  const { ana, luis, rosa, report, resolve, queue, history, penalties } =
    await startModeratedServer(t);
  const rounds = 8;
  for (let round = 0; round < rounds; round++) {
    const { id } = (await ana.post('/posts', { text: 'Oferta' })).body;
    const his = await report(luis, 'post', id);
    const hers = await report(rosa, 'post', id);
    const answers = await Promise.all([
      resolve(his, 'dismissed'),
      resolve(his, 'upheld', true),
      resolve(hers, 'upheld', true),
      round % 2 ? ana.delete(`/posts/${id}`) : luis.put(`/posts/${id}/like`),
    ]);
    assert.ok(answers.every(({ status }) => status < 500));
    assert.equal(answers.filter(a => a.body.outcome === 'upheld').length, 1);
  }
  const upholds = (await history('limit=50')).filter(
    entry => entry.action === 'uphold',
  );
  assert.deepEqual(
    [await penalties(), upholds.length, await queue()],
    [rounds, rounds, []],
  );
});
