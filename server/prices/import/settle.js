import { compareText } from '@feria/domain/text';
import { monthOf } from '@feria/domain/time';
import { PUBLISHERS, usdPerKg } from '../figures.js';
import { endOfMonth } from './periods.js';

const HOLD_FACTOR = 3;
const MIN_OTHER_PLACES = 2;

export const packKey = ({ pack, packKg }) => `${pack} ${packKg}`;

/** Sorts a series' figures by month and shows, of each month's, the one in the pack that the series has most often. */
const choosePacks = figures => {
  const uses = new Map();
  for (const key of figures.map(packKey))
    uses.set(key, (uses.get(key) ?? 0) + 1);
  return figures
    .toSorted(
      (a, b) =>
        compareText(monthOf(a.date), monthOf(b.date)) ||
        uses.get(packKey(b)) - uses.get(packKey(a)) ||
        b.packKg - a.packKg ||
        compareText(a.pack, b.pack),
    )
    .map(({ date, price, pack, packKg, isReleased }, at, sorted) => {
      const month = monthOf(date);
      const isFirst = at === 0 || monthOf(sorted[at - 1].date) < month;
      // A month that was imported before it ended has surely ended once the series has a later one.
      const hasEnded = month < monthOf(sorted.at(-1).date);
      return {
        date: hasEnded ? endOfMonth(month) : date,
        price,
        pack,
        packKg,
        status: isFirst ? 'shown' : 'other_pack',
        isReleased,
      };
    });
};

const median = values => {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

/** 1 when a price is over three times the other, -1 when it is under a third of it, and otherwise 0. */
const leap = (price, other) => {
  // Dividing by pack weights must not tip a price of exactly three times over the line.
  const limit = HOLD_FACTOR * (1 + 1e-9);
  return (price > other * limit) - (other > price * limit);
};

const pointsOf = series =>
  series.figures.filter(figure => figure.status !== 'other_pack');

// A year's average and a December are different periods, though both are dated 31 December.
const periodKey = ({ level, publisher }, { date }) =>
  `${level} ${PUBLISHERS[publisher].frequency} ${monthOf(date)}`;

const groupByPeriod = allSeries => {
  const periods = new Map();
  for (const series of allSeries) {
    for (const point of pointsOf(series)) {
      const key = periodKey(series, point);
      if (!periods.has(key)) periods.set(key, []);
      periods.get(key).push(point);
    }
  }
  return periods;
};

const holdOutliers = (series, periods) => {
  const held = [];
  let previous;
  for (const point of pointsOf(series)) {
    const price = usdPerKg(point);
    const jump = previous && !point.isReleased ? leap(price, previous) : 0;
    const others =
      jump === 0
        ? []
        : periods.get(periodKey(series, point)).filter(each => each !== point);
    const elsewhere =
      others.length >= MIN_OTHER_PLACES && median(others.map(usdPerKg));
    if (elsewhere && leap(price, elsewhere) === jump) {
      point.status = 'held';
      held.push({ series, point, previous, elsewhere });
    } else previous = price;
  }
  return held;
};

/**
 * Decides which figures of one crop's series are shown. It depends on the figures alone, not on the order in which
 * they came. Each of `held` has the two prices per kg, `previous` and `elsewhere`, that its point is far from.
 */
export const settleCrop = cropSeries => {
  const allSeries = cropSeries.map(series => ({
    ...series,
    figures: choosePacks(series.figures),
  }));
  const periods = groupByPeriod(allSeries);
  const held = allSeries.flatMap(series => holdOutliers(series, periods));
  return { allSeries, held };
};
