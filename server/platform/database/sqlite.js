import { mkdirSync } from 'node:fs';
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
    get: async query => (await all(query))[0],
    run: async query =>
      prepared.memo(query.sql).statement.run(bindable(query.values)).changes,
  };
};

/** Readers have their own connection, so they never see or wait for an open transaction. */
export const openSqlite = (file, { log }) => {
  mkdirSync(path.dirname(file), { recursive: true });
  const writer = connect(file);
  const reader = connect(file);
  reader.pragma('query_only = ON');
  reader.pragma('cache_size = -48000');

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
    listen: signals.listen,
    close: async () => {
      await queue.drained();
      signals.stop();
      reader.close();
      writer.close();
    },
  };
};
