import { keyOf, Refusal } from './cells.js';
import { readEntries } from './entries.js';
import { betterSpelling, seriesId } from './places.js';

const MAX_PRICES = 1_500_000;
const MAX_LISTED = 1000;
const PROGRESS_ROWS = 50_000;

const getOrAdd = (map, key, create) =>
  map.get(key) ?? map.set(key, create()).get(key);

/** Counts the rows that have a name, and remembers the first. */
const countName = (names, name, sheet, line) => {
  if (!names.has(keyOf(name)) && names.size >= MAX_LISTED) return;
  const first = () => ({ name, sheet, line, count: 0 });
  getOrAdd(names, keyOf(name), first).count += 1;
};

/**
 * Reads a file into memory, with no use of the database. `crops` maps a crop's id to its series by id, each with the
 * `rows` that the file has for it; the rest tells what was left out.
 */
export const collectPrices = async (file, { today, onProgress }) => {
  const crops = new Map();
  const refused = { count: 0, listed: [] };
  const unknown = new Map();
  const unlistedMarkets = new Map();
  const skipped = { notCrop: 0, noPrice: 0, otherMeasure: 0, unknown: 0 };
  let entries = 0;
  let prices = 0;

  const seriesFor = (cropId, { cropIds, publisher, where }) => {
    const { level, place, province } = where;
    const identity = { cropId, publisher, level, place, province };
    const id = seriesId(identity);
    // A world price serves several varieties, but is one row in the report.
    const isCopy = cropId !== cropIds[0];
    const ofCrop = getOrAdd(crops, cropId, () => new Map());
    const series = getOrAdd(ofCrop, id, () => ({
      id,
      ...identity,
      isCopy,
      rows: [],
    }));
    series.place = betterSpelling(series.place, place);
    return series;
  };

  const addPrice = (entry, sheet, line) => {
    if (++prices > MAX_PRICES)
      throw new Error(`it has over ${MAX_PRICES} prices: split it by year`);
    const { date, price, packed, where } = entry;
    if (where.isUnlisted) countName(unlistedMarkets, where.place, sheet, line);
    const { pack, packKg } = packed;
    const row = { date, price, pack, packKg, sheet, line };
    for (const cropId of entry.cropIds) seriesFor(cropId, entry).rows.push(row);
  };

  const addUnknown = (name, sheet, line) => {
    skipped.unknown += 1;
    countName(unknown, name, sheet, line);
  };

  const addRefusal = ({ reason }, sheet, line) => {
    if (++refused.count <= MAX_LISTED)
      refused.listed.push({ sheet, line, reason });
  };

  const onEntry = (entry, sheet, line) => {
    if (++entries % PROGRESS_ROWS === 0) onProgress(`${entries} rows read`);
    if (entry instanceof Refusal) addRefusal(entry, sheet, line);
    else if (entry.skipped) skipped[entry.skipped] += 1;
    else if (entry.unknown) addUnknown(entry.unknown, sheet, line);
    else addPrice(entry, sheet, line);
  };

  const sheets = await readEntries(file, { today, onEntry });
  return {
    crops,
    sheets,
    refused,
    skipped,
    unknown: [...unknown.values()],
    unlistedMarkets: [...unlistedMarkets.values()],
  };
};
