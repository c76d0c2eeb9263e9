import { migrate } from './migrate.js';

const connect = async ({ databaseUrl, databaseFile }, options) =>
  databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, options)
    : (await import('./sqlite.js')).openSqlite(databaseFile, options);

/**
 * Opens and migrates the configured database. Both engines give the same handle:
 *
 * - `all(query)`, `get(query)`: rows, or the first row. `run(query)`: the number of rows changed.
 * - `transaction(async tx => …)`: `tx` has those three, and is where a write may use RETURNING. It adds
 *   `lock(name)`, held until the end, and `signal(channel, payload)`, sent to every process on commit.
 *   The function may run again after a deadlock, so it must touch nothing but `tx`.
 * - `listen(channel, payload => …)` and `close()`.
 */
export const openDatabase = async (config, { log }) => {
  const db = await connect(config, { log });
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
};
