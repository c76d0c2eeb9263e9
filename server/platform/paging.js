import { invalid } from './errors.js';

// A cursor is one or more whole numbers joined by dots: the sort key of the last row sent.
const CURSOR = /^\d{1,15}(\.\d{1,15})*$/;

/** The cursor's `length` numbers, or an empty array on the first page. */
export const readCursor = (cursor, length = 1) => {
  if (!cursor) return [];
  const parts = cursor.split('.');
  if (!CURSOR.test(cursor) || parts.length !== length)
    throw invalid({ cursor: 'invalid' });
  return parts.map(Number);
};

/** Makes `{ items, next }` from rows fetched with `limit + 1`; the extra row only shows that there is more. */
export const toPage = (rows, limit, present, keyOf = row => [row.id]) => ({
  items: rows.slice(0, limit).map(row => present(row)),
  next: rows.length > limit ? keyOf(rows[limit - 1]).join('.') : null,
});
