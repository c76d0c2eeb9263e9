import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { postOrder } from '../../testing/orders.js';
import { startTestServer } from '../../testing/testServer.js';

test('a page is compressed only for a client that accepts gzip', async t => {
  const server = await startTestServer(t);
  await postOrder(await server.signUp('rosa'), { title: 'Cacao '.repeat(16) });
  const get = encoding =>
    server.app.inject({
      url: '/orders',
      headers: { 'accept-encoding': encoding },
    });

  const [packed, plain] = [await get('br, gzip'), await get('gzip;q=0')];
  assert.deepEqual(
    [packed.headers['content-encoding'], plain.headers['content-encoding']],
    ['gzip', undefined],
  );
  assert.equal(packed.headers.vary, 'accept-encoding');
  assert.equal(String(gunzipSync(packed.rawPayload)), plain.body);
});
