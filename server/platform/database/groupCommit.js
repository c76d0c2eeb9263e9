import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';

const BATCH_MS = 10;
const LOCK_WAIT_MS = 30_000;
const LOCK_RETRY_MS = 3;

/**
 * Runs transactions on one SQLite connection, one after another. Those that arrive together share a commit, and so
 * one disk sync; each has its own savepoint, and none is answered before the commit.
 */
export const createWriteQueue = (connection, { onCommit }) => {
  // SQLite's own wait for another process's lock would stop the event loop.
  connection.pragma('busy_timeout = 0');
  const waiting = [];
  let draining = null;

  const begin = async () => {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        return connection.exec('BEGIN IMMEDIATE');
      } catch (error) {
        if (
          !error.code?.startsWith('SQLITE_BUSY') ||
          performance.now() > deadline
        )
          throw error;
        await sleep(LOCK_RETRY_MS);
      }
    }
  };

  const attempt = async job => {
    connection.exec('SAVEPOINT job');
    try {
      const result = await job.work();
      connection.exec('RELEASE job');
      return () => job.resolve(result);
    } catch (error) {
      // A full disk ends the whole transaction, and with it the batch.
      if (!connection.inTransaction) throw error;
      connection.exec('ROLLBACK TO job; RELEASE job');
      return () => job.reject(error);
    }
  };

  const commitBatch = async () => {
    const batch = [waiting.shift()];
    try {
      await begin();
      const deadline = performance.now() + BATCH_MS;
      const answers = [await attempt(batch[0])];
      while (waiting.length > 0 && performance.now() < deadline) {
        batch.push(waiting.shift());
        answers.push(await attempt(batch.at(-1)));
      }
      connection.exec('COMMIT');
      answers.forEach(answer => answer());
      onCommit();
    } catch (error) {
      if (connection.inTransaction) connection.exec('ROLLBACK');
      batch.forEach(job => job.reject(error));
    }
  };

  const drain = async () => {
    while (waiting.length > 0) {
      await nextTurn();
      await commitBatch();
    }
    draining = null;
  };

  return {
    add: work =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    drained: async () => draining,
  };
};
