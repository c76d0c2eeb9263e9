import { setTimeout as sleep } from 'node:timers/promises';
import { sendPriceAlerts } from '../alerts.js';
import { encodeFigures, isShown, usdPerKg } from '../figures.js';
import { pricesVersion } from '../store.js';
import {
  createEdition,
  deleteSeries,
  insertSeries,
  markPublished,
  obsoleteSeries,
} from './queries.js';

const CHUNK_SERIES = 200;
const CHUNK_POINTS = 5000;
// On SQLite, longer than another process waits between its tries at the write lock.
const PAUSE_MS = 5;

/** Hands rows to `write` a few milliseconds' worth at a time, and lets other writers in between. */
const inChunks = write => {
  const rows = [];
  let points = 0;
  const flush = async () => {
    points = 0;
    if (rows.length > 0) await write(rows.splice(0));
  };
  const add = async row => {
    points += row.pointCount;
    if (rows.push(row) < CHUNK_SERIES && points < CHUNK_POINTS) return;
    await flush();
    await sleep(PAUSE_MS);
  };
  return { add, flush };
};

const toRow = ({ stored, figures, ...series }) => {
  const points = figures.filter(isShown);
  const [latest, previous] = [points.at(-1), points.at(-2)];
  return {
    ...series,
    pointCount: points.length,
    latestDate: latest.date,
    latestUsdPerKg: usdPerKg(latest),
    previousDate: previous?.date,
    previousUsdPerKg: previous && usdPerKg(previous),
    figures: encodeFigures(figures),
  };
};

const createDraft = ({ db, clock }) => {
  const draft = { edition: null };
  const chunks = inChunks(async rows => {
    const edition = (draft.edition ??= await createEdition(db, clock.now()));
    await insertSeries(
      db,
      rows.map(row => ({ ...row, edition })),
    );
  });
  draft.flush = chunks.flush;
  draft.stage = async allSeries => {
    for (const series of allSeries) {
      const row = toRow(series);
      const { place, figures } = series.stored ?? {};
      if (row.place !== place || row.figures !== figures) await chunks.add(row);
    }
  };
  return draft;
};

const publish = (db, { edition, basedOn }) =>
  db.transaction(async tx => {
    await tx.lock('prices');
    if ((await pricesVersion(tx)) !== basedOn) return false;
    await markPublished(tx, edition);
    return true;
  });

const sweep = async (db, version) => {
  const chunks = inChunks(rows => deleteSeries(db, rows));
  for (const row of await obsoleteSeries(db, version)) await chunks.add(row);
  await chunks.flush();
};

/**
 * Changes prices, all or nothing, without holding the database. `work(stage)` reads what it needs and passes whole
 * series to `stage`, which writes those that changed where nobody sees them. If another change is published
 * meanwhile, `work` runs again on top of it.
 */
export const revisePrices = async (context, work) => {
  const { db } = context;
  const basedOn = await pricesVersion(db);
  const draft = createDraft(context);
  const result = await work(draft.stage);
  await draft.flush();
  const { edition } = draft;
  if (edition === null) return result;
  if (!(await publish(db, { edition, basedOn })))
    return revisePrices(context, work);
  await sendPriceAlerts(context);
  await sweep(db, edition);
  return result;
};
