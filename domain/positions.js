import { getDistance, isPointInPolygon } from 'geolib';
import { round } from './format.js';
import { cantonByCode, CANTONS } from './places.js';

const outline = text =>
  text
    .trim()
    .split(/\s+/)
    .map(pair => {
      const [lat, lng] = pair.split(',').map(Number);
      return { lat, lng };
    });

// Drawn a few kilometres outside the border, so that no farm beside it is refused.
const MAINLAND = outline(`
  1.55,-78.85 1.28,-78.48 1.02,-78.12 0.89,-77.85 0.87,-77.66 0.71,-77.42 0.46,-77.36 0.43,-77.1 0.32,-76.85
  0.33,-76.48 0.47,-76.43 0.49,-76.22 0.41,-76.02 0.16,-75.8 0.13,-75.58 -0.08,-75.2 -0.2,-75.25 -0.2,-75.48 -0.5,-75.19
  -1.02,-75.14 -1.04,-75.33 -1.59,-75.5 -2.18,-76.02 -2.64,-76.62 -3.05,-77.8 -3.45,-78.14 -3.95,-78.36
  -4.6,-78.6 -5.07,-78.98 -5.02,-79.32 -4.84,-79.5 -4.6,-79.6 -4.54,-79.84 -4.37,-80.13 -4.54,-80.37 -4.45,-80.53
  -3.95,-80.53 -3.86,-80.24 -3.5,-80.29 -3.36,-80.38 -2.2,-81.15 -1.2,-81.15 0.9,-80.2`);
const GALAPAGOS = outline('1.8,-92.1 1.8,-89.1 -1.5,-89.1 -1.5,-92.1');

export const isInEcuador = position =>
  [MAINLAND, GALAPAGOS].some(area => isPointInPolygon(position, area));

/** To 0.01°, about a kilometre: near enough to find a market, too coarse to find a house. */
export const roundPosition = ({ lat, lng }) => ({
  lat: round(lat, 2),
  lng: round(lng, 2),
});

export const metresBetween = (from, to) => getDistance(from, to);

export const wholeKm = metres => Math.round(metres / 1000);

/** Suggestions only: one town in four lies nearer to another canton's seat than to its own. */
export const nearestCantons = (position, count = 3) =>
  CANTONS.map(canton => ({ canton, metres: metresBetween(position, canton) }))
    .sort((a, b) => a.metres - b.metres)
    .slice(0, count)
    .map(({ canton }) => canton);

/** Where an order is: at its pin, or else at its canton's point. */
export const pointOf = ({ geo, canton }) => geo ?? cantonByCode(canton);
