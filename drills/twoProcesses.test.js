import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ACCOUNT } from '@feria/domain/accounts';
import { ORDER_LIMITS } from '@feria/domain/orders';
import { DAY } from '@feria/domain/time';
import { sql } from '../server/platform/sql.js';
import { pendingDeal, succeeded } from '../server/testing/deals.js';
import { CACAO_ORDER, postOrder } from '../server/testing/orders.js';
import { uploadPhoto } from '../server/testing/photos.js';
import { serveFeria } from '../server/testing/processes.js';
import { createSite } from '../server/testing/site.js';
import { listenAs } from '../server/testing/sockets.js';
import { runningClock, startTestServer } from '../server/testing/testServer.js';

const site = await createSite();
after(site.remove);
const servers = await Promise.all([site.serve(), site.serve()]);
const [one, two] = servers;

/** Makes `count` calls at once, half to each process. */
const onBoth = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, at) => call(servers[at % 2])));

const tally = answers => {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
};

test('two processes that start together on an empty database migrate it and load the prices once', async () => {
  const [first, second] = await onBoth(2, ({ guest }) =>
    succeeded(guest.get('/crops')),
  );
  assert.ok(first.items.every(crop => crop.latestPrice > 0));
  assert.deepEqual(first, second);
  const editions = await site.inspect(({ db }) =>
    db.all(sql`SELECT id FROM price_editions WHERE is_published = 1`),
  );
  assert.equal(editions.length, 1);
});

test('an order and a photo made on one are found on the other at once', async () => {
  const ana = await one.signUp('ana');
  await succeeded(two.guest.get('/orders?q=aromático'));
  const { url } = await uploadPhoto(ana);
  const order = await postOrder(ana, {
    title: 'Cacao aromático',
    photos: [url],
  });
  const { items } = await succeeded(two.guest.get('/orders?q=aromático'));
  assert.deepEqual(
    items.map(item => item.id),
    [order.id],
  );
  await succeeded(two.guest.get(url));
});

test('a notification and a sign-out made on one reach a socket on the other', async () => {
  const [rosa, luis] = await Promise.all(['rosa', 'luis'].map(one.signUp));
  const events = await listenAs(two.address, rosa);
  await succeeded(luis.put('/users/rosa/follow'));
  assert.match(JSON.stringify(await events.next()), /"follow".*"luis"/);
  await succeeded(rosa.post('/auth/logout'));
  assert.equal(await events.closed, 4401);
});

test('the daily quota of orders is exact across both', async () => {
  const { token } = await one.signUp('beto');
  const { perDay } = ORDER_LIMITS;
  const answers = await onBoth(50, server =>
    server.withToken(token).post('/orders', CACAO_ORDER),
  );
  assert.deepEqual(tally(answers), { 201: perDay, 429: 50 - perDay });
});

test('sign-in attempts are counted across both', async () => {
  await one.signUp('carla');
  const guess = { email: 'carla@example.com', password: 'no es la clave' };
  const answers = await onBoth(ACCOUNT.passwordAttempts + 6, ({ guest }) =>
    guest.post('/auth/login', guess),
  );
  assert.deepEqual(tally(answers), { 401: ACCOUNT.passwordAttempts, 429: 6 });
});

test('a save that is sent to both with one key makes one order', async () => {
  const { token } = await one.signUp('dora');
  const key = { 'idempotency-key': 'draft' };
  const orders = await onBoth(20, server =>
    succeeded(server.withToken(token).post('/orders', CACAO_ORDER, key)),
  );
  const { items } = await succeeded(two.guest.get('/orders?owner=dora'));
  assert.equal(items.length, 1);
  assert.ok(orders.every(order => order.id === items[0].id));
});

test('timed jobs that both run at once act once', async t => {
  const past = await startTestServer(t, { clock: runningClock(-61 * DAY) });
  const [ana, luis] = await Promise.all(['ana', 'luis'].map(past.signUp));
  const fiveTimes = make => Promise.all(Array.from({ length: 5 }, make));
  await fiveTimes(() => postOrder(ana));
  past.clock.advance(3 * DAY);
  await fiveTimes(() => postOrder(ana));
  past.clock.advance(30 * DAY);
  await fiveTimes(() => pendingDeal(ana, luis));

  // A server runs its jobs as it starts, and finishes them before it stops.
  const pair = await onBoth(2, () => serveFeria(past.storage.env));
  await Promise.all(pair.map(server => server.stop()));
  pair.forEach(server => assert.doesNotMatch(server.output(), /failed/));
  const sent = await past.db.all(sql`
    SELECT type, count(*) AS count FROM notifications
    WHERE user_id = ${ana.id} AND type <> 'comment' GROUP BY type ORDER BY type`);
  assert.deepEqual(sent, [
    { type: 'completion_expired', count: 5 },
    { type: 'order_expired', count: 5 },
    { type: 'order_expiring', count: 5 },
  ]);
});
