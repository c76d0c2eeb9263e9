// SQLite has one writer, so it is on PostgreSQL that these transactions really overlap.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@feria/domain/time';
import { hideOrder } from '../orders/lifecycle.js';
import { statusesOf } from '../testing/client.js';
import { postOrder } from '../testing/orders.js';
import {
  answer,
  ask,
  commentOn,
  noticeTypesOf,
  pendingDeal,
  statusOf,
  succeeded,
} from '../testing/deals.js';
import { startWithTraders } from '../testing/traders.js';
import { timeOutRequests } from './timeouts.js';

const ROUNDS = 8;

/** Starts both at once, with a head start that goes from one to the other over the rounds. */
const race = (round, ...runners) => {
  const lead = round - ROUNDS / 2;
  const after = async (ms, run) => {
    if (ms > 0) await sleep(ms);
    return run();
  };
  return Promise.all([after(lead, runners[0]), after(-lead, runners[1])]);
};

// What each rival does, and the order's status when it loses and when it wins. A deleted order has none.
const RIVALS = {
  decline: {
    run: ({ beto, deal }) => answer(beto, deal, 'decline'),
    lost: 'completed',
    won: 'open',
  },
  withdraw: {
    run: ({ ana, deal }) => answer(ana, deal, 'withdraw'),
    lost: 'completed',
    won: 'open',
  },
  timeout: {
    // The job of another process, whose clock has already reached the deadline.
    run: ({ db, clock }) =>
      timeOutRequests({ db, clock: { now: () => clock.now() + 7 * DAY } }),
    lost: 'completed',
    won: 'open',
  },
  hide: {
    run: ({ db, clock, order }) =>
      db.transaction(tx =>
        hideOrder(tx, { orderId: order.id, now: clock.now() }),
      ),
    lost: 'hidden',
    won: 'hidden',
  },
  delete: {
    run: ({ ana, order }) => succeeded(ana.delete(`/orders/${order.id}`)),
  },
};

for (const [name, rival] of Object.entries(RIVALS)) {
  test(`confirm against ${name} ends in one consistent state`, async t => {
    const market = await startWithTraders(t);
    const { ana, beto, clock, profileOf } = market;
    let confirmedCount = 0;
    for (let round = 0; round < ROUNDS; round++) {
      clock.advance(30 * DAY);
      const { order, deal } = await pendingDeal(ana, beto);
      const [confirmation, other] = await race(
        round,
        () => answer(beto, deal, 'confirm'),
        () => rival.run({ ...market, order, deal }),
      );

      const confirmed = confirmation.status === 200;
      if (confirmed) confirmedCount += 1;
      else assert.equal(confirmation.status, 409);
      if (other?.status) assert.equal(other.status, confirmed ? 409 : 200);
      assert.equal(
        await statusOf(ana, order),
        confirmed ? rival.lost : rival.won,
      );
      assert.equal(
        (await ana.get(`/completions/${deal.id}`)).body.status === 'confirmed',
        confirmed,
      );
      for (const user of [ana, beto])
        assert.equal(
          (await profileOf(user)).trust.countedDeals,
          confirmedCount,
        );
    }
    const told = (await noticeTypesOf(ana)).filter(
      type => type === 'completion_confirmed',
    );
    assert.equal(told.length, confirmedCount);
  });
}

test('of several deals of one pair confirmed at once, exactly one counts', async t => {
  const { ana, beto, clock, profileOf } = await startWithTraders(t);
  for (let round = 1; round <= 4; round++) {
    clock.advance(30 * DAY);
    const confirmations = [];
    for (const [owner, other] of [
      [ana, beto],
      [beto, ana],
      [ana, beto],
      [beto, ana],
    ]) {
      const { deal } = await pendingDeal(owner, other);
      confirmations.push(() => succeeded(answer(other, deal, 'confirm')));
    }
    const deals = await Promise.all(confirmations.map(confirm => confirm()));

    assert.equal(deals.filter(deal => deal.isCounted).length, 1);
    for (const user of [ana, beto]) {
      const { trust } = await profileOf(user);
      assert.deepEqual(
        [trust.completedCount, trust.countedDeals, trust.partners],
        [4 * round, round, 1],
      );
    }
  }
});

test('deals with different partners confirmed at once all count, one after another', async t => {
  const { ana, signUp, scoresOf } = await startWithTraders(t);
  const buyers = await Promise.all(
    ['uno', 'dos', 'tres', 'cuatro'].map(signUp),
  );
  const pending = await Promise.all(
    buyers.map(buyer => pendingDeal(ana, buyer)),
  );
  const deals = await Promise.all(
    buyers.map((buyer, i) =>
      succeeded(answer(buyer, pending[i].deal, 'confirm')),
    ),
  );
  assert.deepEqual(
    deals.map(deal => deal.partnerScore.after).sort(),
    [18, 26, 34, 42],
  );
  assert.deepEqual(await scoresOf(ana), [42]);
});

test('an order takes one of several requests made at once, and that one is confirmed once', async t => {
  const { ana, beto, scoresOf } = await startWithTraders(t);
  const order = await postOrder(ana);
  await commentOn(beto, order);
  const fiveAtOnce = call => Promise.all(Array.from({ length: 5 }, call));

  const requests = await fiveAtOnce(() => ask(ana, order, beto));
  assert.deepEqual(statusesOf(requests), [201, 409, 409, 409, 409]);
  const deal = requests.find(reply => reply.status === 201).body;
  assert.deepEqual(
    statusesOf(await fiveAtOnce(() => answer(beto, deal, 'confirm'))),
    [200, 409, 409, 409, 409],
  );
  assert.deepEqual(await scoresOf(ana, beto), [18, 18]);
  assert.deepEqual(await noticeTypesOf(beto), ['completion_requested']);
});
