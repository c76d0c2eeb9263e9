import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { CACAO_ORDER } from '../server/testing/orders.js';
import { createSite } from '../server/testing/site.js';
import { listenAs } from '../server/testing/sockets.js';
import { openWire, requestHead } from './support/wire.js';

const BODY = JSON.stringify(CACAO_ORDER);
const GOING_AWAY = 1001;

/** A keep-alive connection on which the server has taken an order's headers and waits for its body. */
const beginOrder = async ({ address }, { token }) => {
  const wire = await openWire(address);
  wire.socket.write(
    requestHead(
      'POST /orders',
      `authorization: Bearer ${token}`,
      'content-type: application/json',
      `content-length: ${Buffer.byteLength(BODY)}`,
      'expect: 100-continue',
    ),
  );
  await once(wire.socket, 'data');
  return wire;
};

test('SIGTERM finishes the request under way, and closes sockets and idle connections', async t => {
  const site = await createSite(t);
  const server = await site.serve();
  const ana = await server.signUp('ana');
  const events = await listenAs(server.address, ana);
  const idle = await openWire(server.address);
  idle.socket.write(requestHead('GET /health'));
  await once(idle.socket, 'data');
  const busy = await beginOrder(server, ana);
  const stalled = await beginOrder(server, ana);

  const exitCode = server.stop('SIGTERM');
  assert.equal(await events.closed, GOING_AWAY);
  await idle.closed;
  await assert.rejects(openWire(server.address), { code: 'ECONNREFUSED' });

  busy.socket.write(BODY);
  const { status, body: order } = await busy.answer();
  assert.equal(status, 201);
  assert.ok(
    !stalled.socket.closed,
    'a finished connection does not wait for the deadline',
  );
  await stalled.closed;
  assert.equal(await exitCode, 0);

  const { body } = await (await site.serve()).guest.get('/orders');
  assert.deepEqual(
    body.items.map(item => item.id),
    [order.id],
  );
});
