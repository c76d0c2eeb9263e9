import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStorage } from '../../testing/storage.js';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { spend } from '../limits.js';
import { insertion, sql } from '../sql.js';
import { isUniqueViolation } from './failures.js';

const open = async (t, processes = 1) => {
  const storage = await createStorage();
  const config = readConfig(storage.env);
  const contexts = await Promise.all(
    Array.from({ length: processes }, () => openContext({ config })),
  );
  t.after(async () => {
    await Promise.all(contexts.map(({ db }) => db.close()));
    await storage.remove();
  });
  return Object.assign(
    contexts.map(({ db }) => db),
    { config },
  );
};

const addUser = (tx, username) =>
  tx.run(
    sql`INSERT INTO users ${insertion({ username, email: username, passwordHash: '', displayName: '', isPress: true, createdAt: 1_800_000_000_000 })}`,
  );

const usernames = async db =>
  (await db.all(sql`SELECT username FROM users ORDER BY username`)).map(
    row => row.username,
  );

test('rows have camelCase keys, string ids, booleans and numeric instants', async t => {
  const [db] = await open(t);
  await addUser(db, 'ana');
  assert.deepEqual(
    await db.get(
      sql`SELECT id, is_press, created_at, phone FROM users WHERE id = ${'1'}`,
    ),
    {
      id: '1',
      isPress: true,
      createdAt: 1_800_000_000_000,
      phone: null,
    },
  );
});

test('a failed transaction is undone without harming those that arrived with it', async t => {
  const [db] = await open(t);
  const failing = async tx => {
    await addUser(tx, 'beto');
    await addUser(tx, 'beto');
  };
  const [, failure] = await Promise.allSettled([
    addUser(db, 'ana'),
    db.transaction(failing),
    addUser(db, 'cris'),
  ]);
  assert.ok(isUniqueViolation(failure.reason));
  assert.deepEqual(await usernames(db), ['ana', 'cris']);
});

test('readers do not see a transaction before it commits', async t => {
  const [db] = await open(t);
  await db.transaction(async tx => {
    await addUser(tx, 'ana');
    assert.deepEqual(await usernames(db), []);
  });
  assert.deepEqual(await usernames(db), ['ana']);
});

test('a signal reaches another process on commit, and never after a rollback', async t => {
  const [sender, receiver] = await open(t, 2);
  let deliver;
  const first = new Promise(resolve => (deliver = resolve));
  await receiver.listen('news', deliver);
  const undone = sender.transaction(async tx => {
    await tx.signal('news', { kept: false });
    throw new Error('undone');
  });
  await assert.rejects(undone, /undone/);
  await sender.transaction(tx => tx.signal('news', { kept: true }));
  const keepAlive = setTimeout(() => {}, 30_000);
  assert.deepEqual(await first, { kept: true });
  clearTimeout(keepAlive);
});

test('a limit is exact when two processes spend it at once, and starts again with its window', async t => {
  const dbs = await open(t, 2);
  const use = (db, now) =>
    db.transaction(tx =>
      spend(tx, { key: 'k', limit: 10, now, windowEnd: now + 100, code: 'x' }),
    );
  const results = await Promise.allSettled(
    Array.from({ length: 50 }, (_, i) => use(dbs[i % 2], 0)),
  );
  assert.equal(
    results.filter(({ status }) => status === 'fulfilled').length,
    10,
  );
  await assert.rejects(use(dbs[0], 99), { status: 429, retryAfterMs: 1 });
  await use(dbs[0], 100);
});

test('a database from a newer release is refused', async t => {
  const dbs = await open(t);
  await dbs[0].run(
    sql`INSERT INTO migrations (name) VALUES ('999-future.sql')`,
  );
  await assert.rejects(openContext({ config: dbs.config }), /newer Feria/);
});
