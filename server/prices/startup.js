import { freshestDate } from '@feria/domain/priceSeries';
import { DAY, ecuadorDate } from '@feria/domain/time';
import { revisePrices } from './import/editions.js';
import { readStarterTable } from './starterTable.js';
import { loadAllSeries, pricesVersion } from './store.js';

/** Gives a database that has no prices the starter table. */
export const loadStarterPrices = context =>
  revisePrices(context, async stage => {
    if ((await pricesVersion(context.db)) === 0)
      await stage(await readStarterTable());
  });

/** Tells the operator how old the prices are, and how to refresh them. */
export const describePriceAge = async ({ db, clock, config }) => {
  const allSeries = await loadAllSeries(db);
  const today = Date.parse(ecuadorDate(clock.now()));
  const ageOf = level => {
    const date = freshestDate(
      allSeries.filter(
        each => each.level === level && each.publisher !== 'fao',
      ),
    );
    return date
      ? `${date} (${(today - Date.parse(date)) / DAY} days old)`
      : 'none';
  };
  const refresh =
    config.priceSync === 'daily'
      ? 'They are synced daily; to do it now, run "feria prices sync".'
      : 'To refresh them, run "feria prices sync" or "feria prices import FILE", or set PRICE_SYNC=daily.';
  return `Latest prices: farm gate ${ageOf('farm_gate')}, wholesale ${ageOf('wholesale')}, world ${ageOf('world')}.\n${refresh}`;
};
