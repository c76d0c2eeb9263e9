// Written by hand because the output of Intl differs from one phone to the next.
import { ecuadorDate } from './time.js';

const MARKS = {
  es: { thousands: '.', decimal: ',', percent: '\u00a0%' },
  en: { thousands: ',', decimal: '.', percent: '%' },
};

const MONTHS = {
  es: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
};

/** Rounds halves away from zero as on paper, where toFixed would take 1.005 down. */
export const round = (value, decimals) => {
  const scaled = Number((Math.abs(value) * 10 ** decimals).toPrecision(15));
  return (Math.sign(value) * Math.round(scaled)) / 10 ** decimals || 0;
};

const withDecimals = (value, decimals, language) => {
  const { thousands, decimal } = MARKS[language];
  const rounded = round(value, decimals);
  const [whole, fraction] = Math.abs(rounded).toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, thousands);
  return `${rounded < 0 ? '−' : ''}${grouped}${fraction ? decimal + fraction : ''}`;
};

/** Up to `maxDecimals` decimals, with no trailing zeros: 1.814,4. */
export const formatNumber = (value, language, maxDecimals = 2) => {
  const [, fraction = ''] = String(round(value, maxDecimals)).split('.');
  return withDecimals(value, fraction.length, language);
};

/** $1.250,50 in Spanish and $1,250.50 in English. */
export const formatMoney = (dollars, language, decimals = 2) =>
  `$${withDecimals(dollars, decimals, language)}`;

/** A change with its sign and one decimal: +2,9 %. */
export const formatPercent = (percent, language) =>
  `${round(percent, 1) > 0 ? '+' : ''}${withDecimals(percent, 1, language)}${MARKS[language].percent}`;

/** "feb", from YYYY-MM-DD. Dates are read as text, so no time zone can move them. */
export const formatMonthName = (date, language) =>
  MONTHS[language][Number(date.slice(5, 7)) - 1];

/** "feb 2026", from YYYY-MM-DD. */
export const formatMonth = (date, language) =>
  `${formatMonthName(date, language)} ${date.slice(0, 4)}`;

/** "1 mar" or "Mar 1", from YYYY-MM-DD. */
export const formatDay = (date, language) => {
  const [day, month] = [
    Number(date.slice(8, 10)),
    formatMonthName(date, language),
  ];
  return language === 'en' ? `${month} ${day}` : `${day} ${month}`;
};

/** "1 mar 2026" or "Mar 1, 2026", from YYYY-MM-DD. */
export const formatDate = (date, language) =>
  `${formatDay(date, language)}${language === 'en' ? ',' : ''} ${date.slice(0, 4)}`;

/** The day in Ecuador of an instant, given in milliseconds or as ISO 8601. */
export const formatInstant = (instant, language) =>
  formatDate(ecuadorDate(new Date(instant).getTime()), language);
