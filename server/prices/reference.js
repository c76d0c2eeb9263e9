import { number, object } from '../platform/http/schemas.js';
import { cropById } from './catalogue.js';
import { openPriceBook } from './priceBook.js';
import { seriesFields, unitFields } from './schemas.js';

export const referenceSchema = object({
  ...seriesFields,
  ...unitFields,
  usdPerKg: number,
});

/** The official price to show beside an asking price: the crop's headline series in that province, or null. */
export const referenceFor = async ({ db }, { cropId, province }) => {
  const series = (await openPriceBook(db)).headlineOf(cropId, province);
  if (!series) return null;
  const { unit, kgPerUnit } = cropById(cropId);
  return { ...series, unit, kgPerUnit, usdPerKg: series.latestUsdPerKg };
};
