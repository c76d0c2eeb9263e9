import { keyOf } from '../cells.js';
import { isMissing } from '../numbers.js';
import { TONNE } from '../packs.js';
import { dateOfMonth, readYear } from '../periods.js';
import { farmGateOfCountry } from '../places.js';
import { findProduct } from '../products.js';
import { columnLayout } from './columns.js';

const DECEMBER = 12;

// The export also holds prices in local currency, indices and monthly values.
const isAnnualDollars = ({ element, months }) =>
  keyOf(element) === 'producerpriceusdtonne' &&
  ['', 'annualvalue'].includes(keyOf(months));

export const faostat = columnLayout({
  name: 'FAOSTAT',
  columns: {
    country: ['Area'],
    element: ['Element'],
    item: ['Item'],
    year: ['Year'],
    months: ['Months'],
    price: ['Value'],
  },
  optional: ['months'],
  read: (row, { numbers, today }) => {
    if (!isAnnualDollars(row)) return { skipped: 'otherMeasure' };
    if (isMissing(row.price)) return { skipped: 'noPrice' };
    const product = findProduct('fao', row.item);
    if (!product) return { skipped: 'notCrop' };
    const where = farmGateOfCountry(row.country);
    if (where.place === product.except) return { skipped: 'notCrop' };
    return {
      cropIds: product.cropIds,
      publisher: 'fao',
      where,
      date: dateOfMonth(readYear(row.year), DECEMBER, today),
      price: numbers.positive(row.price, 'price'),
      packed: TONNE,
    };
  },
});
