import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@feria/domain/time';
import fc from 'fast-check';
import { sql } from '../../platform/sql.js';
import { importPrices, shownPoints } from '../../testing/prices.js';
import { startTestServer } from '../../testing/testServer.js';
import { pricesVersion } from '../store.js';
import { revisePrices } from './editions.js';
import { listHolds, releasePoint } from './holds.js';
import { loadCrop } from './queries.js';

const LOJA = 'maiz-duro.mag.farm_gate.loja';

const maize = (month, price, more) => ({
  cropId: 'maiz-duro',
  province: 'Loja',
  month: `2026-0${month}`,
  price,
  ...more,
});

const elsewhere = (month, price) =>
  ['Guayas', 'Manabí'].map(province => maize(month, price, { province }));

const start = async t => {
  const { context, db, clock } = await startTestServer(t);
  const points = async () => (await shownPoints(db))[LOJA];
  return {
    context,
    db,
    clock,
    points,
    add: (prices, options) => importPrices(context, prices, options),
    prices: async () => (await points()).map(point => point.price),
  };
};

test('a repeated import changes nothing, and a later figure replaces an earlier', async t => {
  const { db, add, prices } = await start(t);
  await add([maize(1, 15), maize(2, 16)]);
  const version = await pricesVersion(db);
  assert.equal((await add([maize(1, 15), maize(2, 16)])).counts.unchanged, 2);
  assert.equal(await pricesVersion(db), version);

  const { counts } = await add([maize(1, 15), maize(2, 17), maize(3, 18)]);
  assert.deepEqual(counts, { added: 1, changed: 1, unchanged: 1, held: 0 });
  assert.deepEqual(await prices(), [15, 17, 18]);
  assert.equal((await db.all(sql`SELECT id FROM price_series`)).length, 1);
});

test('a dry run reports the same and changes nothing', async t => {
  const { db, add } = await start(t);
  const file = [maize(1, 15), maize(2, 90), ...elsewhere(2, 16)];
  const rehearsal = await add(file, { dryRun: true });
  assert.deepEqual(await db.all(sql`SELECT id FROM price_editions`), []);
  assert.deepEqual({ ...rehearsal, dryRun: false }, await add(file));
});

test('a change of pack is not a change of price', async t => {
  const { add, points } = await start(t);
  await add([
    maize(1, 30, { pack: 'saco', pounds: 150 }),
    maize(2, 20, { pack: 'saco', pounds: 100 }),
  ]);
  const perQuintal = point => (point.usdPerKg * 45.36).toFixed(2);
  assert.deepEqual((await points()).map(perQuintal), ['20.00', '20.00']);
});

test('of several packs the usual one is shown, then the heavier, at its lower price', async t => {
  const { add, prices } = await start(t);
  const sack = { pack: 'saco', pounds: 150 };
  await add([maize(1, 15), maize(1, 25, sack), maize(1, 24, sack)]);
  assert.deepEqual(await prices(), [24]);
  await add([maize(2, 16)]);
  assert.deepEqual(await prices(), [15, 16]);
});

test('a price is held only when far from both its past and two other places', async t => {
  const { db, add, prices } = await start(t);
  await add([maize(1, 15), maize(2, 90), elsewhere(2, 16)[0]]);
  assert.deepEqual(await prices(), [15, 90]);

  const { holds } = await add(elsewhere(2, 16));
  assert.deepEqual([holds[0].seriesId, holds[0].row], [LOJA, undefined]);
  assert.deepEqual(await prices(), [15]);

  await add([maize(3, 45), ...elsewhere(3, 10)]);
  await add([maize(4, 4), ...elsewhere(4, 16)]);
  assert.deepEqual(await prices(), [15, 45], 'three times exactly is shown');

  await add([...elsewhere(2, 80), ...elsewhere(3, 50), ...elsewhere(4, 5)]);
  assert.deepEqual(await prices(), [15, 90, 45, 4], 'real swings stay');
  assert.deepEqual(await listHolds(db), []);
});

test('a release lasts while the price does', async t => {
  const { context, add, prices } = await start(t);
  const file = price => [maize(1, 15), maize(2, price), ...elsewhere(2, 16)];
  assert.equal((await add(file(90))).counts.held, 1);
  const release = month => releasePoint(context, { seriesId: LOJA, month });
  await assert.rejects(release('2026-01'), /no held point in 2026-01/);

  await release('2026-02');
  await add(file(90));
  assert.deepEqual(await prices(), [15, 90]);
  await add(file(900));
  assert.deepEqual(await prices(), [15]);
});

test('a month imported before its end moves to its last day', async t => {
  const { clock, add, points } = await start(t);
  const dates = async () => (await points()).map(point => point.date);
  await add([{ ...maize(1, 15), month: '2027-01' }]);
  assert.deepEqual(await dates(), ['2027-01-06']);
  clock.advance(31 * DAY);
  await add([{ ...maize(1, 16), month: '2027-02' }]);
  assert.deepEqual(await dates(), ['2027-01-31', '2027-02-06']);
});

test('files give the same prices in any order', async () => {
  const row = fc.record({
    month: fc.integer({ min: 1, max: 3 }),
    province: fc.constantFrom('Loja', 'Guayas', 'Manabí', 'Azuay'),
    pounds: fc.constantFrom(100, 120),
    price: fc.constantFrom(2, 15, 16, 90),
    market: fc.constantFrom('', '', 'PLAZA SAN JOSÉ', 'plaza san jose'),
  });
  const selector = each =>
    `${each.month} ${each.province} ${each.pounds} ${each.market.length}`;
  const resultOf = async files => {
    const { context, db, close } = await startTestServer();
    for (const file of files) await importPrices(context, file);
    const allSeries = await loadCrop(db, 'maiz-duro');
    await close();
    return allSeries.sort((a, b) => a.id.localeCompare(b.id));
  };
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(row, { selector, minLength: 24, maxLength: 36 }),
      async rows => {
        const all = rows.map(({ month, price, ...more }) =>
          maize(month, price, { ...more, pack: 'saco' }),
        );
        const files = [all.slice(0, 8), all.slice(8, 16), all.slice(16)];
        assert.deepEqual(
          await resultOf(files.toReversed()),
          await resultOf([all]),
        );
      },
    ),
    { seed: 5, numRuns: 6 },
  );
});

test('imports that run together lose nothing', async t => {
  const { add, prices } = await start(t);
  await Promise.all([1, 2, 3, 4].map(month => add([maize(month, 10 + month)])));
  assert.deepEqual(await prices(), [11, 12, 13, 14]);
});

test('staged prices are not seen and block no writer, and a failed import leaves none', async t => {
  const { context, db, add } = await start(t);
  await add([maize(1, 15)]);
  const before = await shownPoints(db);
  const [series] = await loadCrop(db, 'maiz-duro');
  const stagedCount = async () =>
    (await db.all(sql`SELECT id FROM price_series WHERE place = 'Copy'`))
      .length;

  const failing = revisePrices(context, async stage => {
    const copy = (_, at) => ({ ...series, id: `copy${at}`, place: 'Copy' });
    await stage(Array.from({ length: 500 }, copy));
    assert.ok((await stagedCount()) > 0);
    assert.deepEqual(await shownPoints(db), before);
    await add([maize(2, 16)]);
    throw new Error('the disk is full');
  });
  await assert.rejects(failing, /the disk is full/);
  assert.deepEqual(Object.keys(await shownPoints(db)), [LOJA]);
  assert.equal(await stagedCount(), 0);
});
