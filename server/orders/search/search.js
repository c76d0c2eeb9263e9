import { wholeKm } from '@feria/domain/positions';
import { readCursor, toPage } from '../../platform/paging.js';
import { presentCard } from '../cards.js';
import { createScan } from './scan.js';
import { SORTS } from './sorts.js';

export const searchOrders = async ({ index, loadCards }, viewer, query) => {
  const { find, cursor } = SORTS[query.sort];
  const after = readCursor(query.cursor, cursor.length);
  const { segments, sites, now } = await index.current();
  const hits = find(segments, createScan(sites, query), {
    after,
    count: query.limit + 1,
  });
  const page = toPage(
    hits,
    query.limit,
    hit => hit,
    hit => cursor.map(key => hit[key]),
  );

  const rowById = await loadCards(page.items.map(hit => hit.id));
  const items = page.items
    // An order can close between the two reads.
    .filter(({ id }) => rowById.has(id))
    .map(({ id, metres }) =>
      presentCard(rowById.get(id), {
        viewer,
        now,
        distanceKm: metres && wholeKm(metres),
      }),
    );
  return { items, next: page.next };
};
