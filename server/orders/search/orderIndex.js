// No database index serves every mix of filters, words and distance: two common words that seldom meet make either
// engine read all of one of them. So each process keeps the listings in memory as sets of bits, which intersect 32
// orders at a time. It only chooses ids, and the orders themselves are read from the database for every page.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { listListingsAfter } from './listings.js';
import { createSegment } from './segment.js';
import { SLOTS } from './slotSets.js';
import { createGrid } from './sphere.js';

const ROWS_AT_ONCE = 1000;

export const createOrderIndex = ({ db, clock }) => {
  const grid = createGrid();
  let segments = [];
  let lastSeenId = 0;

  const segmentFor = orderId => {
    const firstId = orderId - (orderId % SLOTS);
    const known = segments.find(segment => segment.firstId === firstId);
    if (known) return known;
    const segment = createSegment(firstId, grid);
    segments = [...segments, segment].sort((a, b) => b.firstId - a.firstId);
    return segment;
  };

  const readChanges = async () => {
    for (;;) {
      const rows = await listListingsAfter(db, {
        id: lastSeenId,
        count: ROWS_AT_ONCE,
      });
      for (const row of rows) segmentFor(Number(row.orderId)).apply(row);
      lastSeenId = rows.at(-1)?.id ?? lastSeenId;
      if (rows.length < ROWS_AT_ONCE) break;
      await nextTurn();
    }
    const now = clock.now();
    segments = segments.filter(segment => segment.lastExpiry > now);
    return { segments, grid };
  };

  let reading = Promise.resolve();
  let next = null;
  const startNext = () => {
    next = null;
    reading = readChanges();
    return reading;
  };

  return {
    /**
     * The `segments`, newest first, and the `grid`, with everything that any process had committed before this call.
     * A read already under way may have missed that, so callers share the one that follows it.
     */
    current: () => (next ??= reading.then(startNext, startNext)),
  };
};
