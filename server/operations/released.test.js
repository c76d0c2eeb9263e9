// What operators stored with a release must open in every later one.
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { PASSWORD } from '../testing/client.js';
import { succeeded } from '../testing/deals.js';
import { titlesAt } from '../testing/market.js';
import { postOrder } from '../testing/orders.js';
import { runFeria } from '../testing/processes.js';
import { createStorage } from '../testing/storage.js';
import { startTestServer } from '../testing/testServer.js';

const MIGRATIONS = new URL('../platform/migrations/', import.meta.url);
const RELEASED = {
  count: 10,
  sha256: 'd1174ad27c981c2c498dcdb509f5ee848e40f2c31b6b1b21a56eaf91f85b2ac8',
};

// The test scene and two made-up prices, as Feria 0.1.0 saved them. Never write it again with later code.
const BACKUP = fileURLToPath(
  new URL('../testing/backups/0.1.0', import.meta.url),
);
const TOKEN_IN_BACKUP = 'Dr3TqXKoyILqjj6Ojg8gtFtQtj7x87mUp_Qp2icn_nc';

test('released migrations keep their names and their text', () => {
  const text = readdirSync(MIGRATIONS)
    .filter(name => name.endsWith('.sql'))
    .sort()
    .slice(0, RELEASED.count)
    .map(name => name + readFileSync(new URL(name, MIGRATIONS), 'utf8'))
    .join('');
  assert.equal(
    hash('sha256', text.replaceAll('\r', '')),
    RELEASED.sha256,
    'Undo the edit, and add the next numbered migration instead.',
  );
});

test('a backup made by 0.1.0 restores, and its accounts, orders, photos and prices work', async t => {
  const { env, remove } = await createStorage();
  const { code, stderr } = await runFeria(['restore', BACKUP], env);
  const { guest, withToken } = await startTestServer(t, { env });
  t.after(remove);
  assert.equal(code, 0, stderr);

  const ana = withToken(TOKEN_IN_BACKUP);
  const read = url => succeeded(ana.get(url));
  const { email, trustScore, completedCount } = await read('/me');
  assert.deepEqual([trustScore, completedCount], [5, 1]);
  await succeeded(guest.post('/auth/login', { email, password: PASSWORD }));

  const order = await read('/orders/1');
  assert.deepEqual([order.price, order.contactPhone], [25, '+593987650001']);
  assert.deepEqual(await titlesAt(ana, 'q=llama&minKg=4536&canton=1205'), [
    order.title,
  ]);
  assert.equal((await read(order.photos[0])).length, 286);

  const { points } = await read('/crops/cacao-ccn51/prices');
  assert.deepEqual(
    points.map(point => point.price),
    [15, 18],
  );
  for (const url of [
    '/feed?tab=news',
    '/completions',
    '/notifications',
    '/me/watches',
  ])
    assert.notDeepEqual((await read(url)).items, [], url);
  assert.equal((await postOrder(ana)).id, '5');
});
