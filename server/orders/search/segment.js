import { cantonByCode } from '@feria/domain/places';
import {
  dropSlot,
  newBits,
  SLOTS,
  slotsMatching,
  withSlot,
} from './slotSets.js';

/** The index of the orders whose ids run from `firstId`, one to a slot: their terms, and a column for each figure. */
export const createSegment = firstId => ({
  firstId,
  listed: newBits(),
  sets: new Map(),
  expiresAt: new Float64Array(SLOTS),
  kg: new Float64Array(SLOTS),
  canton: Array(SLOTS).fill(null),
  area: new Uint16Array(SLOTS),
  site: Array(SLOTS).fill(null),
  // No listed order expires before this.
  firstExpiry: Infinity,
  // What the map has counted here since the last change.
  tallies: new Map(),
});

const file = (sets, term, slot) => {
  const set = sets.get(term);
  const grown = withSlot(set, slot);
  if (grown !== set) sets.set(term, grown);
};

export const removeListing = (segment, { orderId }) => {
  dropSlot(segment.listed, orderId - segment.firstId);
  segment.tallies.clear();
};

export const addListing = (segment, listing, site) => {
  const { sets } = segment;
  const slot = listing.orderId - segment.firstId;
  // An edited or reopened order may have lost words.
  if (segment.site[slot]) sets.forEach(set => dropSlot(set, slot));
  for (const term of listing.terms.split(' ')) file(sets, term, slot);
  file(sets, site.area, slot);
  withSlot(segment.listed, slot);
  segment.expiresAt[slot] = listing.expiresAt;
  segment.kg[slot] = listing.kg;
  // The list's own string, so that 200,000 orders do not hold 200,000 copies.
  segment.canton[slot] = cantonByCode(listing.canton).code;
  segment.area[slot] = site.area;
  segment.site[slot] = site;
  segment.firstExpiry = Math.min(segment.firstExpiry, listing.expiresAt);
  if (segment.tallies.size > 0) segment.tallies.clear();
};

/** An order stops being listed at its deadline, whether or not a job has closed it. */
export const dropExpired = (segment, now) => {
  if (segment.firstExpiry > now) return;
  segment.firstExpiry = Infinity;
  segment.tallies.clear();
  for (const slot of slotsMatching(segment, [])) {
    const expiresAt = segment.expiresAt[slot];
    if (expiresAt <= now) dropSlot(segment.listed, slot);
    else segment.firstExpiry = Math.min(segment.firstExpiry, expiresAt);
  }
};

export const isEmpty = segment => segment.firstExpiry === Infinity;
