import { CANTONS } from '@feria/domain/places';
import { wholeKm } from '@feria/domain/positions';
import { invalid } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { listCardsById } from '../cardQueries.js';
import { presentCard } from '../cards.js';
import { createRuler, createScan } from './scan.js';
import { SORTS } from './sorts.js';

const MAP_PINS = 100;

const rulerFor = ({ lat, lng, radiusKm, sort }) => {
  if (lat !== undefined && lng !== undefined) return createRuler({ lat, lng });
  if (lat !== undefined) throw invalid({ lng: 'required' });
  if (lng !== undefined || radiusKm || sort === 'nearest')
    throw invalid({ lat: 'required' });
  return null;
};

const startSearch = async ({ index, clock }, query) => {
  const ruler = rulerFor(query);
  const { segments, grid } = await index.current();
  const now = clock.now();
  return {
    segments,
    ruler,
    now,
    slotsIn: createScan(grid, { ...query, ruler, now }),
  };
};

export const searchOrders = async (context, viewer, query) => {
  const { find, cursor } = SORTS[query.sort];
  const after = readCursor(query.cursor, cursor.length);
  const { segments, now, ...scan } = await startSearch(context, query);
  const hits = find(segments, { ...scan, after, count: query.limit + 1 });
  const page = toPage(
    hits,
    query.limit,
    hit => hit,
    hit => cursor.map(key => hit[key]),
  );

  const rows = await listCardsById(
    context.db,
    page.items.map(hit => hit.id),
    now,
  );
  const rowById = new Map(rows.map(row => [Number(row.id), row]));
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

/** How many orders pass the filters in each canton, and the newest of them that have a pin. */
export const mapOrders = async (context, query) => {
  const { segments, slotsIn } = await startSearch(context, query);
  // By canton code, which has four digits.
  const [counts, newestIds] = [new Uint32Array(10_000), new Map()];
  const pins = [];
  for (const segment of segments) {
    const { firstId, canton, isPinned, lat, lng } = segment;
    const slots = slotsIn(segment);
    for (let i = 0; i < slots.length; i++) {
      const slot = slots[i];
      if (counts[canton[slot]]++ === 0)
        newestIds.set(canton[slot], firstId + slot);
      if (pins.length < MAP_PINS && isPinned[slot])
        pins.push({ id: firstId + slot, lat: lat[slot], lng: lng[slot] });
    }
  }
  const cantons = CANTONS.filter(({ code }) => newestIds.has(Number(code))).map(
    ({ code }) => ({
      canton: code,
      count: counts[Number(code)],
      newestId: newestIds.get(Number(code)),
    }),
  );
  return {
    total: cantons.reduce((sum, { count }) => sum + count, 0),
    cantons,
    pins,
  };
};
