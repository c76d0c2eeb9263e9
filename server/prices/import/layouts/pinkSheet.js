import { keyOf, orRefusal, quote, refuse } from '../cells.js';
import { isMissing } from '../numbers.js';
import { KILOGRAM, TONNE } from '../packs.js';
import { dateOfMonth, readMonth, readYear } from '../periods.js';
import { worldMarket } from '../places.js';
import { findProduct } from '../products.js';

const PERIOD = /^(\d{4})M(\d\d?)$/i;

const PACKS = new Map([
  ['kg', KILOGRAM],
  ['mt', TONNE],
]);

const isUnit = cell => /^\(?\$/.test(cell);

const readColumn = (cell, { name, product, unit }, { date, numbers }) => {
  if (isMissing(cell)) return { skipped: 'noPrice' };
  return {
    cropIds: product.cropIds,
    publisher: 'world_bank',
    where: worldMarket(product.market),
    date,
    price: numbers.positive(cell, `price of ${quote(name)}`),
    packed:
      PACKS.get(keyOf(unit)) ??
      refuse(`${quote(name)} is priced in ${quote(unit)}, not per kg or tonne`),
  };
};

const rowReader = columns => (cells, tools) => {
  const [, year, month] =
    PERIOD.exec(cells.find(cell => PERIOD.test(cell))) ?? [];
  // Some editions put a row of series codes under the units.
  if (!year && !columns.some(({ at }) => /^\d/.test(cells[at]))) return [];
  if (!year) refuse('the row has no period such as 2026M04');
  const date = dateOfMonth(readYear(year), readMonth(month), tools.today);
  // One bad cell must not cost the month's other commodities.
  return columns.map(column =>
    orRefusal(() =>
      readColumn(cells[column.at] ?? '', column, { ...tools, date }),
    ),
  );
};

/** A month on each row and a commodity in each column. The header is the row of units, with the names above it. */
export const pinkSheet = {
  name: 'Pink Sheet',
  recognise: (units, above) => {
    if (!units.some(isUnit)) return undefined;
    const columns = units.flatMap((unit, at) => {
      const name = above
        .map(cells => cells[at] ?? '')
        .findLast(cell => findProduct('world_bank', cell));
      const product = name && findProduct('world_bank', name);
      return product ? [{ at, name, product, unit }] : [];
    });
    return columns.length > 0 ? rowReader(columns) : undefined;
  },
};
