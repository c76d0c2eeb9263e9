import { CROPS } from './catalogue.js';
import { prepareJson } from './preparedJson.js';
import { openPriceBook } from './priceBook.js';

/** A crop with the latest figures of its headline series. */
export const presentCrop = (crop, series) => ({
  id: crop.id,
  nameEs: crop.nameEs,
  nameEn: crop.nameEn,
  aliases: crop.aliases,
  family: crop.family,
  // What many crops have in common stands together, where it compresses to almost nothing.
  category: crop.category,
  unit: crop.unit,
  kgPerUnit: crop.kgPerUnit,
  sourceSeries: series?.id ?? null,
  source: series?.source ?? null,
  publisher: series?.publisher ?? null,
  level: series?.level ?? null,
  place: series?.place ?? null,
  province: series?.province ?? null,
  frequency: series?.frequency ?? null,
  latestDate: series?.latestDate ?? null,
  latestPrice: series?.latestPrice ?? null,
  changePct: series?.changePct ?? null,
});

const listsByBook = new WeakMap();

/** Every crop as seen from a province, ready to send. It is built once per prices version and province. */
export const preparedCropList = async ({ db }, { province = null }) => {
  const book = await openPriceBook(db);
  if (!listsByBook.has(book)) listsByBook.set(book, new Map());
  const lists = listsByBook.get(book);
  if (!lists.has(province)) {
    const items = CROPS.map(crop =>
      presentCrop(crop, book.headlineOf(crop.id, province)),
    );
    lists.set(province, prepareJson({ items, next: null, province }));
  }
  return lists.get(province);
};
