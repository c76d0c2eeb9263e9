import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEALS } from '@feria/domain/deals';
import { DAY, toIso } from '@feria/domain/time';
import { postOrder } from '../testing/orders.js';
import {
  answer,
  ask,
  commentOn,
  confirmedDeal,
  noticesOf,
  noticeTypesOf,
  pendingDeal,
  statusOf,
  succeeded,
} from '../testing/deals.js';
import { startWithTraders } from '../testing/traders.js';

test('acceptance 6, completion confirmed: the order is completed and both scores rise by 8', async t => {
  const { ana, beto, scoresOf } = await startWithTraders(t);
  const { order, deal } = await pendingDeal(ana, beto);
  assert.deepEqual(
    [deal.status, deal.orderId, deal.ownerId, deal.counterpartyId],
    ['requested', order.id, ana.id, beto.id],
  );
  assert.equal(await statusOf(beto, order), 'pending_completion');
  assert.deepEqual(await scoresOf(ana, beto), [10, 10]);
  const [notice] = await noticesOf(beto);
  assert.deepEqual(
    [notice.type, notice.refId],
    ['completion_requested', deal.id],
  );

  const confirmed = await succeeded(answer(beto, deal, 'confirm'));
  assert.deepEqual(
    [confirmed.status, confirmed.isCounted],
    ['confirmed', true],
  );
  assert.equal(await statusOf(ana, order), 'completed');
  assert.deepEqual(await scoresOf(ana, beto), [18, 18]);
  assert.deepEqual(await noticeTypesOf(ana), ['completion_confirmed']);
});

test('acceptance 7, completion declined: the order is open again and trust is unchanged', async t => {
  const { ana, beto, guest, scoresOf } = await startWithTraders(t);
  const { order, deal } = await pendingDeal(ana, beto);
  assert.deepEqual((await guest.get('/orders')).body.items, []);

  assert.equal((await answer(beto, deal, 'decline')).body.status, 'declined');
  assert.equal(await statusOf(ana, order), 'open');
  assert.equal((await guest.get('/orders')).body.items[0].id, order.id);
  assert.deepEqual(await scoresOf(ana, beto), [10, 10]);
  assert.deepEqual(await noticeTypesOf(ana), ['completion_declined']);
});

test('a withdrawn request is stored as expired, and can no longer be confirmed', async t => {
  const { ana, beto } = await startWithTraders(t);
  const { order, deal } = await pendingDeal(ana, beto);
  const { status, expiryReason } = await succeeded(
    answer(ana, deal, 'withdraw'),
  );
  assert.deepEqual([status, expiryReason], ['expired', 'withdrawn']);
  assert.equal(await statusOf(ana, order), 'open');
  assert.equal((await noticesOf(beto))[0].data.reason, 'withdrawn');
  assert.equal(
    (await answer(beto, deal, 'confirm')).body.error.code,
    'deal_not_pending',
  );
});

test('an old request cannot answer the order’s next one', async t => {
  const { ana, beto, carla } = await startWithTraders(t);
  const { order, deal } = await pendingDeal(ana, beto);
  await answer(ana, deal, 'withdraw');
  await commentOn(carla, order);
  await succeeded(ask(ana, order, carla));
  assert.equal((await answer(beto, deal, 'confirm')).status, 409);
  assert.equal(await statusOf(ana, order), 'pending_completion');
});

test('each step belongs to one party, and nobody else reads the deal', async t => {
  const { ana, beto, carla } = await startWithTraders(t);
  const { order, deal } = await pendingDeal(ana, beto);
  const refused = await Promise.all([
    answer(ana, deal, 'confirm'),
    answer(ana, deal, 'decline'),
    answer(beto, deal, 'withdraw'),
    answer(carla, deal, 'confirm'),
    carla.get(`/completions/${deal.id}`),
    ask(carla, order, beto),
  ]);
  assert.deepEqual(
    refused.map(each => each.status),
    Array(6).fill(403),
  );

  const completionFor = async user =>
    (await user.get(`/orders/${order.id}`)).body.completion;
  assert.deepEqual(await completionFor(beto), {
    id: deal.id,
    status: 'requested',
  });
  assert.equal(await completionFor(carla), null);
});

