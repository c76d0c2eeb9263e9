import { formatMonth, round } from './format.js';
import { DAY, ecuadorDate, toIso } from './time.js';

export const RANGE_MONTHS = { '1M': 1, '6M': 6, '1Y': 12, '5Y': 60 };
export const RANGES = Object.keys(RANGE_MONTHS);
export const DEFAULT_RANGE = '1Y';
const FRESH_DAYS = 45;

/** The change in percent from the previous price, or null when there is none. */
export const changePct = (latest, previous) =>
  previous ? ((latest - previous) / previous) * 100 : null;

/** Follows the figure as it is shown, to one decimal, so that "0,0 %" never gets an arrow. */
export const directionOf = change =>
  ['down', 'flat', 'up'][Math.sign(round(change ?? 0, 1)) + 1];

/** The same day some months earlier, or that month's last day when it is shorter. */
export const monthsBefore = (date, months) => {
  const [year, month, day] = date.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 - months, day);
  const lastDay = Date.UTC(year, month - months, 0);
  return toIso(Math.min(sameDay, lastDay)).slice(0, 10);
};

/** A range counts back from the series' latest point, not from today, so a late publisher still fills the chart. */
export const rangeStart = (latestDate, range) =>
  monthsBefore(latestDate, RANGE_MONTHS[range]);

/** The points of a range, both ends included. `points` run from oldest to newest. */
export const pointsInRange = (points, range) => {
  if (points.length === 0) return [];
  const start = rangeStart(points[points.length - 1].date, range);
  return points.filter(point => point.date >= start);
};

/** The lowest, the highest and the plain mean of one or more prices. */
export const statistics = prices => ({
  min: Math.min(...prices),
  max: Math.max(...prices),
  average: prices.reduce((sum, price) => sum + price, 0) / prices.length,
});

export const isOutdated = (date, now) =>
  Date.parse(ecuadorDate(now)) - Date.parse(date) > FRESH_DAYS * DAY;

/** The period that a point stands for: "2021" or "feb 2026". */
export const formatPeriod = (date, frequency, language) =>
  frequency === 'annual' ? date.slice(0, 4) : formatMonth(date, language);
