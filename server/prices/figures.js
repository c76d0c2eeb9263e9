/**
 * A figure is one price as it was published: `{ date, price, pack, packKg, status, isReleased }`, where `price` is in
 * dollars for a `pack` that weighs `packKg`. Its status is `shown`, `held` or `other_pack`; the shown figures are the
 * series' points.
 */

export const PUBLISHERS = {
  mag: { source: 'national', frequency: 'monthly' },
  world_bank: { source: 'international', frequency: 'monthly' },
  fao: { source: 'international', frequency: 'annual' },
};

export const isShown = figure => figure.status === 'shown';

export const usdPerKg = ({ price, packKg }) => price / packKg;

// Arrays take a third of the space of objects, and a database holds up to millions of figures.
export const encodeFigures = figures =>
  JSON.stringify(
    figures.map(({ date, price, pack, packKg, status, isReleased }) => [
      date,
      price,
      pack,
      packKg,
      status,
      Number(isReleased),
    ]),
  );

export const decodeFigures = text =>
  JSON.parse(text).map(([date, price, pack, packKg, status, released]) => ({
    date,
    price,
    pack,
    packKg,
    status,
    isReleased: released === 1,
  }));
