import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOST_UNREAD } from '@feria/domain/notifications';
import { DAY } from '@feria/domain/time';
import { PASSWORD } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { notify, removeNotificationsAbout } from './notify.js';

const setUp = async t => {
  const server = await startTestServer(t);
  const [ana, luis] = await Promise.all(['ana', 'luis'].map(server.signUp));
  const like = { userId: ana.id, actorId: luis.id, type: 'like', refId: '1' };
  const tell = changes =>
    server.db.transaction(tx =>
      notify(tx, { ...like, now: server.clock.now(), ...changes }),
    );
  const tellMany = async count => {
    for (let n = 1; n <= count; n++) await tell({ refId: String(n) });
  };
  const inbox = async (query = '') =>
    (await ana.get(`/notifications?${query}`)).body;
  return { server, ana, luis, tell, tellMany, inbox };
};

const refs = page => page.items.map(item => item.refId);

test('notifications come newest first, in pages, and only to their user', async t => {
  const { server, luis, tellMany, inbox } = await setUp(t);
  await tellMany(5);
  const first = await inbox('limit=3');
  const second = await inbox(`limit=3&cursor=${first.next}`);
  assert.deepEqual(
    [...refs(first), ...refs(second)],
    ['5', '4', '3', '2', '1'],
  );
  assert.deepEqual([second.next, second.unreadCount], [null, 5]);
  assert.equal(first.items[0].actor.username, 'luis');
  assert.deepEqual((await luis.get('/notifications')).body.items, []);
  assert.equal((await server.guest.get('/notifications')).status, 401);
});

test('`after` gives only what is newer, with the whole unread count', async t => {
  const { tellMany, inbox } = await setUp(t);
  await tellMany(4);
  const newer = await inbox(`after=${(await inbox()).items[2].id}`);
  assert.deepEqual([refs(newer), newer.unreadCount], [['4', '3'], 4]);
});

test('marking as read leaves what arrived since, and is for the recipient alone', async t => {
  const { ana, luis, tellMany, inbox } = await setUp(t);
  await tellMany(4);
  const ids = (await inbox()).items.map(item => item.id);
  const unreadAfter = async (...call) =>
    (await ana.post(...call)).body.unreadCount;

  assert.equal((await luis.post(`/notifications/${ids[0]}/read`)).status, 404);
  await luis.post('/notifications/read');
  assert.equal(await unreadAfter('/notifications/read', { upTo: ids[2] }), 2);
  assert.equal(await unreadAfter(`/notifications/${ids[0]}/read`), 1);
  assert.deepEqual(
    (await inbox()).items.map(item => item.read),
    [true, false, true, true],
  );
  assert.equal(await unreadAfter('/notifications/read'), 0);
});

test('the unread count stops at its limit', async t => {
  const { tellMany, inbox } = await setUp(t);
  await tellMany(MOST_UNREAD + 2);
  assert.equal((await inbox()).unreadCount, MOST_UNREAD);
});

test('nobody is told of their own act, of a muted group, or twice of one thing', async t => {
  const { ana, tell, inbox } = await setUp(t);
  await tell({ refId: '1', actorId: ana.id });
  await Promise.all(
    Array.from({ length: 8 }, () => tell({ refId: '2', dedupeKey: 'same' })),
  );
  await ana.patch('/me', { mutedNotifications: ['likes'] });
  await tell({ refId: '3' });
  await tell({ refId: '4', type: 'follow' });
  assert.deepEqual(refs(await inbox()), ['4', '2']);
});

test('those about a deleted post go with it, and those about an order of the same id stay', async t => {
  const { server, tell, inbox } = await setUp(t);
  await tell();
  for (const targetType of ['post', 'order'])
    await tell({ type: 'comment', data: { targetType } });
  await server.db.transaction(tx =>
    removeNotificationsAbout(tx, { targetType: 'post', targetId: '1' }),
  );
  assert.deepEqual(
    (await inbox()).items.map(item => item.data),
    [{ targetType: 'order' }],
  );
});

test('what a leaving user did is neither listed nor counted', async t => {
  const { luis, tell, inbox } = await setUp(t);
  await tell();
  await luis.post('/me/deletion', { password: PASSWORD });
  assert.deepEqual(await inbox(), { items: [], next: null, unreadCount: 0 });
});

test('a read notification goes after 180 days, and an unread one stays', async t => {
  const { server, ana, tellMany, inbox } = await setUp(t);
  await tellMany(2);
  await ana.post(`/notifications/${(await inbox()).items[0].id}/read`);
  server.clock.advance(180 * DAY);
  await server.runJobs();
  assert.deepEqual(refs(await inbox()), ['2', '1']);
  server.clock.advance(1);
  await server.runJobs();
  assert.deepEqual(refs(await inbox()), ['1']);
});
