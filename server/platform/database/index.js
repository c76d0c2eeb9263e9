import { migrate } from './migrate.js';

const engineOf = ({ databaseUrl }) =>
  databaseUrl ? import('./postgres.js') : import('./sqlite.js');

/** Whether a Feria process has the configured database open. Ask before opening it. */
export const isDatabaseInUse = async config =>
  (await engineOf(config)).isInUse(config);

/**
 * Opens and migrates the configured database. Both engines give the same handle:
 *
 * - `all(query)`, `get(query)`: rows, or the first row. `run(query)`: the number of rows changed.
 * - `transaction(async tx => …)`: `tx` has those three, and is where a write may use RETURNING. It adds
 *   `lock(name)`, held until the end, and `signal(channel, payload)`, sent to every process on commit.
 *   The function may run again after a deadlock, so it must touch nothing but `tx`.
 * - `snapshot(async reader => …)`: reads that all see one instant, and hold up no writer. `reader` adds
 *   `batches(query, size)`, which goes through any number of rows in bounded memory.
 * - `listen(channel, payload => …)` and `close()`.
 */
export const openDatabase = async (config, { log }) => {
  const db = (await engineOf(config)).open(config, { log });
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
};
