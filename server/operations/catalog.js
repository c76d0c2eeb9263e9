import { raw, sql } from '../platform/sql.js';

// What each engine knows of its own tables, so that a new migration needs no change here.
const ENGINES = {
  sqlite: {
    references: sql`
      SELECT t.name, k."table" AS parent FROM sqlite_schema t LEFT JOIN pragma_foreign_key_list(t.name) k
      WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*'`,
    lastIds: sql`SELECT name, seq AS last FROM sqlite_sequence`,
    setLastId: (table, last) => [
      sql`DELETE FROM sqlite_sequence WHERE name = ${table}`,
      sql`INSERT INTO sqlite_sequence (name, seq) VALUES (${table}, CAST(${last} AS INTEGER))`,
    ],
  },
  postgres: {
    references: sql`
      SELECT t.relname AS name, p.relname AS parent FROM pg_class t
      LEFT JOIN pg_constraint k ON k.conrelid = t.oid LEFT JOIN pg_class p ON p.oid = k.confrelid
      WHERE t.relkind = 'r' AND t.relnamespace = current_schema()::regnamespace`,
    lastIds: sql`
      SELECT table_name AS name, pg_sequence_last_value(pg_get_serial_sequence(table_name, column_name)) AS last
      FROM information_schema.columns WHERE table_schema = current_schema() AND is_identity = 'YES'`,
    // Unlike setval, this is undone with its transaction.
    setLastId: (table, last) => [
      raw(`ALTER TABLE "${table}" ALTER id RESTART WITH ${last + 1}`),
    ],
  },
};

export const quoted = table => raw(`"${table}"`);

/** The tables that hold data, each after those that it refers to. */
export const listTables = async (engine, reader) => {
  const references = await reader.all(ENGINES[engine].references);
  const [seen, tables] = [new Set(['migrations']), []];
  const add = table => {
    if (seen.has(table)) return;
    seen.add(table);
    for (const { name, parent } of references)
      if (name === table && parent) add(parent);
    tables.push(table);
  };
  references.forEach(({ name }) => add(name));
  return tables;
};

export const countRows = async (reader, table) =>
  (await reader.get(sql`SELECT count(*) AS count FROM ${quoted(table)}`)).count;

export const holdsData = async db => {
  for (const table of await listTables(db.engine, db))
    if (await db.get(sql`SELECT 1 AS one FROM ${quoted(table)} LIMIT 1`))
      return true;
  return false;
};

export const emptyTables = async (tx, tables) => {
  for (const table of tables.toReversed())
    await tx.run(sql`DELETE FROM ${quoted(table)}`);
};

/** The last id that each table gave out, which is past its highest row when the newest were deleted. */
export const readLastIds = (engine, reader) =>
  reader.all(ENGINES[engine].lastIds);

export const setLastIds = async (engine, tx, lastIds) => {
  for (const { name, last } of lastIds)
    for (const query of ENGINES[engine].setLastId(name, last ?? 0))
      await tx.run(query);
};
