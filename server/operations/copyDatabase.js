import { insertion, sql } from '../platform/sql.js';
import {
  countRows,
  emptyTables,
  listTables,
  quoted,
  readLastIds,
  setLastIds,
} from './catalog.js';

// A batch's values must stay under SQLite's limit of 32,766 in one statement.
const BATCH_ROWS = 200;

const copyTable = async (reader, tx, table) => {
  const query = sql`SELECT * FROM ${quoted(table)} ORDER BY 1`;
  for await (const rows of reader.batches(query, BATCH_ROWS))
    await tx.run(sql`INSERT INTO ${quoted(table)} ${insertion(rows)}`);
  const expected = await countRows(reader, table);
  const copied = await countRows(tx, table);
  if (copied !== expected)
    throw new Error(`Copied ${copied} of the ${expected} rows of ${table}.`);
  return copied;
};

/**
 * Makes the database `to` hold exactly what `from` holds at one instant, or fails and leaves it as it was. Either may
 * be of either engine. Returns each table's number of rows.
 */
export const copyDatabase = (from, to) =>
  from.snapshot(reader =>
    to.transaction(async tx => {
      // A PostgreSQL database may also hold tables that are not Feria's.
      const known = await listTables(from.engine, reader);
      const tables = (await listTables(to.engine, tx)).filter(table =>
        known.includes(table),
      );
      await emptyTables(tx, tables);
      const counts = {};
      for (const table of tables)
        counts[table] = await copyTable(reader, tx, table);
      // Reports and notifications name deleted items by id, so no id may be given out again.
      const lastIds = await readLastIds(from.engine, reader);
      await setLastIds(
        to.engine,
        tx,
        lastIds.filter(({ name }) => tables.includes(name)),
      );
      return counts;
    }),
  );
