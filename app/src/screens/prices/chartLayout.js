// Where each part of a price chart goes, in dp from its top left corner.
import { round } from '@feria/domain/format';
import { monthsBefore, statistics } from '@feria/domain/prices';

const MONTHS_PER_PERIOD = { monthly: 1, annual: 12 };
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60];
const MAX_PRICE_INTERVALS = 4;
const CENT = 0.01;
// Room for the chosen point's ring at the plot's edges.
const INSET = 9;

const monthNumber = date =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

const countTo = last => Array.from({ length: last + 1 }, (_, index) => index);

/** Round prices, a whole number of cents apart, that enclose `prices`. */
export const priceTicks = prices => {
  const { min, max } = statistics(prices);
  // A price that barely moved must not fill the chart as if it had leapt.
  const margin = Math.max(0, max * 0.1 + CENT - (max - min)) / 2;
  const [low, high] = [Math.max(0, min - margin), max + margin];
  const magnitude = Math.max(
    CENT,
    10 ** Math.floor(Math.log10((high - low) / MAX_PRICE_INTERVALS)),
  );
  const [firstAt, lastAt] = [
    step => Math.floor(round(low / step, 9)),
    step => Math.ceil(round(high / step, 9)),
  ];
  const step = [1, 2, 5, 10, 20]
    .map(factor => factor * magnitude)
    .find(each => lastAt(each) - firstAt(each) <= MAX_PRICE_INTERVALS);
  return countTo(lastAt(step) - firstAt(step)).map(index =>
    round((firstAt(step) + index) * step, 2),
  );
};

/** Dates a round number of months apart, and at least `leastStep`, counted back from the last one. */
const dateTicks = ({ lastDate, months, leastStep }) => {
  const step = MONTH_STEPS.find(each => each >= leastStep) ?? months + 1;
  return countTo(Math.floor(months / step))
    .map(index => monthsBefore(lastDate, index * step))
    .reverse();
};

/** Splits points wherever a period is missing between two of them. */
export const unbrokenRuns = (points, frequency) =>
  points.reduce((runs, point, index) => {
    const follows =
      index > 0 &&
      monthNumber(point.date) - monthNumber(points[index - 1].date) <=
        MONTHS_PER_PERIOD[frequency];
    if (follows) runs[runs.length - 1].push(point);
    else runs.push([point]);
    return runs;
  }, []);

/** `points` and the ticks of both axes, each with its `x` or `y`. Time runs evenly, so a gap is as wide as it lasted. */
export const layOutChart = ({
  points,
  frequency,
  prices,
  plot,
  dateLabelWidth,
}) => {
  const { left, right, top, bottom } = plot;
  const lastDate = points[points.length - 1].date;
  const months = monthNumber(lastDate) - monthNumber(points[0].date);
  const span = right - left - 2 * INSET;
  const [low, high] = [prices[0], prices[prices.length - 1]];

  const xOf = date =>
    months === 0
      ? (left + right) / 2
      : right -
        INSET -
        (span * (monthNumber(lastDate) - monthNumber(date))) / months;
  const yOf = price => bottom - ((bottom - top) * (price - low)) / (high - low);

  return {
    dots: points.map(point => ({
      ...point,
      x: xOf(point.date),
      y: yOf(point.price),
    })),
    levels: prices.map(price => ({ price, y: yOf(price) })),
    dates: dateTicks({
      lastDate,
      months,
      leastStep: Math.max(
        MONTHS_PER_PERIOD[frequency],
        (months * dateLabelWidth) / span,
      ),
    }).map(date => ({ date, x: xOf(date) })),
  };
};

export const nearestDot = (dots, x) =>
  dots.reduce((nearest, dot) =>
    Math.abs(dot.x - x) < Math.abs(nearest.x - x) ? dot : nearest,
  );
