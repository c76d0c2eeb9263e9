import { ecuadorDate } from '@feria/domain/time';
import { collectPrices } from './collect.js';
import { revisePrices } from './editions.js';
import { figureKey, mergeSeries } from './merge.js';
import { loadCrop } from './queries.js';
import { settleCrop } from './settle.js';

const PROGRESS_PRICES = 100_000;

const wasHeld = (stored, point) =>
  stored?.figures.some(
    figure => figure.status === 'held' && figure.date === point.date,
  );

/** Merges one crop's rows, and notes in `tally` what became of each. Returns the crop's series as they are to be. */
const mergeCrop = (storedSeries, incoming, tally) => {
  const stored = new Map(storedSeries.map(series => [series.id, series]));
  const merged = new Map(stored);
  const rowsOf = new Map();
  for (const [id, fromFile] of incoming) {
    const { series, rows } = mergeSeries(stored.get(id), fromFile);
    merged.set(id, series);
    rowsOf.set(id, rows);
  }

  const { allSeries, held } = settleCrop([...merged.values()]);
  for (const { series, ...hold } of held) {
    const used = rowsOf.get(series.id)?.get(figureKey(hold.point));
    if (used) used.outcome = 'held';
    // New prices elsewhere can also expose a point that an earlier file brought.
    if (used || !wasHeld(stored.get(series.id), hold.point))
      tally.holds.push({ ...hold, seriesId: series.id, row: used?.row });
  }

  for (const [id, rows] of rowsOf) {
    if (incoming.get(id).isCopy) continue;
    for (const { outcome } of rows.values()) tally.counts[outcome] += 1;
    tally.repeated += incoming.get(id).rows.length - rows.size;
  }
  return allSeries;
};

const mergeCrops = async (db, { crops, stage, onProgress }) => {
  const counts = { added: 0, changed: 0, unchanged: 0, held: 0 };
  const tally = { counts, repeated: 0, holds: [] };
  let announced = 0;
  for (const [cropId, incoming] of crops) {
    await stage(mergeCrop(await loadCrop(db, cropId), incoming, tally));
    const done = counts.added + counts.changed + counts.unchanged;
    if (done - announced >= PROGRESS_PRICES)
      onProgress(`${(announced = done)} prices compared`);
  }
  return tally;
};

/** Imports one price file, all or nothing, and returns what `describeImport` reports. */
export const importFile = async (
  context,
  file,
  { dryRun = false, onProgress = () => {} } = {},
) => {
  const today = ecuadorDate(context.clock.now());
  const { crops, skipped, ...leftOut } = await collectPrices(file, {
    today,
    onProgress,
  });
  const merge = stage => mergeCrops(context.db, { crops, stage, onProgress });
  const { counts, repeated, holds } = await (dryRun
    ? merge(() => {})
    : revisePrices(context, merge));
  return {
    ...leftOut,
    dryRun,
    counts,
    holds,
    skipped: { ...skipped, repeated },
  };
};
