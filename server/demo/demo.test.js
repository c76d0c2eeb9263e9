import assert from 'node:assert/strict';
import test from 'node:test';
import { gzipSync } from 'node:zlib';
import { KINDS } from '@feria/domain/orderKinds';
import { readOrder } from '@feria/domain/orders';
import { recountAllTrust } from '../deals/trust.js';
import { ordersAt } from '../testing/market.js';
import { PASSWORD } from '../testing/client.js';
import { runFeria } from '../testing/processes.js';
import { startTestServer } from '../testing/testServer.js';
import { fillWithDemo } from './fill.js';

const distinct = (items, key) => new Set(items.map(item => item[key]));

test('the demo is a varied market that keeps every rule', async t => {
  const { context, guest, signUp } = await startTestServer(t);
  await fillWithDemo(context, { orders: 250, posts: 20, comments: 90 });
  const visitor = await signUp('visita');

  const orders = await ordersAt(guest, 'limit=50');

  assert.equal(orders.length, 250);
  const page = await guest.get('/orders?lat=-1&lng=-79');
  assert.ok(gzipSync(JSON.stringify(page.body)).length <= 4096);
  assert.deepEqual(distinct(orders, 'kind'), new Set(KINDS));
  assert.ok(
    distinct(orders, 'cropId').size > 30 &&
      distinct(orders, 'canton').size > 60,
  );
  for (const { id } of orders.slice(0, 50)) {
    const order = (await guest.get(`/orders/${id}`)).body;
    const { phone } = (await visitor.post(`/orders/${id}/contact`)).body;
    assert.deepEqual(readOrder({ ...order, contactPhone: phone }).errors, {});
    assert.match(
      `${order.owner.username} ${phone} ${order.description}`,
      /^demo_\S+ \+59390.*demostración/s,
    );
    if (order.reference && order.price)
      assert.ok(
        Math.abs(order.price / order.reference.price - 1) < 0.2,
        order.title,
      );
    const comments = (
      await guest.get(`/comments?targetType=order&targetId=${id}`)
    ).body.items;
    assert.equal(order.commentCount, comments.length);
  }
  assert.equal((await guest.get('/feed?tab=news')).body.items.length, 5);
  assert.equal((await recountAllTrust(context)).corrected, 0);
  const login = await guest.post('/auth/login', {
    email: 'demo_rosa@demo.invalid',
    password: PASSWORD,
  });
  assert.equal(login.status, 401);
});

test('feria demo replaces an earlier demo beside a running server, and refuses once there is a real user', async t => {
  const { storage, guest, signUp } = await startTestServer(t, { clock: Date });
  const total = async () => (await guest.get('/orders/map')).body.total;
  const demo = (...args) => runFeria(['demo', ...args], storage.env);

  assert.deepEqual(
    [(await demo('--orders', '30')).code, await total()],
    [0, 30],
  );
  assert.deepEqual(
    [(await demo('--orders', '7', '--posts', '0')).code, await total()],
    [0, 7],
  );
  assert.match((await demo('--orders', 'many')).stderr, /whole number/);

  await signUp('rosa');
  const { code, stderr } = await demo();
  assert.deepEqual([code, await total()], [1, 7]);
  assert.match(stderr, /^feria: This database has real users/);
});
