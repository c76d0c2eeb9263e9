import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY } from '@feria/domain/time';
import { recountAllTrust } from '../deals/trust.js';
import { raw, sql } from '../platform/sql.js';
import { PASSWORD } from '../testing/client.js';
import { succeeded } from '../testing/deals.js';
import { requestDeal } from '../testing/market.js';
import { postOrder } from '../testing/orders.js';
import { uploadPhoto } from '../testing/photos.js';
import { startTestServer } from '../testing/testServer.js';
import { purgeAccount } from './deletion.js';

// Everything that Zoila writes carries her name or her phone, and her id is like no other number.
const ZOILA = {
  id: '7654321',
  email: 'zoila@example.com',
  phone: '0990000077',
};
const NAME_OR_PHONE = /zoila|990000077/i;
const hasTraces = text => NAME_OR_PHONE.test(text) || text.includes(ZOILA.id);

const onOrder = order => ({ targetType: 'order', targetId: order.id });

const signInZoila = ({ guest }) =>
  guest.post('/auth/login', { email: ZOILA.email, password: PASSWORD });

const signUpZoila = async server => {
  await server.signUp('zoila');
  await server.db.run(sql`DELETE FROM sessions`);
  await server.db.run(sql`UPDATE users SET id = ${ZOILA.id}`);
  const { token } = await succeeded(signInZoila(server));
  return { ...server.withToken(token), id: ZOILA.id };
};

/** Zoila and Luis have used every feature on each other. */
const busyAccounts = async t => {
  const server = await startTestServer(t, { starterPrices: true });
  const zoila = await signUpZoila(server);
  const luis = await server.signUp('luis');
  const moderator = await server.signUpModerator('ana');
  const { url: photo } = await uploadPhoto(zoila);
  await uploadPhoto(zoila);
  const hers = {
    title: 'Cacao de Zoila',
    contactPhone: ZOILA.phone,
    photos: [photo],
  };

  await succeeded(zoila.patch('/me', { phone: ZOILA.phone, avatarUrl: photo }));
  await succeeded(zoila.post('/me/press-request'));
  await succeeded(zoila.put('/crops/cacao-ccn51/watch', { alertPct: 5 }));
  await succeeded(zoila.put('/users/luis/follow'));
  await succeeded(luis.put('/users/zoila/follow'));

  const deal = await requestDeal(
    zoila,
    luis,
    (await postOrder(zoila, hers)).id,
  );
  await succeeded(luis.post(`/completions/${deal.id}/confirm`));
  const hisOrder = await postOrder(luis);
  await requestDeal(luis, zoila, hisOrder.id);
  const order = await postOrder(zoila, hers);
  await succeeded(
    luis.post('/comments', { ...onOrder(order), text: '¿Precio, Zoila?' }),
  );
  await succeeded(
    zoila.post('/comments', {
      ...onOrder(hisOrder),
      text: `Llama al ${ZOILA.phone}`,
    }),
  );

  const post = await succeeded(
    zoila.post(
      '/posts',
      { text: 'Soy Zoila', photos: [photo] },
      { 'idempotency-key': 'zoila-1' },
    ),
  );
  const hisPost = await succeeded(
    luis.post('/posts', { text: 'Llueve en Quevedo' }),
  );
  await succeeded(luis.put(`/posts/${post.id}/like`));
  await succeeded(zoila.put(`/posts/${hisPost.id}/like`));

  await succeeded(
    zoila.post('/reports', { ...onOrder(hisOrder), reason: 'Lo dice Zoila' }),
  );
  const report = await succeeded(
    luis.post('/reports', {
      targetType: 'user',
      targetId: zoila.id,
      reason: 'Zoila no contesta',
    }),
  );
  await succeeded(
    moderator.post(`/admin/reports/${report.id}/resolve`, {
      outcome: 'upheld',
    }),
  );
  await succeeded(moderator.put('/admin/users/zoila/press'));

  const leave = () =>
    succeeded(zoila.post('/me/deletion', { password: PASSWORD }));
  return {
    ...server,
    zoila,
    luis,
    moderator,
    leave,
    photo,
    deal,
    order,
    post,
    hisOrder,
    hisPost,
  };
};

