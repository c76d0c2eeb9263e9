import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/testServer.js';

const WATCH = '/crops/cacao-ccn51/watch';

const watchesOf = async user => (await user.get('/me/watches')).body.items;

test('watching is safe to repeat, keeps the last percentage and is private', async t => {
  const server = await startTestServer(t);
  const [ana, beto] = [await server.signUp('ana'), await server.signUp('beto')];

  assert.equal((await ana.put(WATCH)).body.alertPct, null);
  await ana.put(WATCH, { alertPct: 7.5 });
  await beto.delete(WATCH);
  assert.deepEqual(
    (await watchesOf(ana)).map(({ cropId, alertPct }) => [cropId, alertPct]),
    [['cacao-ccn51', 7.5]],
  );
  assert.equal((await watchesOf(ana))[0].userId, ana.id);
  assert.deepEqual(await watchesOf(beto), []);

  assert.equal((await ana.delete(WATCH)).status, 204);
  assert.equal((await ana.delete(WATCH)).status, 204);
  assert.deepEqual(await watchesOf(ana), []);
});

test("a watch shows the price of its own province, or else of the profile's", async t => {
  const server = await startTestServer(t, { starterPrices: true });
  const ana = await server.signUp('ana');
  await ana.patch('/me', { province: '12' });
  const listedIn = async province =>
    (await ana.get(`/crops?province=${province}`)).body.items.find(
      crop => crop.id === 'cacao-ccn51',
    );

  await ana.put(WATCH);
  assert.deepEqual((await watchesOf(ana))[0].crop, await listedIn('12'));
  await ana.put(WATCH, { province: '09' });
  assert.deepEqual((await watchesOf(ana))[0].crop, await listedIn('09'));
  assert.notDeepEqual(await listedIn('09'), await listedIn('12'));
});

test('a guest, an unknown crop and a bad percentage are refused', async t => {
  const server = await startTestServer(t);
  const ana = await server.signUp('ana');

  assert.equal((await server.guest.put(WATCH)).status, 401);
  assert.equal((await ana.put('/crops/tractor/watch')).status, 404);
  for (const alertPct of [0, -5, 1001]) {
    const { body } = await ana.put(WATCH, { alertPct });
    assert.deepEqual(body.error.fields, { alertPct: 'alert_pct_range' });
  }
  assert.deepEqual(await watchesOf(ana), []);
});
