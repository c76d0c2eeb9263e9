import assert from 'node:assert/strict';
import test from 'node:test';
import { hideOrder } from '../orders/lifecycle.js';
import { postOrder } from '../testing/orders.js';
import { startTestServer } from '../testing/testServer.js';
import { hideComment, hidePost, unhideComment } from './lifecycle.js';
import {
  comment,
  leave,
  notificationsOf,
  publish,
  readPages,
} from '../testing/community.js';

const TARGETS = {
  order: {
    create: postOrder,
    hide: (tx, orderId, now) => hideOrder(tx, { orderId, now }),
  },
  post: { create: publish, hide: (tx, postId) => hidePost(tx, { postId }) },
};

const start = async (t, targetType = 'post') => {
  const server = await startTestServer(t);
  const [rosa, luis] = await Promise.all(['rosa', 'luis'].map(server.signUp));
  const item = await TARGETS[targetType].create(rosa);
  const target = { targetType, targetId: item.id };
  const list = `/comments?${new URLSearchParams(target)}`;
  return {
    server,
    rosa,
    luis,
    item,
    list,
    send: (client, text, headers) =>
      client.post('/comments', { ...target, text }, headers),
    texts: async client =>
      (await readPages(client, `${list}&limit=2`)).map(each => each.text),
    count: async () =>
      (await rosa.get(`/${targetType}s/${item.id}`)).body.commentCount,
  };
};

for (const [type, { hide }] of Object.entries(TARGETS)) {
  test(`comments on a ${type} are listed, counted, and told to its author`, async t => {
    const { server, rosa, luis, send, texts, count } = await start(t, type);

    await send(luis, '¿Con qué humedad?');
    await send(rosa, '7 %');
    await send(luis, 'Mi número es 0991234567');

    assert.deepEqual(await texts(rosa), [
      'Mi número es 0991234567',
      '7 %',
      '¿Con qué humedad?',
    ]);
    assert.doesNotMatch((await texts(server.guest))[0], /4567/);
    assert.equal(await count(), 3);
    assert.deepEqual(await notificationsOf(rosa), ['comment', 'comment']);
  });

  test(`a hidden ${type} shows its comments to its author alone and takes no more`, async t => {
    const { server, rosa, luis, item, list, send, texts, count } = await start(
      t,
      type,
    );
    await send(luis, 'Hola');

    await server.db.transaction(tx => hide(tx, item.id, server.clock.now()));

    assert.equal((await server.guest.get(list)).status, 404);
    assert.equal((await luis.get(list)).status, 404);
    assert.equal((await send(luis, 'Otra')).status, 404);
    assert.deepEqual(await texts(rosa), ['Hola']);
    assert.equal(await count(), 1);
  });
}

test('a comment needs an account and from 1 to 500 characters', async t => {
  const { server, luis, send, count } = await start(t);
  const errorFor = async text =>
    (await send(luis, text)).body.error?.fields.text;

  assert.equal((await send(server.guest, 'Hola')).status, 401);
  assert.equal(await errorFor('  '), 'text_empty');
  assert.equal(await errorFor('a'.repeat(501)), 'comment_too_long');
  assert.equal(await errorFor('🌽'.repeat(500)), undefined);
  assert.equal(await count(), 1);
});

test('a retry adds no second comment, and the day ends at 100', async t => {
  const { luis, send, count } = await start(t);
  const sendMany = (length, headers) =>
    Promise.all(Array.from({ length }, () => send(luis, 'Hola', headers)));

  await sendMany(5, { 'idempotency-key': 'one' });
  assert.equal(await count(), 1);

  const refused = (await sendMany(104)).filter(answer => answer.status === 429);
  assert.equal(refused.length, 5);
  assert.equal(refused[0].body.error.code, 'comment_limit');
  assert.equal(await count(), 100);
});

test('the count follows hiding, showing and deleting, each repeated', async t => {
  const { server, rosa, luis, item, texts, count } = await start(t);
  const { id: commentId } = await comment(luis, item);
  const twice = change =>
    Promise.all(
      [1, 2].map(() => server.db.transaction(tx => change(tx, { commentId }))),
    );

  await twice(hideComment);
  assert.deepEqual([await count(), await texts(rosa)], [0, []]);
  await twice(unhideComment);
  assert.equal(await count(), 1);

  const path = `/comments/${commentId}`;
  assert.equal((await rosa.delete(path)).status, 403);
  await Promise.all([luis.delete(path), luis.delete(path)]);
  assert.deepEqual([await count(), await texts(rosa)], [0, []]);
});

test('the comment of someone who left stays, with no author and no phone', async t => {
  const { rosa, luis, list, send } = await start(t);
  await send(luis, 'Llámame al 0991234567');

  await leave(luis);

  const [{ author, authorId, text }] = (await rosa.get(list)).body.items;
  assert.deepEqual([author, authorId], [null, null]);
  assert.match(text, /^Llámame al \D+$/);
});
