import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { shownPoints, withFile } from '../../testing/prices.js';
import { needsSharedFiles, sharedFile } from '../../testing/sharedFiles.js';
import { startTestServer } from '../../testing/testServer.js';
import { STARTER_TABLE, writeStarterTable } from '../starterTable.js';
import { importFile } from './importFile.js';

const FILES = [
  'sipa-farmgate.csv',
  'sipa-wholesale-history.csv',
  'sipa-wholesale.csv',
  'mag_preciosproductor_2025mayo.csv',
  'CMO-Historical-Data-Monthly.xlsx',
  'faostat-producer-prices.csv',
].map(name => sharedFile(`prices/${name}`));

const importAll = async ({ context }, files) => {
  const results = [];
  for (const file of files) results.push(await importFile(context, file));
  return results;
};

const cents = dollars => Number(dollars.toFixed(2));

describe("the publishers' own files", needsSharedFiles, () => {
  let server, results;
  before(async () => {
    server = await startTestServer();
    results = await importAll(server, FILES);
  });
  after(() => server.close());

  const yearOf = async (crop, province) =>
    (
      await server.guest.get(
        `/crops/${crop}/prices?range=1Y&province=${province}`,
      )
    ).body;

  test('cane by the tonne is not priced from single stalks', async () => {
    const [bulk, stalk] = [
      await yearOf('cana-de-azucar', '14'),
      await yearOf('cana-por-tallo', '14'),
    ];
    assert.deepEqual(
      [bulk.unit, cents(bulk.points.at(-1).price)],
      ['t', 31.83],
    );
    assert.deepEqual(
      [stalk.unit, cents(stalk.points.at(-1).price)],
      ['kg', 0.22],
    );
  });

  test('are read whole, and no two products share a series', () => {
    for (const { refused, unknown } of results)
      assert.deepEqual([refused.listed, unknown], [[], []]);
    // The farm-gate file itself gives one product twice.
    const repeats = results.map(result => result.skipped.repeated);
    assert.deepEqual(repeats, [1, 0, 0, 0, 0, 0]);
  });

  test('give a year of cacao mezclado in Los Ríos', async () => {
    const { points, changePct, min, max, average } = await yearOf(
      'cacao-mezclado',
      '12',
    );
    assert.equal(points.length, 13);
    assert.deepEqual(
      [points.at(-1).price, changePct, min, max, average].map(cents),
      [114.87, -34.32, 114.87, 345.48, 245.72],
    );
  });

  test('hold the misprint in Los Ríos maize, and nothing else of the ministry', async () => {
    const { date, price } = (await yearOf('maiz-duro', '12')).points.at(-1);
    assert.deepEqual([date, cents(price)], ['2026-01-31', 14.43]);
    const held = results.slice(0, 4).flatMap(result => result.holds);
    assert.deepEqual(
      held.map(hold => [hold.seriesId, hold.row.line]),
      [['maiz-duro.mag.farm_gate.losrios', 1345]],
    );
  });

  test('pass over the stray pack in Guayas pineapple', async () => {
    const points = (await shownPoints(server.db))[
      'pina-nacional.mag.farm_gate.guayas'
    ];
    assert.equal(
      points.find(each => each.date === '2025-12-31').pack,
      'docena',
    );
  });

  test('give the same prices in the opposite order, over the starter table', async t => {
    const other = await startTestServer(t, { starterPrices: true });
    const again = await importAll(other, FILES.toReversed());
    assert.deepEqual(
      again.map(result => result.counts.changed),
      FILES.map(() => 0),
    );
    assert.deepEqual(await shownPoints(other.db), await shownPoints(server.db));
  });

  test('rebuild the starter table exactly', () =>
    withFile('', async file => {
      await writeStarterTable(server.db, file);
      assert.ok((await readFile(file)).equals(await readFile(STARTER_TABLE)));
    }));
});
