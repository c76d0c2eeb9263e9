import { round } from '@feria/domain/format';
import { changePct } from '@feria/domain/prices';
import { chooseHeadline } from '@feria/domain/priceSeries';
import { cropById } from './catalogue.js';
import { loadAllSeries, pricesVersion } from './store.js';

// Enough that a price per kg still gives the right cents per tonne, and few enough to drop binary noise.
const DECIMALS = 6;

export const precise = value => round(value, DECIMALS);

/** Dollars per the unit that the crop is traded in. */
export const inCropUnit = (usdPerKg, crop) =>
  precise(usdPerKg * crop.kgPerUnit);

const withFigures = (series, crop) => {
  const change = changePct(series.latestUsdPerKg, series.previousUsdPerKg);
  return {
    ...series,
    latestPrice: inCropUnit(series.latestUsdPerKg, crop),
    changePct: change && precise(change),
  };
};

const loadBook = async db => {
  const byCrop = new Map();
  for (const series of await loadAllSeries(db)) {
    const crop = cropById(series.cropId);
    // The database can outlive a crop's place in the catalogue.
    if (!crop) continue;
    if (!byCrop.has(crop.id)) byCrop.set(crop.id, []);
    byCrop.get(crop.id).push(withFigures(series, crop));
  }
  const seriesOf = cropId => byCrop.get(cropId) ?? [];
  return {
    seriesOf,
    headlineOf: (cropId, province) =>
      chooseHeadline(seriesOf(cropId), province),
  };
};

const books = new WeakMap();

/**
 * The latest figures of every series, as `{ seriesOf(cropId), headlineOf(cropId, province) }`. They are read once per
 * prices version. The version is asked for every time, so an import by another process shows at once.
 */
export const openPriceBook = async db => {
  const version = await pricesVersion(db);
  if (books.get(db)?.version !== version) {
    const book = loadBook(db);
    books.set(db, { version, book });
    book.catch(() => books.delete(db));
  }
  return books.get(db).book;
};
