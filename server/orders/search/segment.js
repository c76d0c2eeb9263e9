import { cantonByCode } from '@feria/domain/places';
import {
  dropSlot,
  newBits,
  SLOTS,
  slotsMatching,
  withSlot,
} from './slotSets.js';
import { toVector } from './sphere.js';

const column = (Type = Float64Array) => new Type(SLOTS);

/** The index of the orders whose ids run from `firstId`, one to a slot: their terms, and a column for each figure. */
export const createSegment = (firstId, grid) => {
  const listed = newBits();
  const sets = new Map();
  const figures = {
    expiresAt: column(),
    kg: column(),
    canton: column(Uint16Array),
    isPinned: column(Uint8Array),
    lat: column(),
    lng: column(),
    x: column(),
    y: column(),
    z: column(),
  };

  const file = (term, slot) => {
    const set = sets.get(term);
    const grown = withSlot(set, slot);
    if (grown !== set) sets.set(term, grown);
  };

  const add = (slot, listing) => {
    // An edited or reopened order may have lost words.
    if (figures.expiresAt[slot] > 0) sets.forEach(set => dropSlot(set, slot));
    const isPinned = listing.lat !== null;
    const point = isPinned ? listing : cantonByCode(listing.canton);
    const { x, y, z } = toVector(point);
    figures.expiresAt[slot] = listing.expiresAt;
    figures.kg[slot] = listing.kg;
    figures.canton[slot] = listing.canton;
    figures.isPinned[slot] = isPinned;
    figures.lat[slot] = point.lat;
    figures.lng[slot] = point.lng;
    figures.x[slot] = x;
    figures.y[slot] = y;
    figures.z[slot] = z;
    for (const term of listing.terms.split(' ')) file(term, slot);
    file(grid.cellOf(point), slot);
    withSlot(listed, slot);
  };

  const segment = {
    firstId,
    ...figures,
    lastExpiry: 0,
    matching: clauses => slotsMatching(listed, sets, clauses),
    apply: listing => {
      const slot = listing.orderId - firstId;
      if (listing.terms === null) return dropSlot(listed, slot);
      segment.lastExpiry = Math.max(segment.lastExpiry, listing.expiresAt);
      return add(slot, listing);
    },
  };
  return segment;
};
