import { round } from './format.js';

export const PRICE = { max: 1_000_000, tooLarge: 'price_too_large' };
export const QUANTITY = { max: 100_000_000, tooLarge: 'quantity_too_large' };

const CURRENCY = /^(?:usd|us\$|\$)\s*|\s*(?:usd|\$)$/gi;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
// One thousands mark throughout, and then, if there are decimals, another mark.
const GROUPED = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

const checked = (value, { max, tooLarge }) => {
  if (Number.isNaN(value)) return { error: 'amount_not_a_number' };
  if (value <= 0) return { error: 'amount_not_positive' };
  if (value > max) return { error: tooLarge };
  if (round(value, 2) !== Number(value.toPrecision(15)))
    return { error: 'amount_too_many_decimals' };
  return { value: round(value, 2) };
};

const toNumber = text => {
  const parts = GROUPED.exec(text) ?? PLAIN.exec(text);
  if (!parts) return NaN;
  const fraction = parts[parts.length - 1] ?? '';
  return Number(`0${parts[1].replace(/\D/g, '')}.${fraction}`);
};

/**
 * Reads a number, or text with a decimal comma or point in either language: `{ value }`, null when blank, or
 * `{ error }`. "1.250" is ambiguous and comes with the `readings` to offer, 1250 and 1.25.
 */
export const parseAmount = (typed, limits = PRICE) => {
  if (typeof typed === 'number') return checked(typed, limits);
  const text = (typed ?? '').trim().replace(CURRENCY, '');
  if (text === '') return { value: null };
  if (AMBIGUOUS.test(text)) {
    const readings = ['', '.']
      .map(mark => checked(Number(text.replace(/[.,]/, mark)), limits).value)
      .filter(Boolean);
    return { error: 'amount_ambiguous', readings };
  }
  const isNegative = /^[-−]/.test(text);
  return checked(
    isNegative ? -toNumber(text.slice(1)) : toNumber(text),
    limits,
  );
};

/** A stored amount as text for a field. It has no thousands mark, so it is read back unchanged. */
export const amountText = (value, language) => {
  if (value === null || value === undefined) return '';
  const text = Number.isInteger(value) ? String(value) : value.toFixed(2);
  return language === 'en' ? text : text.replace('.', ',');
};

export const toCents = dollars =>
  dollars === null ? null : round(dollars * 100, 0);

export const fromCents = cents => (cents === null ? null : cents / 100);
