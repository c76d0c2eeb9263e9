// No database index serves every mix of filters, words and distance: two common words that seldom meet make either
// engine read all of one of them. So each process keeps the listings in memory as sets of bits, which intersect 32
// orders at a time. It only chooses ids, and the orders themselves are read from the database for every page.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { listListingsAfter } from './listings.js';
import {
  addListing,
  createSegment,
  dropExpired,
  isEmpty,
  removeListing,
} from './segment.js';
import { createSites } from './sites.js';
import { SLOTS } from './slotSets.js';

const ROWS_AT_ONCE = 1000;

export const createOrderIndex = ({ db, clock }) => {
  const sites = createSites();
  let segments = [];
  let lastSeenId = 0;

  const segmentFor = orderId => {
    const firstId = orderId - (orderId % SLOTS);
    const known = segments.find(segment => segment.firstId === firstId);
    if (known) return known;
    const segment = createSegment(firstId);
    segments = [...segments, segment].sort((a, b) => b.firstId - a.firstId);
    return segment;
  };

  const apply = listing => {
    const segment = segmentFor(Number(listing.orderId));
    if (listing.terms === null) removeListing(segment, listing);
    else addListing(segment, listing, sites.siteOf(listing));
  };

  const readChanges = async () => {
    for (;;) {
      const rows = await listListingsAfter(db, {
        id: lastSeenId,
        count: ROWS_AT_ONCE,
      });
      rows.forEach(apply);
      lastSeenId = rows.at(-1)?.id ?? lastSeenId;
      if (rows.length < ROWS_AT_ONCE) break;
      await nextTurn();
    }
    const now = clock.now();
    for (const segment of segments) dropExpired(segment, now);
    segments = segments.filter(segment => !isEmpty(segment));
    return { segments, sites, now };
  };

  let reading = Promise.resolve();
  let next = null;
  const startNext = async () => {
    // Requests that arrived together then share one read.
    await nextTurn();
    next = null;
    reading = readChanges();
    return reading;
  };

  return {
    /**
     * The `segments`, newest first, and the `sites`, with everything that any process had committed before this call.
     * A read already under way may have missed that, so callers share the one that follows it.
     */
    current: () => (next ??= reading.then(startNext, startNext)),
  };
};
