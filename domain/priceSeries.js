import { monthsBefore } from './prices.js';
import { compareText } from './text.js';

export const LEVELS = ['farm_gate', 'wholesale', 'world'];
const MAX_MONTHS_BEHIND = 6;

/** FAO is an international source, but one of the countries it reports is Ecuador. */
export const isEcuadorian = ({ source, place }) =>
  source === 'national' || place === 'Ecuador';

const isNationwide = series => isEcuadorian(series) && !series.province;

export const isLocal = (series, province) =>
  Boolean(province) && series.province === province;

/** The latest date among series, or an empty text, which sorts before every date. */
export const freshestDate = allSeries =>
  allSeries.reduce(
    (date, { latestDate }) => (latestDate > date ? latestDate : date),
    '',
  );

/** Series from the most to the least telling for a province. Those that lag far behind the freshest come last. */
export const rankSeries = (allSeries, province) => {
  if (allSeries.length === 0) return [];
  const cutOff = monthsBefore(freshestDate(allSeries), MAX_MONTHS_BEHIND);
  const lags = series => series.latestDate < cutOff;
  return [...allSeries].sort(
    (a, b) =>
      lags(a) - lags(b) ||
      isLocal(b, province) - isLocal(a, province) ||
      LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) ||
      isNationwide(b) - isNationwide(a) ||
      compareText(b.latestDate, a.latestDate) ||
      b.pointCount - a.pointCount ||
      compareText(a.id, b.id),
  );
};

/** Of one crop's series, the one whose price stands for the crop in a province; undefined when there are none. */
export const chooseHeadline = (allSeries, province) => {
  const national = allSeries.filter(series => series.source === 'national');
  return rankSeries(national.length > 0 ? national : allSeries, province)[0];
};
