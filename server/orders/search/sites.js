// geolib measures every distance that is shown or sorted by. Most orders are ruled out beforehand by their closeness:
// the cosine of the angle between two points, which is three multiplications.
import { CANTONS } from '@feria/domain/places';
import { metresBetween } from '@feria/domain/positions';
import { earthRadius, toRad } from 'geolib';

const CELL_DEGREES = 0.1;
// From a cell's centre to its corner, rounded up.
const CELL_METRES = 7900;

const toSite = ({ lat, lng }, area, isPin = false) => ({
  lat,
  lng,
  x: Math.cos(toRad(lat)) * Math.cos(toRad(lng)),
  y: Math.cos(toRad(lat)) * Math.sin(toRad(lng)),
  z: Math.sin(toRad(lat)),
  area,
  isPin,
});

const onGrid = (degrees, create) => {
  const known = new Map();
  return point => {
    const [row, column] = [point.lat, point.lng].map(value =>
      Math.round(value / degrees),
    );
    const key = row * 100_000 + column;
    if (!known.has(key))
      known.set(
        key,
        create(point, { lat: row * degrees, lng: column * degrees }),
      );
    return known.get(key);
  };
};

/**
 * The points at which orders lie, each held once, and the centres of their `areas`, by number. A pin's area is a cell
 * of a grid. A canton's point, which thousands of orders can share, is an area by itself.
 */
export const createSites = () => {
  const areas = CANTONS.map((canton, area) => toSite(canton, area));
  const ofCanton = new Map(
    CANTONS.map(({ code }, area) => [code, areas[area]]),
  );
  const cellOf = onGrid(
    CELL_DEGREES,
    (_pin, centre) => areas.push(toSite(centre, areas.length, true)) - 1,
  );
  const ofPin = onGrid(0.01, pin => toSite(pin, cellOf(pin), true));
  return {
    areas,
    siteOf: listing =>
      listing.lat === null ? ofCanton.get(listing.canton) : ofPin(listing),
  };
};

/** The closeness of two points that are this far apart. It falls as the distance grows. */
export const closenessAt = metres => {
  const angle = metres / earthRadius;
  return angle < 0 || angle > Math.PI ? -angle * Infinity : Math.cos(angle);
};

/** Measures from a position to sites, and to each only once. */
export const createRuler = position => {
  const from = toSite(position);
  const measured = new Map();
  const closeness = ({ x, y, z }) => x * from.x + y * from.y + z * from.z;
  const metres = site => {
    if (!measured.has(site)) measured.set(site, metresBetween(position, site));
    return measured.get(site);
  };

  /** Those of the areas that may hold an order from `inner` to `outer` metres away. geolib rounds to the metre. */
  const areasBetween = (areas, inner, outer) => {
    const [ofPoint, ofCell] = [0.51, CELL_METRES].map(margin => ({
      most: closenessAt(inner - margin),
      least: closenessAt(outer + margin),
    }));
    return areas.filter(centre => {
      const { most, least } = centre.isPin ? ofCell : ofPoint;
      const value = closeness(centre);
      return value <= most && value >= least;
    });
  };

  return { closeness, metres, areasBetween };
};
