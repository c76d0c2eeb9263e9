import { quote, refuse } from './cells.js';

const MAX_NUMBER = 1_000_000;
const MISSING = /^(?:[-–—…]*|\.{2,}|n[./]?[ad]\.?|#n\/[ad]|s\/d|null|nan)$/i;
const CURRENCY = /usd|us\$|\$/gi;
// A space or an apostrophe goes only where it can be a thousands mark, or 18'50 would be read as 1850.
const PADDING = /^[\s']+|[\s'’](?=\d{3}(?!\d))/g;

const NOTATIONS = [
  {
    mark: '.',
    pattern: /^[+-]?(?:[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.\d*)?(?:e[+-]?\d+)?$/i,
    read: text => Number(text.replaceAll(',', '')),
  },
  {
    mark: ',',
    pattern: /^[+-]?(?:[1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,\d*)?(?:e[+-]?\d+)?$/i,
    read: text => Number(text.replaceAll('.', '').replace(',', '.')),
  },
];

const bare = text => text.replace(CURRENCY, '').replace(PADDING, '').trimEnd();

const notationsOf = text => NOTATIONS.filter(each => each.pattern.test(text));

/** How publishers and spreadsheets write "no figure". */
export const isMissing = cell => typeof cell === 'string' && MISSING.test(cell);

/**
 * Reads one sheet's numbers. "1.250" has two readings, and is taken only when the sheet's other numbers, given to
 * `learn`, all agree on the decimal mark.
 */
export const createNumberReader = () => {
  const marks = new Set();

  const learn = cells => {
    for (const cell of cells) {
      if (typeof cell !== 'string' || !/\d[.,]\d/.test(cell)) continue;
      const notations = notationsOf(bare(cell));
      if (notations.length === 1) marks.add(notations[0].mark);
    }
  };

  const parse = (cell, label) => {
    const text = bare(cell);
    const notations = notationsOf(text);
    const readings = notations.map(notation => notation.read(text));
    if (readings.length < 2 || !/\d[.,]\d/.test(text)) return readings[0];
    if (marks.size === 1)
      return readings[notations.findIndex(({ mark }) => marks.has(mark))];
    return refuse(
      `the ${label} ${quote(cell)} can be ${readings.join(' or ')}: write it with no thousands mark, and two or four decimals`,
    );
  };

  const positive = (cell, label) => {
    if (cell === '') refuse(`the ${label} is empty`);
    const value = typeof cell === 'number' ? cell : parse(cell, label);
    if (value === undefined || Number.isNaN(value))
      refuse(`the ${label} ${quote(cell)} is not a number`);
    // Workbooks carry binary noise, which their CSV export drops.
    const rounded = Math.round(value * 1e6) / 1e6;
    if (rounded <= 0 || rounded > MAX_NUMBER)
      refuse(
        `the ${label} ${quote(cell)} must be above 0 and at most ${MAX_NUMBER}`,
      );
    return rounded;
  };

  return { learn, positive };
};
