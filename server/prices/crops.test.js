import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { round } from '@feria/domain/format';
import { PROVINCES } from '@feria/domain/places';
import { importPrices } from '../testing/prices.js';
import { startTestServer } from '../testing/testServer.js';
import { CROPS } from './catalogue.js';
import { referenceFor } from './reference.js';

const [GUAYAS, LOS_RIOS, LOJA] = ['09', '12', '11'];

const maize = (month, price, more) => ({
  cropId: 'maiz-duro',
  province: LOS_RIOS,
  month,
  price,
  ...more,
});

const serverWith = async (t, prices) => {
  const server = await startTestServer(t);
  await importPrices(server.context, prices);
  return server;
};

const maizeIn = ({ body }) => body.items.find(crop => crop.id === 'maiz-duro');

test('acceptance check 2: a year of prices has its points, minimum, maximum, average and change', async t => {
  const { guest } = await startTestServer(t, { starterPrices: true });
  const { body } = await guest.get(
    `/crops/cacao-mezclado/prices?range=1Y&province=${LOS_RIOS}`,
  );

  const prices = body.points.map(point => point.price);
  const [previous, latest] = prices.slice(-2);
  assert.equal(prices.length, 13);
  assert.equal(body.min, Math.min(...prices));
  assert.equal(body.max, Math.max(...prices));
  assert.equal(
    round(body.average, 4),
    round(prices.reduce((a, b) => a + b) / 13, 4),
  );
  assert.equal(
    round(body.changePct, 4),
    round(((latest - previous) / previous) * 100, 4),
  );
});

test('the crop list is complete and at most 12 KB in every province and encoding', async t => {
  const { app, guest } = await startTestServer(t, { starterPrices: true });
  const decoders = { br: brotliDecompressSync, gzip: gunzipSync };
  for (const { code } of PROVINCES) {
    const url = `/crops?province=${code}`;
    const { body } = await guest.get(url);
    assert.equal(
      body.items.filter(crop => crop.latestPrice > 0).length,
      CROPS.length,
    );
    for (const [encoding, decode] of Object.entries(decoders)) {
      const { headers, rawPayload } = await app.inject({
        url,
        headers: { 'accept-encoding': encoding },
      });
      assert.equal(headers['content-encoding'], encoding);
      assert.ok(rawPayload.length <= 12_000, `${rawPayload.length} bytes`);
      assert.deepEqual(JSON.parse(decode(rawPayload)), body);
    }
  }
});

test('the crop list answers 304 until an import changes it', async t => {
  const { guest, context } = await serverWith(t, [maize('2026-01', 16)]);
  const { etag } = (await guest.get('/crops')).headers;
  const askAgain = () =>
    guest.get('/crops', undefined, { 'if-none-match': etag });

  const unchanged = await askAgain();
  assert.deepEqual([unchanged.status, unchanged.body.length], [304, 0]);

  await importPrices(context, [maize('2026-02', 20)]);
  const { latestPrice, latestDate, changePct } = maizeIn(await askAgain());
  assert.deepEqual(
    [latestPrice, latestDate, changePct],
    [20, '2026-02-28', 25],
  );
});

test("the list, the history and an order's reference all give the province's own price", async t => {
  const { guest, context } = await serverWith(t, [
    maize('2026-01', 15),
    maize('2026-02', 18, { province: GUAYAS }),
  ]);
  const expected = { [LOS_RIOS]: 15, [GUAYAS]: 18, [LOJA]: 18 };
  for (const [province, price] of Object.entries(expected)) {
    const listed = maizeIn(await guest.get(`/crops?province=${province}`));
    const history = await guest.get(
      `/crops/maiz-duro/prices?province=${province}`,
    );
    const reference = await referenceFor(context, {
      cropId: 'maiz-duro',
      province,
    });
    assert.equal(listed.latestPrice, price);
    assert.equal(history.body.series.id, listed.sourceSeries);
    assert.equal(reference.id, listed.sourceSeries);
    assert.equal(round(reference.usdPerKg * 45.36, 6), price);
  }
});

test("another place's series can be asked for, and is never mixed in", async t => {
  const { guest } = await serverWith(t, [
    maize('2026-01', 15),
    maize('2026-02', 18, { province: GUAYAS }),
  ]);
  const { allSeries } = (await guest.get('/crops/maiz-duro/prices')).body;
  const { id } = allSeries.find(series => series.province === LOS_RIOS);

  const { body } = await guest.get(
    `/crops/maiz-duro/prices?province=${GUAYAS}&series=${encodeURIComponent(id)}`,
  );
  assert.deepEqual(body.points, [{ date: '2026-01-31', price: 15 }]);
  assert.equal(body.changePct, null);
  assert.equal(body.series.previousDate, null);
});

test('a change of pack size is not a change of price', async t => {
  const { guest } = await serverWith(t, [
    maize('2026-01', 30, { pack: 'saco', pounds: 150 }),
    maize('2026-02', 20, { pack: 'saco', pounds: 100 }),
  ]);
  const { body } = await guest.get('/crops/maiz-duro/prices');
  assert.deepEqual(
    body.points.map(point => point.price),
    [20, 20],
  );
  assert.equal(body.changePct, 0);
  assert.deepEqual(body.printed, { price: 20, pack: 'saco', packKg: 45.36 });
});

test('the change is against the previous point even when the range leaves it out', async t => {
  const { guest } = await serverWith(t, [
    maize('2025-06', 10),
    maize('2026-02', 12),
  ]);
  const { body } = await guest.get('/crops/maiz-duro/prices?range=1M');
  assert.deepEqual([body.points.length, body.min, body.changePct], [1, 12, 20]);
  assert.equal(body.series.previousDate, '2025-06-30');
});

test('a crop with no price is listed, and has an empty history and no reference', async t => {
  const { guest, context } = await startTestServer(t);
  assert.equal(maizeIn(await guest.get('/crops')).latestPrice, null);
  const { body } = await guest.get('/crops/maiz-duro/prices');
  assert.deepEqual([body.series, body.points, body.min], [null, [], null]);
  assert.equal(await referenceFor(context, { cropId: 'maiz-duro' }), null);
});

test('an unknown crop, series, range or province is refused, and a blank one is not', async t => {
  const { guest } = await serverWith(t, [maize('2026-01', 15)]);
  const statuses = {
    '/crops/tractor/prices': 404,
    '/crops/maiz-duro/prices?series=none': 404,
    '/crops/maiz-duro/prices?range=2Y': 400,
    '/crops?province=99': 400,
    '/crops?province=': 200,
    '/crops/maiz-duro/prices?range=&series=&province=': 200,
  };
  for (const [url, status] of Object.entries(statuses))
    assert.equal((await guest.get(url)).status, status, url);
});
