import assert from 'node:assert/strict';
import { test } from 'node:test';
import { squash } from '@feria/domain/text';
import { importPrices, shownPoints } from '../testing/prices.js';
import { startTestServer } from '../testing/testServer.js';
import { cropById, CROPS } from './catalogue.js';
import { readStarterTable } from './starterTable.js';
import { describePriceAge, loadStarterPrices } from './startup.js';
import { readTable, splitList } from './tables.js';

test('no two crops share an id or a name, and each has a weight', () => {
  for (const field of ['id', 'nameEs', 'nameEn'])
    assert.equal(
      new Set(CROPS.map(crop => squash(crop[field]))).size,
      CROPS.length,
    );
  assert.deepEqual(
    CROPS.filter(crop => !(crop.kgPerUnit > 0)),
    [],
  );
});

test("the publishers' product names all lead to crops of the catalogue", () => {
  const cropIds = ['mag', 'world_bank', 'fao']
    .flatMap(publisher => readTable(`import/names/${publisher}`))
    .flatMap(product => splitList(product.crops));
  assert.deepEqual(
    cropIds.filter(id => !cropById(id)),
    [],
  );
});

test('a first start has a price for every crop, most from the ministry', async t => {
  const { guest } = await startTestServer(t, { starterPrices: true });
  const { items } = (await guest.get('/crops')).body;
  assert.ok(items.length > 140);
  assert.ok(items.every(crop => crop.latestPrice > 0));
  assert.ok(items.filter(crop => crop.source === 'national').length >= 100);
});

test('servers that start together load the starter table once', async t => {
  const { context, db } = await startTestServer(t);
  await Promise.all([loadStarterPrices(context), loadStarterPrices(context)]);
  const table = await readStarterTable();
  assert.equal(Object.keys(await shownPoints(db)).length, table.length);
});

test('a restart keeps imported prices, and says how old they are', async t => {
  const { context, db } = await startTestServer(t);
  await importPrices(context, [
    { cropId: 'soya', month: '2026-11', price: 25 },
  ]);
  await loadStarterPrices(context);
  assert.equal(Object.keys(await shownPoints(db)).length, 1);
  assert.match(
    await describePriceAge(context),
    /farm gate 2026-11-30 \(37 days old\), wholesale none.*\n.*feria prices sync/,
  );
});