test('only an open order can be marked completed', async t => {
  const { ana, beto, clock } = await startWithTraders(t);
  const { order: pending } = await pendingDeal(ana, beto);
  assert.equal((await ask(ana, pending, beto)).status, 409);

  const order = await postOrder(ana);
  await commentOn(beto, order);
  clock.advance(60 * DAY);
  assert.equal((await ask(ana, order, beto)).status, 409);
});

test('seven days of silence reopen the order, with or without the timed job', async t => {
  const { ana, beto, clock, runJobs } = await startWithTraders(t);
  const { order, deal } = await pendingDeal(ana, beto);
  clock.advance(7 * DAY - 1);
  await runJobs();
  assert.equal(await statusOf(ana, order), 'pending_completion');

  clock.advance(1);
  assert.equal(await statusOf(ana, order), 'open');
  assert.equal((await answer(beto, deal, 'confirm')).status, 409);
  await runJobs();
  assert.deepEqual(await noticeTypesOf(ana), ['completion_expired']);
  assert.deepEqual(await noticeTypesOf(beto), [
    'completion_expired',
    'completion_requested',
  ]);
});

test('a timeout found late is dated at its deadline', async t => {
  const { ana, beto, clock } = await startWithTraders(t);
  const { deal } = await pendingDeal(ana, beto);
  const deadline = toIso(clock.now() + 7 * DAY);
  clock.advance(20 * DAY);
  const { expiryReason, answerBy, resolvedAt } = await succeeded(
    beto.get(`/completions/${deal.id}`),
  );
  assert.deepEqual(
    [expiryReason, answerBy, resolvedAt],
    ['timed_out', deadline, deadline],
  );
});

for (const [action, expected] of [
  ['confirm', 'completed'],
  ['decline', 'closed'],
]) {
  test(`a pending order outlasts its 60 days, and is ${expected} on ${action}`, async t => {
    const { ana, beto, clock, runJobs } = await startWithTraders(t);
    const order = await postOrder(ana);
    await commentOn(beto, order);
    clock.advance(58 * DAY);
    const deal = await succeeded(ask(ana, order, beto));
    clock.advance(4 * DAY);
    await runJobs();
    assert.equal(await statusOf(ana, order), 'pending_completion');
    await succeeded(answer(beto, deal, action));
    assert.equal(await statusOf(ana, order), expected);
  });
}

test('my deals list those that wait for me, then for others, then the rest', async t => {
  const { ana, beto, carla } = await startWithTraders(t);
  const { deal: forMe } = await pendingDeal(beto, ana);
  const { deal: forCarla } = await pendingDeal(ana, carla);
  const done = await confirmedDeal(ana, beto);
  await pendingDeal(beto, carla);

  const first = await succeeded(ana.get('/completions?limit=2'));
  const second = await succeeded(
    ana.get(`/completions?limit=2&cursor=${first.next}`),
  );
  assert.deepEqual(
    [...first.items, ...second.items].map(deal => [
      deal.id,
      deal.role,
      deal.partner.username,
    ]),
    [
      [forMe.id, 'counterparty', 'beto'],
      [forCarla.id, 'owner', 'carla'],
      [done.id, 'owner', 'beto'],
    ],
  );
});

test('asking and withdrawing in turn stops at the day’s limit', async t => {
  const { ana, beto } = await startWithTraders(t);
  const order = await postOrder(ana);
  await commentOn(beto, order);
  for (let i = 0; i < DEALS.requestsPerDay; i++)
    await answer(ana, await succeeded(ask(ana, order, beto)), 'withdraw');
  assert.equal((await ask(ana, order, beto)).status, 429);
  assert.equal(await statusOf(ana, order), 'open');
});
