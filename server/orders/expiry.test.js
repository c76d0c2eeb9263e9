import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY } from '@feria/domain/time';
import { hideOrder, unhideOrder } from './lifecycle.js';
import { requestDeal, startMarket, titlesAt } from '../testing/market.js';
import { postOrder } from '../testing/orders.js';

const start = async t => {
  const market = await startMarket(t);
  const { rosa, guest, runJobs } = market;
  const { id, title } = await postOrder(rosa);
  return {
    ...market,
    id,
    title,
    status: async () => (await guest.get(`/orders/${id}`)).body.status,
    // Two runs at once, as by two processes.
    noticesAfterJobs: async () => {
      await Promise.all([runJobs(), runJobs()]);
      const { items } = (await rosa.get('/notifications')).body;
      return items
        .filter(item => item.type.startsWith('order_'))
        .map(item => item.type);
    },
  };
};

test('the owner is warned once at 57 days, and told once at 60', async t => {
  const { clock, noticesAfterJobs, status } = await start(t);

  clock.advance(57 * DAY - 1);
  assert.deepEqual(await noticesAfterJobs(), []);
  clock.advance(1);
  assert.deepEqual(await noticesAfterJobs(), ['order_expiring']);
  clock.advance(3 * DAY - 1);
  assert.deepEqual(
    [await noticesAfterJobs(), await status()],
    [['order_expiring'], 'open'],
  );
  clock.advance(1);
  assert.deepEqual(
    [await noticesAfterJobs(), await status()],
    [['order_expired', 'order_expiring'], 'closed'],
  );
});

test('an order is closed at its deadline before any job runs, and gets no late warning', async t => {
  const { clock, guest, rosa, luis, id, title, status, noticesAfterJobs } =
    await start(t);
  await luis.post(`/orders/${id}/contact`);

  clock.advance(60 * DAY);

  assert.equal(await status(), 'closed');
  for (const query of ['', 'owner=rosa&status=open'])
    assert.deepEqual(await titlesAt(guest, query), []);
  assert.deepEqual(await titlesAt(guest, 'owner=rosa&status=closed'), [title]);
  const attempts = [
    rosa.patch(`/orders/${id}`, { price: 1 }),
    rosa.post(`/orders/${id}/close`),
    rosa.post(`/orders/${id}/completions`, { counterpartyId: luis.id }),
    luis.post(`/orders/${id}/contact`),
  ];
  for (const attempt of attempts) assert.equal((await attempt).status, 409);
  assert.deepEqual(await noticesAfterJobs(), ['order_expired']);
});

test('a pending order does not expire, and closes at once if it reopens too late', async t => {
  const { clock, rosa, luis, id, status, noticesAfterJobs } = await start(t);
  clock.advance(56 * DAY);
  const deal = await requestDeal(rosa, luis, id);

  clock.advance(5 * DAY);
  assert.deepEqual(
    [await noticesAfterJobs(), await status()],
    [[], 'pending_completion'],
  );
  await luis.post(`/completions/${deal.id}/decline`);

  assert.deepEqual(
    [await status(), await noticesAfterJobs()],
    ['closed', ['order_expired']],
  );
});

test('after seven days of silence an order is open again, before any job runs', async t => {
  const { clock, rosa, luis, id, status } = await start(t);
  await requestDeal(rosa, luis, id);
  clock.advance(7 * DAY);
  assert.equal(await status(), 'open');

  await requestDeal(rosa, luis, id);
  clock.advance(7 * DAY);
  assert.equal((await rosa.patch(`/orders/${id}`, { price: 30 })).status, 200);
});

test('an order restored after its deadline is closed', async t => {
  const { db, clock, id, status } = await start(t);
  const change = action =>
    db.transaction(tx => action(tx, { orderId: id, now: clock.now() }));
  await change(hideOrder);
  clock.advance(61 * DAY);

  await change(unhideOrder);

  assert.equal(await status(), 'closed');
});
