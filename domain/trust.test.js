import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from './time.js';
import { periodEnd, termsToRaise, trustScore, trustTerms } from './trust.js';

const NOTHING = {
  countedDeals: 0,
  likedPosts: 0,
  upheldReports: 0,
  activePeriods: 0,
  activeUntil: 0,
};
const scoreOf = (facts, now = 0) => trustScore({ ...NOTHING, ...facts }, now);

test('a new user has 10, and each term adds its points', () => {
  assert.equal(scoreOf({}), 10);
  assert.equal(
    scoreOf({ countedDeals: 3, activePeriods: 2, likedPosts: 1 }),
    38,
  );
  assert.equal(scoreOf({ countedDeals: 2, upheldReports: 1 }), 11);
});

test('activity stops at 20 points and liked posts at 10', () => {
  assert.deepEqual(
    trustTerms({ ...NOTHING, activePeriods: 21, likedPosts: 6 }, 0),
    {
      start: 10,
      deals: 0,
      activity: 20,
      posts: 10,
      reports: 0,
    },
  );
});

test('the sum is held between 0 and 100 once, at the end', () => {
  assert.equal(scoreOf({ countedDeals: 14, upheldReports: 1 }), 100);
  assert.equal(scoreOf({ countedDeals: 12, upheldReports: 1 }), 91);
  assert.equal(scoreOf({ countedDeals: 2, upheldReports: 2 }), 0);
  assert.equal(scoreOf({ countedDeals: 3, upheldReports: 2 }), 4);
});

test('only terms below their limit are offered as ways to raise a score', () => {
  const offered = facts =>
    termsToRaise(trustTerms({ ...NOTHING, ...facts }, 0));
  assert.deepEqual(offered({}), ['deals', 'activity', 'posts']);
  assert.deepEqual(offered({ activePeriods: 20, likedPosts: 5 }), ['deals']);
  assert.deepEqual(offered({ countedDeals: 12 }), []);
});

test('an active period earns its point at the instant it ends', () => {
  const facts = { activePeriods: 1, activeUntil: 30 * DAY };
  assert.equal(scoreOf(facts, 30 * DAY - 1), 10);
  assert.equal(scoreOf(facts, 30 * DAY), 11);
});

test('every instant lies in one 30-day period counted from sign-up', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.maxSafeNat().map(n => n % (4000 * DAY)),
      (joinedAt, age) => {
        const end = periodEnd(joinedAt, joinedAt + age);
        assert.equal((end - joinedAt) % (30 * DAY), 0);
        assert.ok(end - 30 * DAY <= joinedAt + age && joinedAt + age < end);
        assert.equal(periodEnd(joinedAt, end), end + 30 * DAY);
      },
    ),
    { seed: 25 },
  );
});
