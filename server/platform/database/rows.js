// Both engines give the same rows: camelCase keys, ids as strings, `is_…` columns as booleans.
import { compileFunction } from 'node:vm';

const toKey = column => column.replace(/_([a-z])/g, (_, c) => c.toUpperCase());

const toId = value => (value === null ? null : String(value));
const toBoolean = value => (value === null ? null : Boolean(value));

const valueAt = (column, index) => {
  const value = `values[${index}]`;
  if (column === 'id' || column.endsWith('_id')) return `toId(${value})`;
  return column.startsWith('is_') ? `toBoolean(${value})` : value;
};

/**
 * Returns the function that turns one array of column values into a row. It is compiled once for each statement, as
 * Fastify compiles a schema, since an object literal is several times faster than adding keys in a loop.
 */
export const rowReader = columns => {
  const fields = columns.map(
    (column, index) =>
      `${JSON.stringify(toKey(column))}: ${valueAt(column, index)}`,
  );
  return compileFunction(`return values => ({ ${fields} });`, [
    'toId',
    'toBoolean',
  ])(toId, toBoolean);
};

export const bindable = values =>
  values.map(value =>
    typeof value === 'boolean' ? Number(value) : (value ?? null),
  );
