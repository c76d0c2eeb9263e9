import { quote } from '../cells.js';
import { faostat } from './faostat.js';
import { openData, sipaFarmGate, sipaWholesale, typedIn } from './ministry.js';
import { pinkSheet } from './pinkSheet.js';

const MAX_MISSING_COLUMNS = 2;

const COLUMN_LAYOUTS = [
  sipaWholesale,
  sipaFarmGate,
  openData,
  faostat,
  typedIn,
];
const LAYOUTS = [...COLUMN_LAYOUTS, pinkSheet];

/**
 * If `cells` is a layout's header, gives `{ name, read }`. `read(cells, { numbers, today })` turns a row into entries:
 * a price `{ cropIds, publisher, where, date, price, packed }`, `{ unknown: name }`, `{ skipped: why }` or a Refusal.
 */
export const recogniseHeader = (cells, rowsAbove) => {
  for (const { name, recognise } of LAYOUTS) {
    const read = recognise(cells, rowsAbove);
    if (read) return { name, read };
  }
  return undefined;
};

/** Why none of these rows was a header. */
export const explainUnknown = rows => {
  const [nearest] = rows
    .flatMap(cells =>
      COLUMN_LAYOUTS.map(({ name, missingFrom }) => ({
        name,
        missing: missingFrom(cells),
      })),
    )
    .filter(({ missing }) => missing.length <= MAX_MISSING_COLUMNS)
    .sort((a, b) => a.missing.length - b.missing.length);
  if (nearest)
    return `it looks like the ${nearest.name} layout, but has no column ${nearest.missing.map(quote).join(' or ')}`;
  if (rows.length === 0) return 'it is empty';
  if (/^<(!doctype|html)/i.test(rows[0][0]))
    return 'it is a web page, not a price file';
  return 'its columns are those of no known price layout';
};
