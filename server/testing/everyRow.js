import { listTables, quoted } from '../operations/catalog.js';
import { sql } from '../platform/sql.js';

/** Every table's rows, in a form that compares equal across the two engines. */
export const readEveryRow = async db => {
  const tables = {};
  for (const table of await listTables(db.engine, db)) {
    const rows = await db.all(sql`SELECT * FROM ${quoted(table)}`);
    tables[table] = rows.map(row => JSON.stringify(row)).sort();
  }
  return tables;
};
