import { readCursor } from '../platform/paging.js';

const NEWEST = Number.MAX_SAFE_INTEGER;
const ENDED = 0;

const comesBefore = (a, b) =>
  Boolean(a.source.isPinned) === Boolean(b.source.isPinned)
    ? a.rows[0].createdAt > b.rows[0].createdAt
    : a.source.isPinned;

/**
 * One page from several sources, newest first, with all of a pinned source before the rest. A source has
 * `load({ fromId, count })`, which gives rows by descending id, and `present(row)`.
 *
 * The cursor holds each source's first unsent id, so that what is posted or removed meanwhile shifts nothing.
 */
export const mergedPage = async (sources, { cursor, limit }) => {
  const fromIds = readCursor(cursor, sources.length);
  const queues = await Promise.all(
    sources.map(async (source, index) => {
      const fromId = fromIds[index] ?? NEWEST;
      const rows =
        fromId === ENDED ? [] : await source.load({ fromId, count: limit + 1 });
      return { source, rows };
    }),
  );
  const waiting = () => queues.filter(queue => queue.rows.length > 0);

  const items = [];
  while (items.length < limit && waiting().length > 0) {
    const first = waiting().reduce((a, b) => (comesBefore(b, a) ? b : a));
    items.push(first.source.present(first.rows.shift()));
  }
  const unsent = queues.map(queue => queue.rows[0]?.id ?? ENDED);
  return { items, next: waiting().length > 0 ? unsent.join('.') : null };
};
