import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { POSTGRES_BIN, startPostgres } from '../scripts/postgres.js';
import { succeeded } from '../server/testing/deals.js';
import { CACAO_ORDER, postOrder } from '../server/testing/orders.js';
import { picture, sendFile, uploadPhoto } from '../server/testing/photos.js';
import { createSite } from '../server/testing/site.js';
import { listenAs } from '../server/testing/sockets.js';
import { POSTGRES_URL } from '../server/testing/storage.js';

const assertUnavailable = async call => {
  const { status, headers, body } = await call;
  assert.deepEqual([status, body.error?.code], [503, 'unavailable']);
  assert.ok(headers['retry-after'] > 0);
};

const listedIds = async ({ guest }) =>
  (await succeeded(guest.get('/orders'))).items.map(order => order.id);

// With no room allowed in any file, every write of this one process fails, as on a full disk.
const limitFileSize = ({ pid }, bytes) =>
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

const needsPrlimit = {
  skip: spawnSync('prlimit', ['--version']).error && 'prlimit is not installed',
};

test(
  'a full disk gives 503 to writes while reads go on, and the server recovers by itself',
  needsPrlimit,
  async t => {
    const server = await (await createSite(t)).serve();
    const ana = await server.signUp('ana');
    const before = await postOrder(ana);

    limitFileSize(server, 0);
    await assertUnavailable(sendFile(ana, await picture().jpeg().toBuffer()));
    // PostgreSQL's files are written by another process.
    if (!POSTGRES_URL)
      await Promise.all(
        [1, 2, 3].map(() =>
          assertUnavailable(ana.post('/orders', CACAO_ORDER)),
        ),
      );
    assert.deepEqual(await listedIds(server), [before.id]);
    await succeeded(ana.get('/me'));

    limitFileSize(server, 'unlimited');
    const after = await postOrder(ana, {
      photos: [(await uploadPhoto(ana)).url],
    });
    assert.deepEqual(await listedIds(server), [after.id, before.id]);
  },
);

const needsOwnPostgres = {
  skip:
    !(POSTGRES_URL && POSTGRES_BIN) &&
    'runs with the PostgreSQL suite, where initdb is installed',
};

test(
  'a lost database gives 503, and the server and its sockets recover by themselves',
  needsOwnPostgres,
  async t => {
    const postgres = await startPostgres();
    const site = await createSite(null, { postgresUrl: postgres.url });
    t.after(() => site.remove().finally(postgres.remove));
    const server = await site.serve();
    const [ana, luis] = await Promise.all(['ana', 'luis'].map(server.signUp));
    const before = await postOrder(ana);
    const events = await listenAs(server.address, ana);

    postgres.stop();
    try {
      for (const url of [
        '/health',
        '/orders',
        `/orders/${before.id}`,
        '/crops',
        '/feed',
      ])
        await assertUnavailable(server.guest.get(url));
      // Never a 401, which would sign the user out.
      await assertUnavailable(ana.post('/orders', CACAO_ORDER));
      // Long enough for the listener's first attempts to reconnect to fail.
      await sleep(2500);
    } finally {
      postgres.start();
    }

    const after = await postOrder(ana);
    assert.deepEqual(await listedIds(server), [after.id, before.id]);
    const comment = { targetType: 'order', targetId: after.id, text: 'Hola' };
    const next = events.next();
    let event;
    while (!event) {
      await succeeded(luis.post('/comments', comment));
      event = await Promise.race([next, sleep(300)]);
    }
    assert.match(JSON.stringify(event), /"comment"/);
  },
);
