import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  changePct,
  directionOf,
  formatPeriod,
  isOutdated,
  monthsBefore,
  pointsInRange,
  RANGE_MONTHS,
  RANGES,
  statistics,
} from './prices.js';
import { reachesAlert, validateWatch } from './priceWatches.js';
import { toIso } from './time.js';

const SEEDED = { seed: 593 };
const price = fc.integer({ min: 1, max: 1e8 }).map(cents => cents / 100);
const monthEnd = month => toIso(Date.UTC(2000, month + 1, 0)).slice(0, 10);

test('a change applied to the previous price gives the latest', () => {
  fc.assert(
    fc.property(price, price, (latest, previous) => {
      const again = previous * (1 + changePct(latest, previous) / 100);
      assert.ok(Math.abs(again - latest) < 1e-6);
    }),
    SEEDED,
  );
});

test('with no previous price there is no change and no direction', () => {
  assert.equal(changePct(25, undefined), null);
  assert.equal(changePct(25, 0), null);
  assert.equal(directionOf(null), 'flat');
});

test('a change too small to show has no direction', () => {
  assert.deepEqual([-0.05, -0.04, 0, 0.04, 0.05].map(directionOf), [
    'down',
    'flat',
    'flat',
    'flat',
    'up',
  ]);
});

test('a range of monthly data holds both of its ends, whichever month it ends in', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 70, max: 330 }),
      fc.constantFrom(...RANGES),
      (length, range) => {
        const points = Array.from({ length }, (_, i) => ({
          date: monthEnd(i),
        }));
        assert.deepEqual(
          pointsInRange(points, range),
          points.slice(-RANGE_MONTHS[range] - 1),
        );
      },
    ),
    SEEDED,
  );
});

test('a range does not reach further back to make up for missing months', () => {
  const points = ['2025-06-30', '2025-12-31', '2026-02-28'].map(date => ({
    date,
  }));
  assert.deepEqual(pointsInRange(points, '1M'), points.slice(2));
  assert.deepEqual(pointsInRange(points, '6M'), points.slice(1));
  assert.deepEqual(pointsInRange([], '5Y'), []);
});

test('counting months back stops at the end of a shorter month', () => {
  assert.equal(monthsBefore('2024-03-31', 1), '2024-02-29');
  assert.equal(monthsBefore('2026-01-15', 6), '2025-07-15');
});

test('the average is the plain mean, between the lowest and the highest', () => {
  assert.deepEqual(statistics([10, 40, 10]), { min: 10, max: 40, average: 20 });
  fc.assert(
    fc.property(fc.array(price, { minLength: 1 }), prices => {
      const { min, max, average } = statistics(prices);
      assert.ok(prices.includes(min) && prices.includes(max));
      assert.ok(min - 1e-6 <= average && average <= max + 1e-6);
    }),
    SEEDED,
  );
});

test('a price is outdated from the start of day 46 in Ecuador', () => {
  const day46 = Date.parse('2026-04-15T00:00:00-05:00');
  assert.equal(isOutdated('2026-02-28', day46 - 1), false);
  assert.equal(isOutdated('2026-02-28', day46), true);
});

test('a period is named by its frequency', () => {
  assert.equal(formatPeriod('2026-02-28', 'monthly', 'es'), 'feb 2026');
  assert.equal(formatPeriod('2026-02-28', 'monthly', 'en'), 'Feb 2026');
  assert.equal(formatPeriod('2021-12-31', 'annual', 'es'), '2021');
});

test('a point dated 1 March is in March on the mainland and in Galápagos', t => {
  t.after(() => delete process.env.TZ);
  for (const zone of ['America/Guayaquil', 'Pacific/Galapagos']) {
    process.env.TZ = zone;
    assert.equal(formatPeriod('2026-03-01', 'monthly', 'es'), 'mar 2026');
  }
});

test('a change of exactly the alert percentage reaches it, up or down', () => {
  fc.assert(
    fc.property(price, fc.integer({ min: -99, max: 500 }), (previous, pct) => {
      const latest = (previous * (100 + pct)) / 100;
      const change = changePct(latest, previous);
      assert.ok(reachesAlert(change, Math.abs(pct)));
      assert.ok(!reachesAlert(change, Math.abs(pct) + 0.01));
    }),
    SEEDED,
  );
});

test('an alert percentage is optional, and within its limits when given', () => {
  for (const alertPct of [undefined, null, 0.1, 1000])
    assert.deepEqual(validateWatch({ alertPct }), {});
  for (const alertPct of [0, -5, 1001, NaN])
    assert.deepEqual(validateWatch({ alertPct }), {
      alertPct: 'alert_pct_range',
    });
});
