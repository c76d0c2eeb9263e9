import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@feria/domain/time';
import { sql } from '../platform/sql.js';
import { FARM_GATE, importPrices, shownPoints } from '../testing/prices.js';
import { runFeria } from '../testing/processes.js';
import { startTestServer } from '../testing/testServer.js';
import { workbook } from '../testing/workbooks.js';
import { startDailySync } from './jobs.js';
import { priceSources, syncSource } from './sync.js';

const FARM_GATE_PATH = '/sipa/precios-productor-ponderado.xlsx';
const WHOLESALE_PATH =
  '/sipa/precios-mercados-mayoristas-bodegas-comerciales.xlsx';
const PINK_SHEET_PATH = '/docs/7f/CMO-Historical-Data-Monthly.xlsx';

const sheetOf = (...lines) =>
  buffer(workbook({ Precios: lines.map(line => line.split(',')) }));

const soy = '2025,Enero,Guayas,Soya,Quintal,100,Libra';
const farmGateFile = price => sheetOf(FARM_GATE, `${soy},${price},0`);

const serving = bytes => (request, response) => {
  const etag = `"${createHash('sha1').update(bytes).digest('hex')}"`;
  if (request.headers['if-none-match'] === etag) response.writeHead(304).end();
  else response.writeHead(200, { etag }).end(bytes);
};

/** Feria, and a stand-in for the publishers whose answers a test can change through `paths`. */
const start = async (t, priceSync = 'off') => {
  const paths = {
    [FARM_GATE_PATH]: serving(await farmGateFile(25)),
    [WHOLESALE_PATH]: serving(
      await sheetOf(`${FARM_GATE},Mercado`, `${soy},30,0,Guayaquil - TTV`),
    ),
    '/markets': serving(`<a href="${PINK_SHEET_PATH}">Monthly prices</a>`),
    [PINK_SHEET_PATH]: serving(
      await sheetOf(',Soybeans', ',($/mt)', '2025M01,410'),
    ),
  };
  const requested = [];
  const publishers = createServer((request, response) => {
    requested.push(request.url);
    paths[request.url](request, response);
  }).listen(0, '127.0.0.1');
  await once(publishers, 'listening');
  t.after(() => publishers.close().closeAllConnections());

  const origin = `http://127.0.0.1:${publishers.address().port}`;
  const env = {
    SIPA_URL: `${origin}/sipa/`,
    PINK_SHEET_PAGE_URL: `${origin}/markets`,
  };
  const server = await startTestServer(t, {
    env: { ...env, PRICE_SYNC: priceSync },
  });
  // With any price in it, the database does not get the starter table.
  await importPrices(server.context, [
    { cropId: 'trigo', month: '2025-01', price: 20 },
  ]);
  return {
    ...server,
    paths,
    requested,
    sync: () => runFeria(['prices', 'sync'], { ...server.storage.env, ...env }),
    prices: async () =>
      Object.entries(await shownPoints(server.db))
        .filter(([id]) => id.startsWith('soya.'))
        .map(([, [point]]) => point.price)
        .sort((a, b) => a - b),
  };
};

test('sync imports the three files, and later only one that changed', async t => {
  const { paths, sync, prices } = await start(t);
  assert.equal((await sync()).code, 0);
  assert.deepEqual(await prices(), [25, 30, 410]);

  paths[FARM_GATE_PATH] = serving(await farmGateFile(26));
  const { stdout } = await sync();
  assert.match(stdout, /^SIPA farm gate .*1 changed/);
  assert.equal(stdout.match(/no change since the last sync/g).length, 2);
  assert.deepEqual(await prices(), [26, 30, 410]);
});

test('a source that fails is reported and does not stop the others', async t => {
  const { paths, sync, prices } = await start(t);
  paths[FARM_GATE_PATH] = (_, response) => response.writeHead(403).end();
  paths['/markets'] = serving('<p>Moved</p>');
  const { code, stderr } = await sync();
  assert.equal(code, 1);
  assert.match(stderr, /feria: SIPA farm gate: .* answered 403\n/);
  assert.match(stderr, /feria: Pink Sheet: .* no longer links to the file\n/);
  assert.deepEqual(await prices(), [30]);
});

test('a bad download keeps the old prices, and is tried again', async t => {
  const { context, paths, prices } = await start(t);
  const [source] = priceSources(context.config);
  await syncSource(context, source);

  const bytes = await farmGateFile(26);
  const halfOf = ending => (_, response) =>
    response
      .writeHead(200, { 'content-length': bytes.length })
      .write(bytes.subarray(0, 100), () => ending(response));
  const failures = [
    [serving('<html><body>Acceso denegado</body></html>'), /web page/],
    [serving(bytes.subarray(0, -30)), /cut off/],
    [halfOf(response => response.destroy()), /could not download/],
    [halfOf(() => {}), /took too long/, { timeoutMs: 100 }],
    [() => {}, /took too long/, { timeoutMs: 100 }],
  ];
  for (const [answer, cause, options] of failures) {
    paths[FARM_GATE_PATH] = answer;
    await assert.rejects(syncSource(context, source, options), cause);
    await assert.rejects(syncSource(context, source, options), cause);
    assert.deepEqual(await prices(), [25]);
  }
});

test('the daily sync runs once a day, however many servers ask', async t => {
  const { context, db, clock, paths, requested } = await start(t, 'daily');
  const syncedFiles = async count => {
    while ((await db.all(sql`SELECT url FROM price_downloads`)).length < count)
      await sleep(20);
  };
  await Promise.all([startDailySync(context), startDailySync(context)]);
  await syncedFiles(3);
  clock.advance(DAY - 1);
  await startDailySync(context);

  const nextEdition = '/docs/80/CMO-Historical-Data-Monthly.xlsx';
  paths[nextEdition] = paths[PINK_SHEET_PATH];
  paths['/markets'] = serving(`<a href='${nextEdition}'>`);
  clock.advance(1);
  await startDailySync(context);
  await syncedFiles(4);
  assert.equal(requested.filter(url => url === FARM_GATE_PATH).length, 2);
});

test('with PRICE_SYNC off no sync is started', async t => {
  const { db, runJobs } = await start(t);
  await runJobs();
  assert.deepEqual(await db.all(sql`SELECT key FROM counters`), []);
});
