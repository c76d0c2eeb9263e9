import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { createWriteQueue } from './groupCommit.js';
import { bindable, rowReader } from './rows.js';
import { createSignalTable } from './signalTable.js';

const connect = file => {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  // A reopened WAL file does not sync its commits unless told to.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Deleted personal data must not linger in free pages.
  connection.pragma('secure_delete = ON');
  return connection;
};

const queriesOn = connection => {
  const prepared = new LRUCache({
    max: 500,
    memoMethod: text => {
      const statement = connection.prepare(text);
      if (!statement.reader) return { statement };
      const read = rowReader(statement.columns().map(column => column.name));
      return { statement: statement.raw(), read };
    },
  });
  const all = async query => {
    const { statement, read } = prepared.memo(query.sql);
    return statement.all(bindable(query.values)).map(read);
  };
  return {
    all,
    *batches(query, size) {
      const { statement, read } = prepared.memo(query.sql);
      let batch = [];
      for (const values of statement.iterate(bindable(query.values))) {
        if (batch.push(read(values)) < size) continue;
        yield batch;
        batch = [];
      }
      if (batch.length > 0) yield batch;
    },
    get: async query => (await all(query))[0],
    run: async query =>
      prepared.memo(query.sql).statement.run(bindable(query.values)).changes,
  };
};

const readSnapshot = async (file, work) => {
  const connection = connect(file);
  try {
    connection.exec('BEGIN');
    return await work(queriesOn(connection));
  } finally {
    connection.close();
  }
};

/** Every open connection to a WAL file holds a shared lock, so an exclusive one is granted only when there is none. */
export const isInUse = ({ databaseFile }) => {
  if (!existsSync(databaseFile)) return false;
  const connection = new Database(databaseFile, { timeout: 0 });
  try {
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE');
    return false;
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') return true;
    throw error;
  } finally {
    connection.close();
  }
};

/** Readers have their own connection, so they never see or wait for an open transaction. */
export const open = ({ databaseFile: file }, { log }) => {
  mkdirSync(path.dirname(file), { recursive: true });
  const writer = connect(file);
  const reader = connect(file);
  reader.pragma('query_only = ON');

  const { all, get } = queriesOn(reader);
  const writes = queriesOn(writer);
  const signals = createSignalTable({ all, get, log });
  const queue = createWriteQueue(writer, { onCommit: signals.deliverNew });
  const tx = {
    ...writes,
    exec: async script => writer.exec(script),
    // There is only ever one writer, so a transaction already holds every lock.
    lock: async () => {},
    signal: (channel, payload) => signals.send(writes, channel, payload),
  };
  const transaction = work => queue.add(() => work(tx));

  return {
    engine: 'sqlite',
    all,
    get,
    run: query => transaction(() => writes.run(query)),
    transaction,
    snapshot: work => readSnapshot(file, work),
    listen: signals.listen,
    close: async () => {
      await queue.drained();
      signals.stop();
      reader.close();
      writer.close();
    },
  };
};
