import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { appendFile, cp, rm, truncate } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { photoName } from '@feria/domain/photos';
import { filesOf } from '../media/files.js';
import { withContext } from '../platform/context.js';
import { succeeded } from '../testing/deals.js';
import { readEveryRow } from '../testing/everyRow.js';
import { postOrder } from '../testing/orders.js';
import { uploadPhoto } from '../testing/photos.js';
import { runFeria } from '../testing/processes.js';
import { setScene } from '../testing/scene.js';
import { createSite } from '../testing/site.js';
import { POSTGRES_URL } from '../testing/storage.js';
import { runningClock, startTestServer } from '../testing/testServer.js';
import { configOfFolder, sealBackup, verifyBackup } from './backupFolder.js';

const source = await startTestServer(null, {
  starterPrices: true,
  clock: runningClock(),
});
after(source.close);
const scene = await setScene(source);
const deleted = await postOrder(scene.owner);
await succeeded(scene.owner.delete(`/orders/${deleted.id}`));

const backup = path.join(source.storage.dir, 'backup');
const saving = await runFeria(['backup', backup], source.storage.env);
assert.match(
  saving.stdout,
  /^Saved \d+ rows \(5 users, 4 orders\) and 1 photos/,
);
const rows = await readEveryRow(source.db);

const restore = (site, ...args) => runFeria(['restore', ...args], site.env);
const rowsOf = site => site.inspect(({ db }) => readEveryRow(db));
const ON_SQLITE = { postgresUrl: null };

const assertRefused = ({ code, stderr }, reason) => {
  assert.equal(code, 1);
  assert.match(stderr, /^feria: .*\n$/);
  assert.match(stderr, reason);
};

const assertCarriesOn = async site => {
  assert.deepEqual(await rowsOf(site), rows);
  const server = await site.serve();
  for (const url of [
    ...Object.values(scene.photo),
    '/orders?q=cacao',
    '/crops',
  ])
    assert.deepEqual(
      await succeeded(server.guest.get(url)),
      await succeeded(scene.guest.get(url)),
    );
  const next = await postOrder(server.withToken(scene.owner.token));
  assert.equal(
    Number(next.id),
    Number(deleted.id) + 1,
    'no id is given out twice',
  );
  await server.signUp('nueva');
};

const copyOfBackup = async site => {
  const dir = path.join(site.dir, 'copy');
  await rm(dir, { recursive: true, force: true });
  await cp(backup, dir, { recursive: true });
  return configOfFolder(dir, source.config);
};

test("a running server's backup brings back every row, photo and token", async t => {
  const site = await createSite(t);
  assert.match((await restore(site, backup)).stdout, /^Restored \d+ rows/);
  await assertCarriesOn(site);
});

test('a restore replaces data only when told to, and never under a running server', async t => {
  const site = await createSite(t);
  const server = await site.serve();
  const { url } = await uploadPhoto(await server.signUp('otra'));
  assertRefused(await restore(site, backup, '--overwrite'), /Stop Feria first/);
  await server.stop();

  const before = await rowsOf(site);
  assertRefused(await restore(site, backup), /add --overwrite/);
  assert.deepEqual(await rowsOf(site), before);
  const [file] = filesOf(site.config.mediaDir, photoName(url));
  assert.ok(existsSync(file));

  assert.equal((await restore(site, backup, '--overwrite')).code, 0);
  assert.deepEqual(await rowsOf(site), rows);
  assert.ok(!existsSync(file));
});

test('a damaged or unfinished backup is refused before anything changes', async t => {
  const site = await createSite(t);
  const photoIn = ({ mediaDir }) =>
    filesOf(mediaDir, photoName(scene.photo.url));
  const manifestIn = ({ dataDir }) => path.join(dataDir, 'manifest.json');
  const damages = [
    [folder => rm(manifestIn(folder)), /not a finished backup/],
    [folder => truncate(manifestIn(folder), 100), /not a finished backup/],
    [folder => truncate(folder.databaseFile, 8192), /feria.sqlite has changed/],
    [folder => appendFile(photoIn(folder)[0], 'x'), /\.jpg has changed/],
    [folder => rm(photoIn(folder)[1]), /-s\.jpg is missing/],
  ];
  for (const [damage, reason] of damages) {
    const folder = await copyOfBackup(site);
    await damage(folder);
    assertRefused(await restore(site, folder.dataDir, '--overwrite'), reason);
    assert.ok(!existsSync(site.config.dataDir));
  }
});

test("an older Feria's backup is migrated on the way in, and a newer one's is refused", async t => {
  const site = await createSite(t);
  const rewritten = async script => {
    const folder = await copyOfBackup(site);
    const manifest = await verifyBackup(folder);
    await withContext(
      ({ db }) => db.transaction(tx => tx.exec(script)),
      folder,
    );
    await sealBackup(folder, manifest);
    return folder;
  };
  const newer = await rewritten("INSERT INTO migrations VALUES ('999.sql')");
  assertRefused(await restore(site, newer.dataDir), /newer Feria/);

  const older = await rewritten(`
    DROP TABLE watches; DROP TABLE alerted_series; DELETE FROM migrations WHERE name = '010-watches.sql'`);
  assert.equal((await restore(site, older.dataDir)).code, 0);
  assert.deepEqual(await rowsOf(site), {
    ...rows,
    watches: [],
    alerted_series: [],
  });
  await verifyBackup(older);
});

const needsPostgres = {
  skip: !POSTGRES_URL && 'runs with the PostgreSQL suite',
};

test(
  'copy-to-postgres moves every row of a stopped server into an empty database',
  needsPostgres,
  async t => {
    const [small, large] = [
      await createSite(t, ON_SQLITE),
      await createSite(t),
    ];
    const copy = () =>
      runFeria(['copy-to-postgres', large.env.DATABASE_URL], small.env);
    assert.equal((await restore(small, backup)).code, 0);
    await small.inspect(async () =>
      assertRefused(await copy(), /Stop Feria first/),
    );

    assert.match((await copy()).stdout, /5 users, 4 orders.*tables match/);
    await cp(small.config.mediaDir, large.config.mediaDir, { recursive: true });
    await assertCarriesOn(large);
    assertRefused(await copy(), /already holds data/);
  },
);

test('copy-to-postgres refuses what is not a PostgreSQL URL', async () =>
  assertRefused(
    await runFeria(['copy-to-postgres', 'feria'], source.storage.env),
    /postgres:\/\//,
  ));
