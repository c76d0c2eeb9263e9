import assert from 'node:assert/strict';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sweepPhotos } from '../media/sweep.js';
import { withContext } from '../platform/context.js';
import { sql } from '../platform/sql.js';
import { succeeded } from '../testing/deals.js';
import { readEveryRow } from '../testing/everyRow.js';
import { postOrder } from '../testing/orders.js';
import { uploadPhoto } from '../testing/photos.js';
import { runFeria } from '../testing/processes.js';
import { startTestServer } from '../testing/testServer.js';
import { makeBackup } from './backup.js';
import { configOfFolder, verifyBackup } from './backupFolder.js';
import { copyDatabase } from './copyDatabase.js';

const start = async t => {
  const server = await startTestServer(t);
  const dir = path.join(server.storage.dir, 'backup');
  const folder = configOfFolder(dir, server.config);
  return {
    server,
    dir,
    folder,
    backUp: () => runFeria(['backup', dir], server.storage.env),
    savedRows: () => withContext(({ db }) => readEveryRow(db), folder),
  };
};

const postWithPhoto = async user =>
  postOrder(user, { photos: [(await uploadPhoto(user)).url] });

/** The server's context, with `interfere` run once in the middle of a backup: after its first table is read. */
const interrupted = ({ context, db }, interfere) => {
  let interference;
  const snapshot = work =>
    db.snapshot(reader =>
      work({
        ...reader,
        get: query =>
          (interference ??= interfere()).then(() => reader.get(query)),
      }),
    );
  return { ...context, db: { ...db, snapshot } };
};

test('a backup holds the rows of one instant, and holds up no writer', async t => {
  const { server, dir, savedRows } = await start(t);
  const ana = await server.signUp('ana');
  await postOrder(ana);
  const rows = await readEveryRow(server.db);
  await makeBackup(
    interrupted(server, async () => postOrder(await server.signUp('luis'))),
    dir,
  );
  assert.deepEqual(await savedRows(), rows);
  assert.equal((await stat(dir)).mode.toString(8).slice(-3), '700');
});

test('a photo that is removed during a backup leaves no order without its photo', async t => {
  const { server, dir, folder, savedRows } = await start(t);
  const ana = await server.signUp('ana');
  const [kept, removed] = [await postWithPhoto(ana), await postWithPhoto(ana)];
  const remove = () =>
    succeeded(ana.delete(`/orders/${removed.id}`)).then(() =>
      sweepPhotos(server),
    );
  await makeBackup(interrupted(server, remove), dir);

  const { photos } = await verifyBackup(folder);
  assert.deepEqual(
    photos.map(name => `/media/${name}.jpg`),
    kept.photos,
  );
  assert.deepEqual(await savedRows(), await readEveryRow(server.db));
});

test('a table that a later migration adds is copied with no change here', async t => {
  const { server, folder } = await start(t);
  const { id } = await server.signUp('ana');
  const migrate = db =>
    db.transaction(tx =>
      tx.exec(
        'CREATE TABLE a_farms (owner_id BIGINT REFERENCES users, area_m2 DOUBLE PRECISION, is_organic INTEGER)',
      ),
    );
  await migrate(server.db);
  for (let n = 1; n <= 401; n++)
    await server.db.run(
      sql`INSERT INTO a_farms VALUES (${id}, ${n / 3}, ${n % 2})`,
    );
  await withContext(async ({ db }) => {
    await migrate(db);
    assert.equal((await copyDatabase(server.db, db)).a_farms, 401);
    assert.deepEqual(await readEveryRow(db), await readEveryRow(server.db));
  }, folder);
});

test('a backup refuses an empty database, and a folder that holds anything', async t => {
  const { server, dir, backUp } = await start(t);
  assert.match((await backUp()).stderr, /^feria: There is no data at .*\n$/);
  await server.signUp('ana');
  assert.equal((await backUp()).code, 0);
  assert.deepEqual(await readdir(dir), ['feria.sqlite', 'manifest.json']);
  const again = await backUp();
  assert.equal(again.code, 1);
  assert.match(again.stderr, /is not empty/);
});

test('with photos missing from the media folder, the rest is saved and the command fails', async t => {
  const { server, folder, backUp } = await start(t);
  await postWithPhoto(await server.signUp('ana'));
  await rm(server.config.mediaDir, { recursive: true });
  const { code, stderr } = await backUp();
  assert.equal(code, 1);
  assert.match(stderr, /1 orders.*But 1 photos in use.*Check MEDIA_DIR/);
  assert.deepEqual((await verifyBackup(folder)).photos, []);
});
