import { invalid } from '../../platform/errors.js';
import { closenessAt, createRuler } from './sites.js';
import { slotsMatching } from './slotSets.js';
import { clausesFor } from './terms.js';

// With more areas than this in reach, checking the orders one by one costs less than gathering the areas.
const MOST_AREAS = 30;

const rulerFor = ({ lat, lng, radiusKm, sort }) => {
  if (lat !== undefined && lng !== undefined) return createRuler({ lat, lng });
  if (lat !== undefined) throw invalid({ lng: 'required' });
  if (lng !== undefined || radiusKm || sort === 'nearest')
    throw invalid({ lat: 'required' });
  return null;
};

// These two see most of a segment's slots, so each is a loop of its own that narrows them in place.

const atLeast =
  minKg =>
  (slots, { kg }) => {
    let count = 0;
    for (let i = 0; i < slots.length; i++)
      if (kg[slots[i]] >= minKg) slots[count++] = slots[i];
    return slots.subarray(0, count);
  };

const inAreas = (slots, { area }, isWanted) => {
  let count = 0;
  for (let i = 0; i < slots.length; i++)
    if (isWanted[area[slots[i]]]) slots[count++] = slots[i];
  return slots.subarray(0, count);
};

const withinRadius = (ruler, radius) => {
  // Only an order at the very edge has to be measured.
  const [inside, outside] = [closenessAt(radius - 1), closenessAt(radius + 1)];
  const isInside = site => {
    const closeness = ruler.closeness(site);
    return (
      closeness >= inside ||
      (closeness >= outside && ruler.metres(site) <= radius)
    );
  };
  return (slots, { site }) => slots.filter(slot => isInside(site[slot]));
};

const marksOf = (numbers, length) => {
  const marks = new Uint8Array(length);
  for (const number of numbers) marks[number] = 1;
  return marks;
};

/**
 * Gives the `ruler` for the query's position, if it has one, and `slotsIn(segment, inner, outer)`: the slots of the
 * orders that pass the filters, newest first. Some that lie outside the ring from `inner` to `outer` metres, which
 * may only narrow from one call to the next, are left out.
 */
export const createScan = (sites, query) => {
  const { minKg, radiusKm = Infinity } = query;
  const ruler = rulerFor(query);
  const radius = radiusKm * 1000;
  const clauses = clausesFor(query);
  const checks = [
    minKg && atLeast(minKg),
    radius < Infinity && withinRadius(ruler, radius),
  ].filter(Boolean);

  let ring = { outer: Infinity, areas: sites.areas, clauses };
  const narrowTo = (inner, outer) => {
    const areas = ruler.areasBetween(ring.areas, inner, outer);
    const numbers = areas.map(centre => centre.area);
    ring = { outer, areas, clauses };
    if (areas.length <= MOST_AREAS) ring.clauses = [numbers, ...clauses];
    else ring.isWanted = marksOf(numbers, sites.areas.length);
  };

  const slotsIn = (segment, inner = 0, outer = radius) => {
    if (outer < ring.outer) narrowTo(inner, outer);
    const matching = slotsMatching(segment, ring.clauses);
    const inRing = ring.isWanted
      ? inAreas(matching, segment, ring.isWanted)
      : matching;
    return checks.reduce((slots, check) => check(slots, segment), inRing);
  };
  return { ruler, slotsIn };
};
