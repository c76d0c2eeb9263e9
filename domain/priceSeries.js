import { monthsBefore } from './prices.js';

export const LEVELS = ['farm_gate', 'wholesale', 'world'];
const MAX_MONTHS_BEHIND = 6;

/** FAO is an international source, but one of the countries it reports is Ecuador. */
export const isEcuadorian = ({ source, place }) =>
  source === 'national' || place === 'Ecuador';

const isNationwide = series => isEcuadorian(series) && !series.province;

export const isLocal = (series, province) =>
  Boolean(province) && series.province === province;

const compare = (a, b) => (a > b) - (a < b);

const byPreference = province => (a, b) =>
  isLocal(b, province) - isLocal(a, province) ||
  LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) ||
  isNationwide(b) - isNationwide(a) ||
  compare(b.latestDate, a.latestDate) ||
  b.pointCount - a.pointCount ||
  compare(a.id, b.id);

/** Of one crop's series, the one whose price stands for the crop in a province; undefined when there are none. */
export const chooseHeadline = (allSeries, province) => {
  if (allSeries.length === 0) return undefined;
  const national = allSeries.filter(series => series.source === 'national');
  const candidates = national.length > 0 ? national : allSeries;
  const cutOff = monthsBefore(freshestDate(candidates), MAX_MONTHS_BEHIND);
  return candidates
    .filter(series => series.latestDate >= cutOff)
    .sort(byPreference(province))[0];
};

/** The latest date among series, or an empty text, which sorts before every date. */
export const freshestDate = allSeries =>
  allSeries.reduce(
    (date, { latestDate }) => (latestDate > date ? latestDate : date),
    '',
  );
