import { createScan } from './scan.js';

const PINS = 50;
// Counting takes as long as there are orders, so a segment keeps its counts for wide filters until it next changes.
const WORTH_KEEPING = 40;
const MOST_KEPT = 100;

const addTo = (cantons, { canton, count, newestId }) => {
  const known = cantons.get(canton);
  if (known) known.count += count;
  else cantons.set(canton, { canton, count, newestId });
};

const tally = ({ firstId, canton, site }, slots) => {
  const cantons = new Map();
  const pinned = [];
  for (const slot of slots) {
    addTo(cantons, {
      canton: canton[slot],
      count: 1,
      newestId: firstId + slot,
    });
    if (pinned.length < PINS && site[slot].isPin) pinned.push(slot);
  }
  return { cantons: [...cantons.values()], pinned, total: slots.length };
};

const tallyOnce = (segment, key, slotsIn) => {
  const { tallies } = segment;
  if (tallies.has(key)) return tallies.get(key);
  const counted = tally(segment, slotsIn(segment));
  if (tallies.size === MOST_KEPT) tallies.clear();
  if (key && counted.total >= WORTH_KEEPING) tallies.set(key, counted);
  return counted;
};

/** How many orders pass the filters in each canton, and the newest of them that have a pin. */
export const mapOrders = async (index, query) => {
  const { segments, sites } = await index.current();
  const { slotsIn } = createScan(sites, query);
  // The viewer's position is never kept, so a search within a radius is counted afresh.
  const key = !query.radiusKm && JSON.stringify({ ...query, lat: 0, lng: 0 });
  const cantons = new Map();
  const pins = [];
  let total = 0;

  for (const segment of segments) {
    const { firstId, site } = segment;
    const counted = tallyOnce(segment, key, slotsIn);
    total += counted.total;
    for (const canton of counted.cantons) addTo(cantons, canton);
    for (const slot of counted.pinned.slice(0, PINS - pins.length))
      pins.push({
        id: firstId + slot,
        lat: site[slot].lat,
        lng: site[slot].lng,
      });
  }
  return { total, cantons: [...cantons.values()], pins };
};
