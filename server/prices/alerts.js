import { reachesAlert } from '@feria/domain/priceWatches';
import { monthOf } from '@feria/domain/time';
import { notify } from '../notifications/notify.js';
import { CROPS } from './catalogue.js';
import { openPriceBook } from './priceBook.js';
import { alertedMonths, alertWatches, markAlerted } from './watchQueries.js';

// Small enough that orders are saved between one batch and the next.
const BATCH = 200;

const alertOf = (crop, series) => ({
  type: 'price_alert',
  refId: crop.id,
  dedupeKey: `${series.id}:${monthOf(series.latestDate)}`,
  data: {
    nameEs: crop.nameEs,
    nameEn: crop.nameEn,
    unit: crop.unit,
    seriesId: series.id,
    level: series.level,
    place: series.place,
    frequency: series.frequency,
    date: series.latestDate,
    price: series.latestPrice,
    changePct: series.changePct,
  },
});

const alertWatchers = async (
  context,
  { book, crop, news },
  afterUserId = 0,
) => {
  const { db, clock } = context;
  const watches = await alertWatches(db, {
    cropId: crop.id,
    afterUserId,
    limit: BATCH,
  });
  if (watches.length === 0) return;
  await db.transaction(async tx => {
    for (const { userId, alertPct, province } of watches) {
      const series = book.headlineOf(crop.id, province);
      if (news.includes(series) && reachesAlert(series.changePct, alertPct))
        await notify(tx, {
          userId,
          ...alertOf(crop, series),
          now: clock.now(),
        });
    }
  });
  await alertWatchers(context, { book, crop, news }, watches.at(-1).userId);
};

/** A series seen for the first time is older history, unless it reaches further than all that its crop had. */
const newsAmong = (allSeries, alerted) => {
  const cropMonth = allSeries
    .map(({ id }) => alerted.get(id) ?? '')
    .sort()
    .at(-1);
  return allSeries.filter(
    series =>
      monthOf(series.latestDate) > (alerted.get(series.id) ?? cropMonth),
  );
};

/**
 * Alerts the watchers of each series that has a new latest point. A series is marked only after its alerts are stored
 * and a repeated alert is dropped, so a run that dies halfway, or runs beside another, neither loses nor doubles any.
 */
export const sendPriceAlerts = async context => {
  const { db } = context;
  const book = await openPriceBook(db);
  const alerted = await alertedMonths(db);
  for (const crop of CROPS) {
    const news = newsAmong(book.seriesOf(crop.id), alerted);
    if (news.length > 0) await alertWatchers(context, { book, crop, news });
  }

  const marks = CROPS.flatMap(crop => book.seriesOf(crop.id))
    .map(series => ({ seriesId: series.id, month: monthOf(series.latestDate) }))
    .filter(({ seriesId, month }) => month > (alerted.get(seriesId) ?? ''));
  if (marks.length === 0) return;
  await db.transaction(async tx => {
    await tx.lock('price alerts');
    for (const mark of marks) await markAlerted(tx, mark);
  });
};
