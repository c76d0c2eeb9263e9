import { EventEmitter } from 'node:events';
import { sql } from '../sql.js';

const POLL_MS = 250;

/**
 * SQLite's stand-in for LISTEN and NOTIFY: a table that every process on the file reads. With one writer at a time,
 * ids appear in order, so a reader that remembers the last one misses nothing.
 */
export const createSignalTable = ({ all, get, log }) => {
  const listeners = new EventEmitter();
  let lastId = null;
  let poll = null;
  let reading = Promise.resolve();

  const readNew = async () => {
    if (!poll) return;
    for (const row of await all(
      sql`SELECT id, channel, payload FROM signals WHERE id > ${lastId} ORDER BY id`,
    )) {
      lastId = row.id;
      listeners.emit(row.channel, JSON.parse(row.payload));
    }
  };

  const deliverNew = () => {
    reading = reading
      .then(readNew)
      .catch(err => log.error({ err }, 'could not deliver signals'));
  };

  return {
    deliverNew,
    send: (tx, channel, payload) =>
      tx.run(
        sql`INSERT INTO signals (channel, payload) VALUES (${channel}, ${JSON.stringify(payload)})`,
      ),
    listen: async (channel, listener) => {
      listeners.on(channel, listener);
      lastId ??= (
        await get(sql`SELECT coalesce(max(id), 0) AS id FROM signals`)
      ).id;
      poll ??= setInterval(deliverNew, POLL_MS).unref();
    },
    stop: () => {
      clearInterval(poll);
      poll = null;
    },
  };
};

/** Returns a job that removes the signals which its previous run saw, and every process has since read. */
export const signalSweeper = () => {
  const seen = new WeakMap();
  return async function sweepSignals({ db }) {
    if (seen.has(db))
      await db.run(sql`DELETE FROM signals WHERE id <= ${seen.get(db)}`);
    const { id } = await db.get(sql`SELECT max(id) AS id FROM signals`);
    if (id) seen.set(db, id);
    else seen.delete(db);
  };
};
