import { pointsInRange, statistics } from '@feria/domain/prices';
import { found } from '../platform/errors.js';
import { cropById } from './catalogue.js';
import { inCropUnit, openPriceBook, precise } from './priceBook.js';
import { loadPoints } from './store.js';

const NO_HISTORY = {
  series: null,
  points: [],
  min: null,
  max: null,
  average: null,
  changePct: null,
  firstDate: null,
  printed: null,
};

const historyOf = async (db, { crop, series, range }) => {
  const allPoints = await loadPoints(db, series);
  const points = pointsInRange(allPoints, range).map(({ date, usdPerKg }) => ({
    date,
    price: inCropUnit(usdPerKg, crop),
  }));
  const { min, max, average } = statistics(points.map(point => point.price));
  return {
    series,
    points,
    min,
    max,
    average: precise(average),
    changePct: series.changePct,
    firstDate: allPoints[0].date,
    printed: allPoints.at(-1),
  };
};

/** One series of a crop over a range: the one asked for, or else the province's headline. */
export const priceHistory = async (
  { db },
  { cropId, range, seriesId, province },
) => {
  const crop = found(cropById(cropId));
  const book = await openPriceBook(db);
  const allSeries = book.seriesOf(cropId);
  const series = seriesId
    ? found(allSeries.find(({ id }) => id === seriesId))
    : book.headlineOf(cropId, province);
  return {
    ...crop,
    ...(series ? await historyOf(db, { crop, series, range }) : NO_HISTORY),
    allSeries,
  };
};
