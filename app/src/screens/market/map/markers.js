import { cantonByCode } from '@feria/domain/places';
import { TOUCH } from '../../../theme';
import { isInView, project } from './viewport';

// Farther out than this, a pin could not be told from its canton.
const PINS_FROM_SCALE = 0.005;

// A cluster stands at its first canton. Everyone knows where a capital is, so it comes with its whole province's count.
const byProminence = cantons => {
  const ofProvince = {};
  for (const { canton, count } of cantons) {
    const capital = `${cantonByCode(canton).province}01`;
    ofProvince[capital] = (ofProvince[capital] ?? 0) + count;
  }
  const weightOf = ({ canton, count }) => ofProvince[canton] ?? count;
  return [...cantons].sort((a, b) => weightOf(b) - weightOf(a));
};

const areTouching = (a, b, { scale }) =>
  Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lng - b.lng)) / scale < TOUCH;

/**
 * What to draw: each canton with its count, those too close to tap apart merged into a capital or the busiest, and,
 * once zoomed in, the pins that have room. A marker has `orderId` when it is one order, and `isCluster` when it is
 * several cantons.
 */
export const placeMarkers = ({ cantons, pins }, viewport, size) => {
  const markers = [];
  for (const { canton, count, newestId } of byProminence(cantons)) {
    const place = cantonByCode(canton);
    const neighbour = markers.find(marker =>
      areTouching(marker, place, viewport),
    );
    if (neighbour)
      Object.assign(neighbour, {
        count: neighbour.count + count,
        isCluster: true,
        orderId: null,
      });
    else
      markers.push({
        key: canton,
        canton: place,
        lat: place.lat,
        lng: place.lng,
        count,
        orderId: count === 1 ? newestId : null,
      });
  }
  for (const { id, lat, lng } of viewport.scale <= PINS_FROM_SCALE
    ? pins
    : []) {
    const pin = { key: `pin${id}`, lat, lng, orderId: id, isPin: true };
    if (!markers.some(marker => areTouching(marker, pin, viewport)))
      markers.push(pin);
  }
  return markers
    .map(marker => ({ ...marker, ...project(marker, viewport, size) }))
    .filter(marker => isInView(marker, size));
};
