import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso } from '@feria/domain/time';
import { CACAO_ORDER, postOrder } from '../testing/orders.js';
import { PASSWORD } from '../testing/client.js';
import { uploadPhoto } from '../testing/photos.js';
import { startModeratedServer } from '../testing/reported.js';

const actionsOf = entries => entries.map(entry => entry.action).reverse();
const askToLeave = user => user.post('/me/deletion', { password: PASSWORD });

test('one queue holds every kind, oldest first, and pages through ties', async t => {
  const { server, ana, luis, rosa, moderator, post, report } =
    await startModeratedServer(t);
  await luis.post('/me/press-request');
  server.clock.advance(1);
  await report(luis, 'post', post.id);
  await report(luis, 'user', ana.id);
  await ana.post('/me/press-request');
  await askToLeave(rosa);

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await moderator.get(
      `/admin/queue?limit=1&cursor=${cursor}`,
    );
    seen.push(...body.items.map(each => `${each.type} ${each.user.username}`));
    cursor = body.next;
  }
  assert.deepEqual(seen, [
    'press_request luis',
    'deletion_request rosa',
    'report ana',
    'report ana',
    'press_request ana',
  ]);
});

test('hiding takes an order or post and its photos out of sight, until it is undone', async t => {
  const { server, ana, luis, moderator, report, resolve, queue, history } =
    await startModeratedServer(t);
  for (const [type, fields] of [
    ['order', CACAO_ORDER],
    ['post', { text: 'Mi cosecha' }],
  ]) {
    const { url } = await uploadPhoto(ana);
    const { body } = await ana.post(`/${type}s`, { ...fields, photos: [url] });
    const seen = async () => [
      (await server.guest.get(`/${type}s/${body.id}`)).status,
      (await server.guest.get(url)).status,
    ];
    const filed = await report(luis, type, body.id);
    const [entry] = await queue();
    assert.deepEqual(entry.item.photos, [url]);
    assert.doesNotMatch(JSON.stringify(entry), /990000001|@example/);

    await resolve(filed, 'upheld', true);
    assert.deepEqual(await seen(), [404, 404]);
    const unhide = () => moderator.delete(`/admin/${type}s/${body.id}/hidden`);
    await Promise.all([unhide(), unhide()]);
    assert.deepEqual(await seen(), [200, 200]);

    const record = await history('limit=3');
    assert.deepEqual(actionsOf(record), ['hide', 'uphold', 'unhide']);
    assert.deepEqual(
      record.map(each => each.canUndo),
      [false, true, false],
    );
  }
});

test("a leaving user's order cannot be brought back, whichever comes first", async t => {
  const { server, ana, moderator } = await startModeratedServer(t);
  const { id } = await postOrder(ana);
  const unhide = () => moderator.delete(`/admin/orders/${id}/hidden`);
  await moderator.put(`/admin/orders/${id}/hidden`);
  await Promise.all([askToLeave(ana), unhide()]);
  assert.equal((await unhide()).status, 404);
  assert.deepEqual((await server.guest.get('/orders')).body.items, []);
});

test('a hidden comment leaves its thread, and the record says who hid it and when', async t => {
  const { server, luis, moderator, post, history } =
    await startModeratedServer(t);
  const { body: comment } = await luis.post('/comments', {
    targetType: 'post',
    targetId: post.id,
    text: 'Insulto',
  });
  await moderator.put(`/admin/comments/${comment.id}/hidden`);
  const thread = `/comments?targetType=post&targetId=${post.id}`;
  assert.deepEqual((await server.guest.get(thread)).body.items, []);

  const [entry] = await history('username=LUIS%20');
  assert.deepEqual(
    [entry.moderator.username, entry.createdAt, entry.canUndo],
    ['mod', toIso(server.clock.now()), true],
  );
  assert.deepEqual(entry.item.parent, { type: 'post', id: post.id });
  assert.deepEqual(await history('username=ana'), []);
  assert.equal((await moderator.put('/admin/comments/99/hidden')).status, 404);
});

test('the badge is refused, granted and revoked, each recorded once', async t => {
  const { ana, moderator, queue, history } = await startModeratedServer(t);
  const isPress = async () => (await ana.get('/me')).body.isPress;
  const refuse = () => moderator.delete('/admin/users/ana/press-request');
  const grant = () => moderator.put('/admin/users/ana/press');

  await ana.post('/me/press-request');
  assert.equal((await refuse()).status, 204);
  assert.equal((await refuse()).status, 409);
  await ana.post('/me/press-request');
  await Promise.all([grant(), grant()]);
  assert.deepEqual([await isPress(), await queue()], [true, []]);
  await moderator.delete('/admin/users/ana/press');
  assert.equal(await isPress(), false);
  assert.deepEqual(actionsOf(await history()), [
    'refuse_press',
    'grant_press',
    'revoke_press',
  ]);
  assert.equal((await moderator.put('/admin/users/nadie/press')).status, 404);
});

test('only a requested deletion can be approved, and the record then names nobody', async t => {
  const { ana, luis, moderator, post, report, resolve, queue, history } =
    await startModeratedServer(t);
  const approve = () => moderator.post(`/admin/deletions/${ana.id}/approve`);
  assert.equal((await approve()).status, 409);

  await resolve(await report(luis, 'post', post.id), 'upheld', true);
  await report(ana, 'user', luis.id, 'Palabras de ana');
  await askToLeave(ana);
  const answers = await Promise.all([approve(), approve()]);
  assert.ok(answers.every(({ status }) => [204, 409].includes(status)));

  const [record, waiting] = [await history(), await queue()];
  assert.deepEqual(actionsOf(record), ['hide', 'uphold', 'approve_deletion']);
  assert.deepEqual(
    waiting.map(entry => [entry.user.username, entry.reporter]),
    [['luis', null]],
  );
  assert.doesNotMatch(JSON.stringify([record, waiting]), /ana\b|semilla/);
});
