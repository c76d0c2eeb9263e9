import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { round } from '@feria/domain/format';
import { needsSharedFiles, sharedFile } from '../testing/sharedFiles.js';
import { startTestServer } from '../testing/testServer.js';
import { importFile } from './import/importFile.js';

const FILES = [
  'sipa-farmgate.csv',
  'sipa-wholesale.csv',
  'sipa-wholesale-history.csv',
  'mag_preciosproductor_2025mayo.csv',
  'CMO-Historical-Data-Monthly.xlsx',
  'faostat-producer-prices.csv',
];

const toCents = figures => figures.map(figure => round(figure, 2));

describe(
  "the publishers' own files, as a grower in Los Ríos reads them",
  needsSharedFiles,
  () => {
    let server;
    before(async () => {
      server = await startTestServer();
      for (const name of FILES)
        await importFile(server.context, sharedFile(`prices/${name}`));
    });
    after(() => server.close());

    const historyOf = async (cropId, query = 'range=1Y') =>
      (await server.guest.get(`/crops/${cropId}/prices?province=12&${query}`))
        .body;

    test('a year of cacao mezclado', async () => {
      const { series, points, changePct, min, max, average } =
        await historyOf('cacao-mezclado');
      assert.deepEqual(
        [series.place, series.level, points.length],
        ['Los Ríos', 'farm_gate', 13],
      );
      assert.deepEqual(
        toCents([points.at(-1).price, changePct, min, max, average]),
        [114.87, -34.32, 114.87, 345.48, 245.72],
      );
    });

    test("maize ends in January, since February's figure is held", async () => {
      const { date, price } = (await historyOf('maiz-duro')).points.at(-1);
      assert.deepEqual([date, round(price, 2)], ['2026-01-31', 14.43]);
    });

    test('the world price of cacao is given per quintal too, and fills every range', async () => {
      const { allSeries } = await historyOf('cacao-mezclado');
      const world = allSeries.find(series => series.level === 'world');
      assert.equal(round(world.latestPrice, 2), 154.09);
      for (const [range, count] of Object.entries({
        '1M': 2,
        '6M': 7,
        '1Y': 13,
        '5Y': 61,
      })) {
        const { points } = await historyOf(
          'cacao-mezclado',
          `range=${range}&series=${world.id}`,
        );
        assert.equal(points.length, count);
      }
    });
  },
);
