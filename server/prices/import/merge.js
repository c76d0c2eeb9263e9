import { monthOf } from '@feria/domain/time';
import { betterSpelling } from './places.js';
import { packKey } from './settle.js';

export const figureKey = figure => `${monthOf(figure.date)} ${packKey(figure)}`;

/** A file's rows for one series by figure. Of two rows for one month and pack, the lower price stands. */
const cheapestRows = rows => {
  const cheapest = new Map();
  for (const row of rows) {
    const key = figureKey(row);
    if (!(cheapest.get(key)?.price <= row.price)) cheapest.set(key, row);
  }
  return cheapest;
};

const outcomeOf = (row, stored) => {
  if (!stored) return 'added';
  return stored.price === row.price ? 'unchanged' : 'changed';
};

/**
 * Lays a file's rows over a stored series, if there is one. `rows` tells, by figure, the row that was used and its
 * `outcome`. An operator's release is of one price, so it lasts only while that price does.
 */
export const mergeSeries = (stored, incoming) => {
  const { rows: fileRows, isCopy, ...series } = incoming;
  const figures = new Map(stored?.figures.map(each => [figureKey(each), each]));
  const rows = new Map();
  for (const [key, row] of cheapestRows(fileRows)) {
    const old = figures.get(key);
    const outcome = outcomeOf(row, old);
    const isReleased = outcome === 'unchanged' && old.isReleased;
    const { date, price, pack, packKg } = row;
    figures.set(key, { date, price, pack, packKg, isReleased });
    rows.set(key, { row, outcome });
  }
  const place = betterSpelling(series.place, stored?.place ?? '');
  return {
    series: { ...stored, ...series, place, figures: [...figures.values()] },
    rows,
  };
};
