import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, toIso } from '@feria/domain/time';
import { postOrder } from '../testing/orders.js';
import { PASSWORD } from '../testing/client.js';
import {
  answer,
  ask,
  commentOn,
  confirmedDeal,
  pendingDeal,
  statusOf,
  succeeded,
} from '../testing/deals.js';
import { startWithTraders } from '../testing/traders.js';

const candidatesOf = (owner, order, query = '') =>
  succeeded(owner.get(`/orders/${order.id}/candidates${query}`));

test('the owner sees who commented or made contact, which and when, latest first', async t => {
  const { ana, beto, carla, clock } = await startWithTraders(t);
  const order = await postOrder(ana);
  const start = clock.now();
  await commentOn(beto, order);
  await commentOn(ana, order);
  clock.advance(HOUR);
  await carla.post(`/orders/${order.id}/contact`);
  clock.advance(HOUR);
  await beto.post(`/orders/${order.id}/contact`);

  const { items } = await candidatesOf(ana, order);
  assert.deepEqual(
    items.map(each => [
      each.username,
      each.trustScore,
      each.commentedAt,
      each.contactedAt,
    ]),
    [
      ['beto', 10, toIso(start), toIso(start + 2 * HOUR)],
      ['carla', 10, null, toIso(start + HOUR)],
    ],
  );
});

test('candidates who came at one instant are paged with none repeated or missed', async t => {
  const { ana, beto, carla } = await startWithTraders(t);
  const order = await postOrder(ana);
  await Promise.all([beto, beto, carla].map(user => commentOn(user, order)));
  const first = await candidatesOf(ana, order, '?limit=1');
  const second = await candidatesOf(
    ana,
    order,
    `?limit=1&cursor=${first.next}`,
  );
  assert.deepEqual(
    [...first.items, ...second.items].map(each => each.username),
    ['carla', 'beto'],
  );
  assert.equal(second.next, null);
});

test('only the owner sees the candidates', async t => {
  const { ana, beto, guest } = await startWithTraders(t);
  const order = await postOrder(ana);
  assert.equal((await beto.get(`/orders/${order.id}/candidates`)).status, 403);
  assert.equal((await guest.get(`/orders/${order.id}/candidates`)).status, 401);
  assert.equal((await ana.get('/orders/999/candidates')).status, 404);
});

test('oneself, a stranger and an unknown id cannot be picked, and the order stays open', async t => {
  const { ana, beto, carla } = await startWithTraders(t);
  const order = await postOrder(ana);
  await commentOn(ana, order);
  await commentOn(beto, order);
  await commentOn(carla, await postOrder(ana));
  for (const picked of [ana, carla, { id: '999' }]) {
    const { status, body } = await ask(ana, order, picked);
    assert.deepEqual(
      [status, body.error.fields],
      [400, { counterpartyId: 'not_a_candidate' }],
    );
  }
  assert.equal(await statusOf(ana, order), 'open');
});

test('someone who declined is not offered or asked again, but someone withdrawn from is', async t => {
  const { ana, beto } = await startWithTraders(t);
  const { order, deal } = await pendingDeal(ana, beto);
  await answer(ana, deal, 'withdraw');
  await answer(beto, await succeeded(ask(ana, order, beto)), 'decline');
  await commentOn(beto, order);

  assert.deepEqual(await candidatesOf(ana, order), {
    items: [],
    next: null,
    declinedCount: 1,
  });
  assert.equal((await ask(ana, order, beto)).status, 400);
});

test('someone who asked to be deleted is no candidate', async t => {
  const { ana, beto } = await startWithTraders(t);
  const order = await postOrder(ana);
  await commentOn(beto, order);
  await succeeded(beto.post('/me/deletion', { password: PASSWORD }));
  assert.deepEqual((await candidatesOf(ana, order)).items, []);
});

test('the picker and the request say beforehand when a deal would add no points', async t => {
  const { ana, beto, clock } = await startWithTraders(t);
  await confirmedDeal(beto, ana);
  const countsAgainAt = toIso(clock.now() + 30 * DAY);
  clock.advance(29 * DAY);
  const { order, deal } = await pendingDeal(ana, beto);
  assert.equal(
    (await candidatesOf(ana, order)).items[0].pairCountsAgainAt,
    countsAgainAt,
  );
  assert.equal(deal.pairCountsAgainAt, countsAgainAt);

  clock.advance(DAY);
  assert.equal(
    (await beto.get(`/completions/${deal.id}`)).body.pairCountsAgainAt,
    null,
  );
});
