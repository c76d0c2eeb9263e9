import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { monthsBefore } from './prices.js';
import { chooseHeadline, LEVELS } from './priceSeries.js';

const SEEDED = { seed: 593 };
const LOS_RIOS = '12';

const USUAL = {
  source: 'national',
  level: 'farm_gate',
  place: 'Guayas',
  province: '09',
  latestDate: '2026-02-28',
  pointCount: 13,
};
const ABROAD = { source: 'international', province: null, place: 'Perú' };

// Each winner is worse than its loser in the next respect, so the table also fixes the order of the preferences.
const CONTESTS = [
  [
    "the ministry's series over a fresher international one",
    { latestDate: '2015-01-31' },
    ABROAD,
  ],
  [
    'a fresh series over a local one seven months behind',
    {},
    { province: LOS_RIOS, latestDate: '2025-07-31' },
  ],
  [
    'a local series six months behind over a fresh one',
    { province: LOS_RIOS, latestDate: '2025-08-31' },
    {},
  ],
  [
    'a local market over a farm gate elsewhere',
    { province: LOS_RIOS, level: 'wholesale' },
    {},
  ],
  [
    'a farm gate over a nationwide market',
    {},
    { level: 'wholesale', province: null },
  ],
  [
    'nationwide over a fresher province',
    { province: null, latestDate: '2026-01-31' },
    {},
  ],
  [
    "FAO's Ecuador over its neighbours",
    { ...ABROAD, place: 'Ecuador', pointCount: 2 },
    ABROAD,
  ],
  [
    'the freshest over the longest',
    { pointCount: 2 },
    { latestDate: '2026-01-31' },
  ],
  ['the longest over the first id', { pointCount: 14 }, {}],
];

for (const [name, winner, loser] of CONTESTS) {
  test(`the headline is ${name}`, () => {
    const series = [
      { ...USUAL, id: 'a', ...loser },
      { ...USUAL, id: 'b', ...winner },
    ];
    assert.equal(chooseHeadline(series, LOS_RIOS).id, 'b');
  });
}

test('a crop with no series has no headline', () => {
  assert.equal(chooseHeadline([], LOS_RIOS), undefined);
});

const province = fc.constantFrom(null, '09', LOS_RIOS);
const someSeries = fc.uniqueArray(
  fc.record({
    id: fc.string(),
    source: fc.constantFrom('national', 'international'),
    level: fc.constantFrom(...LEVELS),
    province,
    latestDate: fc.nat(14).map(months => monthsBefore('2026-03-31', months)),
    pointCount: fc.integer({ min: 1, max: 3 }),
  }),
  { minLength: 1, selector: series => series.id },
);

test('the headline does not depend on the order of the series', () => {
  fc.assert(
    fc.property(someSeries, province, (series, asked) => {
      assert.equal(
        chooseHeadline(series, asked),
        chooseHeadline(series.toReversed(), asked),
      );
    }),
    SEEDED,
  );
});

test("asking for a province gives that province's series or changes nothing", () => {
  fc.assert(
    fc.property(someSeries, series => {
      const headline = chooseHeadline(series, LOS_RIOS);
      assert.ok(
        headline.province === LOS_RIOS || headline === chooseHeadline(series),
      );
    }),
    SEEDED,
  );
});
