import { metresBetween } from '@feria/domain/positions';
import { cellsWithin, closenessAt, toVector } from './sphere.js';
import { clausesFor } from './terms.js';

// With more cells than this in reach, checking the orders one by one costs less than gathering the cells.
const MOST_CELLS = 80;

/** The distance from a position to an order. Thousands of orders share their canton's point, measured once. */
export const createRuler = position => {
  const from = toVector(position);
  const measured = new Map();
  const closeness = ({ x, y, z }, slot) =>
    x[slot] * from.x + y[slot] * from.y + z[slot] * from.z;
  const metres = (segment, slot) => {
    const key = closeness(segment, slot);
    if (!measured.has(key))
      measured.set(
        key,
        metresBetween(position, {
          lat: segment.lat[slot],
          lng: segment.lng[slot],
        }),
      );
    return measured.get(key);
  };
  return { from, closeness, metres };
};

const withinRadius = (ruler, radius) => {
  // geolib rounds to the metre, so only an order at the very edge has to be measured.
  const [inside, outside] = [closenessAt(radius - 1), closenessAt(radius + 1)];
  return (segment, slot) => {
    const closeness = ruler.closeness(segment, slot);
    return (
      closeness >= inside ||
      (closeness >= outside && ruler.metres(segment, slot) <= radius)
    );
  };
};

/**
 * Returns `slotsIn(segment, reach)`: the slots of its open orders that pass the filters, newest first. Some that lie
 * beyond `reach` metres, where the caller has no use for them, may be left out.
 */
export const createScan = (grid, { ruler, radiusKm, now, ...filters }) => {
  const clauses = clausesFor(filters);
  const minKg = filters.minKg ?? 0;
  const radius = (radiusKm ?? Infinity) * 1000;
  const isInside = radiusKm && withinRadius(ruler, radius);
  let [cells, cellsReach] = [ruler && grid.all(), Infinity];

  const clausesWithin = reach => {
    if (reach < cellsReach)
      [cells, cellsReach] = [cellsWithin(cells, ruler.from, reach), reach];
    return cellsReach < Infinity && cells.length <= MOST_CELLS
      ? [...clauses, cells]
      : clauses;
  };

  return (segment, reach = Infinity) => {
    const slots = segment.matching(clausesWithin(Math.min(reach, radius)));
    const { expiresAt, kg } = segment;
    let count = 0;
    for (let i = 0; i < slots.length; i++) {
      const slot = slots[i];
      if (
        expiresAt[slot] > now &&
        kg[slot] >= minKg &&
        (!isInside || isInside(segment, slot))
      )
        slots[count++] = slot;
    }
    return slots.subarray(0, count);
  };
};
