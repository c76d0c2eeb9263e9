// A viewport is a centre and the degrees in one dp. So near the equator, a flat grid of degrees is a true enough map.

const CLOSEST = 0.0004;
const FARTHEST = 0.05;
const FIRST_CLOSEST = 0.002;
const MARGIN = 48;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

const middleAndSpan = values => {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return [(least + most) / 2, most - least];
};

/** The viewport in which all the points show. */
export const fitTo = (points, { width, height }) => {
  const [lat, latSpan] = middleAndSpan(points.map(point => point.lat));
  const [lng, lngSpan] = middleAndSpan(points.map(point => point.lng));
  const needed = Math.max(
    latSpan / Math.max(1, height - 2 * MARGIN),
    lngSpan / Math.max(1, width - 2 * MARGIN),
  );
  return { lat, lng, scale: clamp(needed, FIRST_CLOSEST, FARTHEST) };
};

export const zoomed = (viewport, times, { lat, lng } = viewport) => ({
  lat,
  lng,
  scale: clamp(viewport.scale / times, CLOSEST, FARTHEST),
});

export const dragged = ({ lat, lng, scale }, { dx, dy }) => ({
  lat: clamp(lat + dy * scale, -6, 3),
  lng: clamp(lng - dx * scale, -93, -74),
  scale,
});

/** A point's place on the map, in dp from its top left corner. */
export const project = (point, { lat, lng, scale }, { width, height }) => ({
  x: width / 2 + (point.lng - lng) / scale,
  y: height / 2 - (point.lat - lat) / scale,
});

export const isInView = ({ x, y }, { width, height }) =>
  x >= 0 && x <= width && y >= 0 && y <= height;
