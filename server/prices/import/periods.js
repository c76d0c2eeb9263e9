import { monthOf, toIso } from '@feria/domain/time';
import { keyOf, quote, refuse, remembering } from './cells.js';

const FIRST_YEAR = 1900;

const MONTH_NAMES = [
  'enero january',
  'febrero february',
  'marzo march',
  'abril april',
  'mayo may',
  'junio june',
  'julio july',
  'agosto august',
  'septiembre setiembre september',
  'octubre october',
  'noviembre november',
  'diciembre december',
].map(names => names.split(' '));

const monthNumber = remembering(cell => {
  const key = keyOf(cell);
  if (/^\d/.test(key)) return Number(String(cell).replace(',', '.'));
  const begins = name => key.length >= 3 && name.startsWith(key);
  return MONTH_NAMES.findIndex(names => names.some(begins)) + 1;
});

export const readMonth = cell => {
  const month = monthNumber(cell);
  if (Number.isInteger(month) && month >= 1 && month <= 12) return month;
  return refuse(`${quote(cell)} is not a month`);
};

// A spreadsheet may format a year like any other number: 2.026 or 2026,00.
const yearNumber = remembering(cell => {
  const parts = /^(\d)[.,\s]?(\d{3})(?:[.,]0+)?$/.exec(cell);
  return parts ? Number(parts[1] + parts[2]) : 0;
});

export const readYear = cell => {
  const year = yearNumber(cell);
  return year >= FIRST_YEAR ? year : refuse(`${quote(cell)} is not a year`);
};

/** The last day of a month, given as YYYY-MM. */
export const endOfMonth = remembering(month =>
  toIso(Date.UTC(...month.split('-'), 0)).slice(0, 10),
);

/** The date of a month's figure: its last day, or today while the month lasts. */
export const dateOfMonth = (year, month, today) => {
  const end = endOfMonth(`${year}-${month}`);
  if (end <= today) return end;
  if (monthOf(end) === monthOf(today)) return today;
  return refuse(`${monthOf(end)} is in the future`);
};
