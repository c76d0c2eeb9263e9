import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@feria/domain/time';
import { insertion, sql } from '../platform/sql.js';
import { importPrices, typedFile, withFile } from '../testing/prices.js';
import { runFeria } from '../testing/processes.js';
import { startTestServer } from '../testing/testServer.js';
import { sendPriceAlerts } from './alerts.js';

const [GUAYAS, LOS_RIOS] = ['09', '12'];

const maize = (month, price, province = LOS_RIOS) => ({
  cropId: 'maiz-duro',
  province,
  month,
  price,
});

/** A server whose maize last doubled in Los Ríos, to $20 in February, before anyone watched it. */
const setUp = async t => {
  const server = await startTestServer(t);
  const publish = (...prices) => importPrices(server.context, prices);
  await publish(maize('2026-01', 10), maize('2026-02', 20));

  const watcher = async (username, alertPct, province = LOS_RIOS) => {
    const user = await server.signUp(username);
    await user.put('/crops/maiz-duro/watch', { alertPct, province });
    const alerts = async () => (await user.get('/notifications')).body.items;
    return {
      alerts,
      changes: async () => (await alerts()).map(({ data }) => data.changePct),
    };
  };
  return { ...server, publish, watcher };
};

test('a new point alerts those whose percentage it reaches, up or down', async t => {
  const { publish, watcher } = await setUp(t);
  const [ana, beto, caro] = [
    await watcher('ana', 10),
    await watcher('beto', 10.1),
    await watcher('caro', null),
  ];

  await publish(maize('2026-03', 22));
  const [{ type, refId, data }] = await ana.alerts();
  assert.deepEqual(
    [type, refId, data.price, data.place],
    ['price_alert', 'maiz-duro', 22, 'Los Ríos'],
  );

  await publish(maize('2026-04', 11));
  assert.deepEqual(await ana.changes(), [-50, 10]);
  assert.deepEqual(await beto.changes(), [-50]);
  assert.deepEqual(await caro.changes(), []);
});

test('a point alerts once, however often it is imported, corrected or checked', async t => {
  const { publish, watcher, context } = await setUp(t);
  const ana = await watcher('ana', 5);

  await publish(maize('2026-03', 25));
  await publish(maize('2026-03', 25));
  await publish(maize('2026-03', 26));
  await Promise.all([sendPriceAlerts(context), sendPriceAlerts(context)]);
  assert.deepEqual(await ana.changes(), [25]);
});

test("an unfinished month's point does not alert again when the month ends", async t => {
  const { publish, watcher, clock } = await setUp(t);
  const ana = await watcher('ana', 5);

  await publish(maize('2027-01', 25));
  clock.advance(30 * DAY);
  await publish(maize('2027-01', 26));
  assert.deepEqual(await ana.changes(), [25]);
});

test('older history alerts nobody, even where it becomes their headline', async t => {
  const { publish, watcher } = await setUp(t);
  const [ana, beto] = [
    await watcher('ana', 5),
    await watcher('beto', 5, GUAYAS),
  ];

  await publish(
    maize('2025-12', 15),
    maize('2025-11', 12, GUAYAS),
    maize('2025-12', 18, GUAYAS),
  );
  assert.deepEqual([await ana.changes(), await beto.changes()], [[], []]);
});

test("only the watcher's own headline series alerts her", async t => {
  const { publish, watcher } = await setUp(t);
  await publish(maize('2026-02', 20, GUAYAS));
  const [ana, beto] = [
    await watcher('ana', 5),
    await watcher('beto', 5, GUAYAS),
  ];

  await publish(maize('2026-03', 30, GUAYAS));
  assert.deepEqual([await ana.changes(), await beto.changes()], [[], [50]]);
});

test('a held point alerts nobody', async t => {
  const { publish, watcher } = await setUp(t);
  const ana = await watcher('ana', 5);

  await publish(
    maize('2026-03', 112),
    maize('2026-03', 18, GUAYAS),
    maize('2026-03', 19, '13'),
  );
  assert.deepEqual(await ana.changes(), []);
});

test('every watcher is alerted when there are more than one batch holds', async t => {
  const { publish, db } = await setUp(t);
  const users = Array.from({ length: 450 }, (_, i) => ({
    username: `user${i}`,
    email: `user${i}@example.com`,
    passwordHash: '',
    displayName: '',
    createdAt: 0,
  }));
  await db.run(sql`INSERT INTO users ${insertion(users)}`);
  await db.run(
    sql`INSERT INTO watches (user_id, crop_id, alert_pct) SELECT id, 'maiz-duro', 5 FROM users`,
  );

  await publish(maize('2026-03', 25));
  assert.deepEqual(
    await db.get(sql`SELECT count(*) AS sent FROM notifications`),
    { sent: 450 },
  );
});

test('an import by another process alerts, and shows in the very next request', async t => {
  const { watcher, guest, storage } = await setUp(t);
  const ana = await watcher('ana', 5);
  const listedPrice = async () =>
    (await guest.get('/crops')).body.items.find(crop => crop.id === 'maiz-duro')
      .latestPrice;
  assert.equal(await listedPrice(), 20);

  const { code, stderr } = await withFile(
    typedFile([maize('2026-03', 25)]),
    file => runFeria(['prices', 'import', file], storage.env),
  );
  assert.equal(code, 0, stderr);
  assert.equal(await listedPrice(), 25);
  assert.deepEqual(await ana.changes(), [25]);
});

test('the starter prices are not news at the first import', async t => {
  const server = await startTestServer(t, { starterPrices: true });
  const ana = await server.signUp('ana');
  await ana.put('/crops/cacao-mezclado/watch', {
    alertPct: 1,
    province: LOS_RIOS,
  });

  await importPrices(server.context, [maize('2026-03', 15)]);
  assert.deepEqual((await ana.get('/notifications')).body.items, []);
});
