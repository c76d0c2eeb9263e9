import { CANTONS } from '@feria/domain/places';
import { project } from './viewport';

export const FONT_SIZE = 11;
// SVG text cannot be measured before it is drawn, so a letter is taken to be a wide one.
const LETTER_WIDTH = 6.4;
const LINE_HEIGHT = 14;
export const MARKER_RADIUS = 17;
const DOT_RADIUS = 4;
// Towns with no orders are only there to find one's way by.
const TOWN_MARGIN = 14;

// Below, above, right and left, in order of preference.
const SIDES = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
];

// A province's capital has the first of its cantons' codes, and the first claim to room.
const TOWNS = [...CANTONS].sort((a, b) => a.code.slice(2) - b.code.slice(2));

const around = ({ x, y }, radius) => ({
  x,
  y,
  width: 2 * radius,
  height: 2 * radius,
});

const overlap = (a, b, margin) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + margin &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + margin;

const fitsIn = ({ x, y, width, height }, size) =>
  Math.min(x, size.width - x) >= width / 2 &&
  Math.min(y, size.height - y) >= height / 2;

const labelsBeside = (point, radius, { code, name }) => {
  const text = name.replace(/ \(.*/, '');
  const width = text.length * LETTER_WIDTH;
  return SIDES.map(([across, down]) => ({
    code,
    text,
    x: point.x + across * (radius + 1 + width / 2),
    y: point.y + down * (radius + 1 + LINE_HEIGHT / 2),
    width,
    height: LINE_HEIGHT,
    across,
  }));
};

/**
 * The names that have room, as boxes given by their centres: first those of the markers' cantons, then other towns,
 * which have a `dot`. `across` is -1 left of its point and 1 right of it. None touches another, a marker
 * or the map's edge.
 */
export const placeLabels = (markers, viewport, size) => {
  const taken = markers.map(marker => around(marker, MARKER_RADIUS));
  const labels = [];
  const hasRoom = (box, margin = 0) =>
    fitsIn(box, size) && !taken.some(other => overlap(box, other, margin));

  for (const marker of markers.filter(({ canton }) => canton)) {
    const label = labelsBeside(marker, MARKER_RADIUS, marker.canton).find(box =>
      hasRoom(box),
    );
    if (!label) continue;
    labels.push(label);
    taken.push(label);
  }

  for (const town of TOWNS) {
    const dot = around(project(town, viewport, size), DOT_RADIUS);
    if (!hasRoom(dot, TOWN_MARGIN)) continue;
    const [label] = labelsBeside(dot, DOT_RADIUS, town);
    if (!hasRoom(label, TOWN_MARGIN)) continue;
    labels.push({ ...label, dot });
    taken.push(label, dot);
  }
  return labels;
};
