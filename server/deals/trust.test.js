import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, toIso } from '@feria/domain/time';
import { purgeAccount } from '../accounts/deletion.js';
import { postOrder } from '../testing/orders.js';
import { sql } from '../platform/sql.js';
import { PASSWORD } from '../testing/client.js';
import {
  confirmedDeal,
  pendingDeal,
  statusOf,
  succeeded,
} from '../testing/deals.js';
import { startWithTraders } from '../testing/traders.js';
import { recountAllTrust } from './trust.js';

test('a pair’s deals on days 0, 20 and 30 count yes, no and yes, whoever owns the order', async t => {
  const { ana, beto, clock, profileOf } = await startWithTraders(t);
  const day30 = toIso(clock.now() + 30 * DAY);
  const first = await confirmedDeal(ana, beto);
  clock.advance(20 * DAY);
  const second = await confirmedDeal(beto, ana);
  clock.advance(10 * DAY);
  const third = await confirmedDeal(ana, beto);

  assert.deepEqual(
    [first, second, third].map(deal => [
      deal.isCounted,
      deal.pairCountsAgainAt,
      deal.score,
    ]),
    [
      [true, null, { before: 10, after: 18 }],
      [false, day30, { before: 18, after: 18 }],
      [true, null, { before: 19, after: 27 }],
    ],
  );
  const { completedCount, trust } = await profileOf(ana);
  assert.deepEqual(
    [completedCount, trust.countedDeals, trust.partners],
    [3, 2, 1],
  );
});

test('anyone can read a user’s confirmed deals, but not their orders or other requests', async t => {
  const { ana, beto, carla, guest, clock } = await startWithTraders(t);
  await confirmedDeal(ana, beto);
  await pendingDeal(ana, beto);
  clock.advance(DAY);
  await confirmedDeal(carla, ana);

  const { items } = await succeeded(guest.get('/users/ANA/completions'));
  assert.deepEqual(
    items.map(deal => [deal.partner.username, deal.score, deal.partnerScore]),
    [
      ['carla', { before: 18, after: 26 }, { before: 10, after: 18 }],
      ['beto', { before: 10, after: 18 }, { before: 10, after: 18 }],
    ],
  );
  assert.ok(
    items.every(deal => !('orderTitle' in deal) && !('orderId' in deal)),
  );
  assert.equal((await guest.get('/users/nadie/completions')).status, 404);
});

test('an activity point falls due while its user is away, and an idle period earns none', async t => {
  const { ana, beto, guest, clock, scoresOf, profileOf } =
    await startWithTraders(t);
  await postOrder(ana);
  assert.equal(
    (await profileOf(ana)).trust.nextActivityPointAt,
    toIso(clock.now() + 30 * DAY),
  );
  clock.advance(30 * DAY);
  assert.deepEqual(await scoresOf(ana, beto), [11, 10]);
  assert.equal((await guest.get('/orders')).body.items[0].owner.trustScore, 11);

  clock.advance(65 * DAY);
  await Promise.all([ana.get('/me'), ana.get('/me'), ana.get('/me')]);
  assert.deepEqual(await scoresOf(ana), [11]);
  clock.advance(25 * DAY);
  assert.deepEqual(await scoresOf(ana), [12]);
});

test('deleting the order keeps the deal and its points', async t => {
  const { ana, beto, scoresOf } = await startWithTraders(t);
  const deal = await confirmedDeal(ana, beto);
  await succeeded(ana.delete(`/orders/${deal.orderId}`));
  const kept = await succeeded(beto.get(`/completions/${deal.id}`));
  assert.deepEqual(kept, { ...deal, orderId: null, orderTitle: null });
  assert.deepEqual(await scoresOf(ana, beto), [18, 18]);
});

test('deleted partners leave their points, stay distinct, and leave nothing of their own', async t => {
  const { ana, beto, carla, context, profileOf } = await startWithTraders(t);
  await confirmedDeal(beto, ana);
  await confirmedDeal(ana, beto);
  await confirmedDeal(carla, ana);
  const { trust } = await profileOf(ana);
  for (const user of [beto, carla]) {
    await succeeded(user.post('/me/deletion', { password: PASSWORD }));
    await purgeAccount(context, user.id);
  }
  await recountAllTrust(context);

  assert.deepEqual((await profileOf(ana)).trust, {
    ...trust,
    score: 26,
    partners: 2,
  });
  const { items } = await succeeded(ana.get('/completions'));
  assert.deepEqual(
    items.map(deal => [deal.partner, deal.partnerScore]),
    Array(3).fill([null, null]),
  );
});

test('nobody is left waiting on an account that asked to be deleted', async t => {
  const { ana, beto } = await startWithTraders(t);
  const { order } = await pendingDeal(ana, beto);
  await pendingDeal(beto, ana);
  await succeeded(beto.post('/me/deletion', { password: PASSWORD }));

  assert.equal(await statusOf(ana, order), 'open');
  const { items } = await succeeded(ana.get('/completions'));
  assert.deepEqual(
    items.map(deal => [deal.expiryReason, deal.partner, deal.orderTitle]),
    [
      ['cancelled', null, null],
      ['cancelled', null, order.title],
    ],
  );
});

test('a recount restores a score from the facts', async t => {
  const { ana, beto, context, db, clock, scoresOf } = await startWithTraders(t);
  await confirmedDeal(ana, beto);
  clock.advance(30 * DAY);
  await db.run(
    sql`UPDATE users SET counted_deals = 9, liked_posts = 2, active_periods = 0 WHERE id = ${ana.id}`,
  );
  assert.deepEqual(await recountAllTrust(context), { users: 3, corrected: 1 });
  assert.deepEqual(await scoresOf(ana, beto), [19, 19]);
});