const tablesWithTraces = async ({ db, config }) => {
  const tables = await db.all(
    config.databaseUrl
      ? sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`
      : sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  const names = [];
  for (const { name } of tables) {
    const rows = await db.all(sql`SELECT * FROM ${raw(name)}`);
    if (hasTraces(JSON.stringify(rows))) names.push(name);
  }
  return names;
};

const photoFiles = async ({ config }) =>
  (await readdir(config.mediaDir, { recursive: true })).filter(name =>
    name.endsWith('.jpg'),
  );

test('a deletion needs the password, and a wrong one signs nobody out', async t => {
  const rosa = await (await startTestServer(t)).signUp('rosa');
  const { status, body } = await rosa.post('/me/deletion', {
    password: 'no es esta',
  });
  assert.equal(status, 400);
  assert.deepEqual(body.error.fields, { password: 'wrong_password' });
  assert.equal((await rosa.get('/me')).body.deletionRequestedAt, null);
});

test('a deletion request hides the person at once and signs out every device', async t => {
  const world = await busyAccounts(t);
  const { luis, order, post, hisOrder } = world;
  const tablet = world.withToken((await succeeded(signInZoila(world))).token);
  await world.leave();

  for (const device of [world.zoila, tablet])
    assert.equal((await device.get('/me')).status, 401);
  assert.equal(
    (await signInZoila(world)).body.error.code,
    'account_being_deleted',
  );
  for (const url of [
    '/users/zoila',
    `/orders/${order.id}`,
    `/posts/${post.id}`,
    world.photo,
  ])
    assert.equal((await luis.get(url)).status, 404, url);
  for (const url of [
    '/feed',
    '/orders',
    '/orders?owner=luis',
    '/notifications',
    `/completions/${world.deal.id}`,
    `/comments?targetType=order&targetId=${hisOrder.id}`,
  ])
    assert.doesNotMatch(
      JSON.stringify(await succeeded(luis.get(url))),
      NAME_OR_PHONE,
      url,
    );

  assert.equal(
    (await succeeded(luis.get(`/orders/${hisOrder.id}`))).status,
    'open',
  );
  assert.equal((await succeeded(luis.get('/users/luis'))).followerCount, 0);
});

test('on day 14 nothing of the person is left in any table or in the photo folder', async t => {
  const world = await busyAccounts(t);
  await world.leave();
  world.clock.advance(14 * DAY - 1);
  await world.runJobs();
  assert.ok((await tablesWithTraces(world)).length >= 10);
  assert.equal((await photoFiles(world)).length, 4);

  world.clock.advance(1);
  await world.runJobs();
  assert.deepEqual(await tablesWithTraces(world), []);
  assert.deepEqual(await photoFiles(world), []);
  assert.equal((await world.signUp('zoila')).username, 'zoila');
});

test("a purge keeps anonymous comments and the other party's deal, and the counts stay right", async t => {
  const world = await busyAccounts(t);
  const { luis, context, hisOrder, hisPost } = world;
  assert.equal((await succeeded(luis.get('/me'))).trustScore, 10 + 8 + 2);
  await world.leave();
  await Promise.all([
    purgeAccount(context, ZOILA.id),
    purgeAccount(context, ZOILA.id),
  ]);

  const comments = await succeeded(
    luis.get(`/comments?targetType=order&targetId=${hisOrder.id}`),
  );
  assert.deepEqual(
    comments.items.map(({ author, text }) => [author, text]),
    [[null, 'Llama al ••••••••••']],
  );
  assert.equal(
    (await succeeded(luis.get(`/completions/${world.deal.id}`))).status,
    'confirmed',
  );
  assert.equal(
    (await succeeded(luis.get(`/posts/${hisPost.id}`))).likeCount,
    0,
  );
  const { trust } = await succeeded(luis.get('/users/luis'));
  assert.deepEqual(
    [trust.score, trust.completedCount, trust.partners],
    [10 + 8, 1, 1],
  );
  assert.equal((await recountAllTrust(context)).corrected, 0);
  await succeeded(world.moderator.get('/admin/queue'));
});

test('an account that did not ask is never purged', async t => {
  const { signUp, context } = await startTestServer(t);
  const rosa = await signUp('rosa');
  await purgeAccount(context, rosa.id);
  assert.equal((await rosa.get('/me')).status, 200);
});
