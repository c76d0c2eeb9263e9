import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { uploadPhoto } from '../../server/testing/photos.js';
import { listenAs, openSocket } from '../../server/testing/sockets.js';
import { startTestServer } from '../../server/testing/testServer.js';
import { ROUNDS, SEED } from '../support/rounds.js';
import { openWire, requestHead } from '../support/wire.js';
import { assertWellFormed } from './stage.js';

const closing = (line, ...headers) =>
  requestHead(line, 'connection: close', ...headers);
const upgrade = path =>
  requestHead(`GET ${path}`, 'connection: upgrade', 'upgrade: websocket');

test('what is refused before any route sees it has the same headers and shape', async t => {
  const server = await startTestServer(t);
  const address = await server.listen();
  const { url } = await uploadPhoto(await server.signUp('ana'));
  const requests = [
    [400, 'hola\r\n\r\n'],
    [400, closing('GET /health', 'bad\0name: 1')],
    [400, closing('POST /auth/login', 'content-length: -1')],
    [431, closing('GET /health', `cookie: ${'x'.repeat(20_000)}`)],
    [400, closing('GET /orders/%zz')],
    [414, closing(`GET /users/${'x'.repeat(500)}`)],
    [404, closing('GET /nowhere')],
    [404, closing('PUT /health')],
    [404, closing('GET /app/assets/missing.js')],
    [400, closing('GET /app/assets/%00')],
    [403, closing('GET /app/assets/..%2f..%2f..%2fpackage.json')],
    [404, closing('GET /media/..%2fferia.sqlite')],
    [416, closing(`GET ${url}`, 'range: bytes=9999999-')],
    [412, closing(`GET ${url}`, 'if-match: "another"')],
    [400, upgrade('/events')],
    [400, upgrade('/elsewhere')],
  ];
  for (const [status, request] of requests) {
    const wire = await openWire(address);
    wire.socket.write(request);
    const answer = await wire.answer();
    assertWellFormed(answer, request.slice(0, 80));
    assert.equal(answer.status, status, request.slice(0, 80));
  }
});

test('behind a trusted HTTPS proxy, browsers are told to stay on HTTPS', async t => {
  const { guest } = await startTestServer(t, { env: { TRUST_PROXY: 'on' } });
  for (const url of ['/health', '/nowhere']) {
    const { headers } = await guest.get(url, undefined, {
      'x-forwarded-proto': 'https',
    });
    assert.match(headers['strict-transport-security'], /max-age=/, url);
  }
});

test('a malformed or oversize message closes its socket, and no other', async t => {
  const server = await startTestServer(t);
  const address = await server.listen();
  const [ana, luis] = await Promise.all(['ana', 'luis'].map(server.signUp));
  const bystander = await listenAs(address, ana);
  const closeCodeAfter = async (message, options) => {
    const { socket, closed } = await openSocket(address);
    socket.on('error', () => {}).send(message, options);
    return closed;
  };

  const random = fc.oneof(
    fc.uint8Array(),
    fc.record({ token: fc.jsonValue({ maxDepth: 1 }) }).map(JSON.stringify),
  );
  const messages = ['', 'null', '{"token":"\\u0000"}', '['.repeat(1000)];
  messages.push(...fc.sample(random, { seed: SEED, numRuns: ROUNDS * 10 }));
  for (const message of messages)
    assert.equal(await closeCodeAfter(message), 4401);
  assert.equal(await closeCodeAfter('x'.repeat(2000)), 1009);
  assert.equal(
    await closeCodeAfter(Buffer.from([0xff]), { binary: false }),
    1007,
  );

  await luis.put('/users/ana/follow');
  assert.match(JSON.stringify(await bystander.next()), /"follow"/);
});
