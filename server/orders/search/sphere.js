// geolib measures every distance that is shown or sorted by. This only rules orders out cheaply beforehand, by their
// closeness: the cosine of the angle between two points, which is three multiplications.
import { earthRadius, toRad } from 'geolib';

const CELL_DEGREES = 0.2;
// From a cell's centre to its corner, rounded up.
const CELL_METRES = 16_000;

export const toVector = ({ lat, lng }) => ({
  x: Math.cos(toRad(lat)) * Math.cos(toRad(lng)),
  y: Math.cos(toRad(lat)) * Math.sin(toRad(lng)),
  z: Math.sin(toRad(lat)),
});

/** The closeness of two points that are this far apart. It falls as the distance grows. */
export const closenessAt = metres => {
  const angle = metres / earthRadius;
  return angle < 0 || angle > Math.PI ? -angle * Infinity : Math.cos(angle);
};

/** The squares of a grid in which there have been orders. A cell is its own term. */
export const createGrid = () => {
  const cells = new Map();
  const cellOf = point => {
    const [row, column] = [point.lat, point.lng].map(degrees =>
      Math.round(degrees / CELL_DEGREES),
    );
    const key = row * 10_000 + column;
    if (!cells.has(key))
      cells.set(
        key,
        toVector({ lat: row * CELL_DEGREES, lng: column * CELL_DEGREES }),
      );
    return cells.get(key);
  };
  return { cellOf, all: () => [...cells.values()] };
};

/** Those of the cells that may hold a point within `metres` of the vector `from`. */
export const cellsWithin = (cells, from, metres) => {
  const least = closenessAt(metres + CELL_METRES);
  return cells.filter(
    ({ x, y, z }) => x * from.x + y * from.y + z * from.z >= least,
  );
};
