import { CANTONS } from '@feria/domain/places';
import { createScan } from './scan.js';

const PINS = 100;
// Counting takes as long as there are orders, so a segment keeps its counts for wide filters until it next changes.
const WORTH_KEEPING = 200;
const MOST_KEPT = 32;

// Each canton's place in CANTONS, by its four-digit code.
const PLACE = new Uint16Array(10_000);
CANTONS.forEach(({ code }, place) => (PLACE[Number(code)] = place));

const tally = ({ canton, site }, slots) => {
  const counts = new Uint16Array(CANTONS.length);
  const newest = new Uint16Array(CANTONS.length);
  const pinned = [];
  for (let i = 0; i < slots.length; i++) {
    const place = PLACE[canton[slots[i]]];
    if (counts[place]++ === 0) newest[place] = slots[i];
    if (pinned.length < PINS && site[slots[i]].isPin) pinned.push(slots[i]);
  }
  return { counts, newest, pinned, total: slots.length };
};

const tallyOnce = (segment, key, slotsIn) => {
  const { tallies } = segment;
  if (tallies.has(key)) return tallies.get(key);
  const counted = tally(segment, slotsIn(segment));
  if (tallies.size === MOST_KEPT) tallies.clear();
  if (counted.total >= WORTH_KEEPING) tallies.set(key, counted);
  return counted;
};

/** How many orders pass the filters in each canton, and the newest of them that have a pin. */
export const mapOrders = async (index, query) => {
  const { segments, sites } = await index.current();
  const { slotsIn } = createScan(sites, query);
  // A position filters only together with a radius.
  const key = JSON.stringify(
    query.radiusKm ? query : { ...query, lat: 0, lng: 0 },
  );
  const cantons = CANTONS.map(({ code }) => ({
    canton: code,
    count: 0,
    newestId: 0,
  }));
  const pins = [];
  let total = 0;

  for (const segment of segments) {
    const { firstId, site } = segment;
    const {
      counts,
      newest,
      pinned,
      total: inSegment,
    } = tallyOnce(segment, key, slotsIn);
    total += inSegment;
    cantons.forEach((canton, place) => {
      if (canton.count === 0) canton.newestId = firstId + newest[place];
      canton.count += counts[place];
    });
    for (const slot of pinned.slice(0, PINS - pins.length))
      pins.push({
        id: firstId + slot,
        lat: site[slot].lat,
        lng: site[slot].lng,
      });
  }
  return { total, cantons: cantons.filter(canton => canton.count > 0), pins };
};
