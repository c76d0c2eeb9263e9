import { monthOf } from '@feria/domain/time';
import { CROPS } from '../catalogue.js';
import { revisePrices } from './editions.js';
import { loadCrop } from './queries.js';
import { settleCrop } from './settle.js';

/** Every point that is held now. */
export const listHolds = async db => {
  const holds = [];
  for (const crop of CROPS) {
    const { held } = settleCrop(await loadCrop(db, crop.id));
    for (const { series, ...hold } of held)
      holds.push({ ...hold, seriesId: series.id });
  }
  return holds;
};

/** Shows a held point, on an operator's word that it is right. `month` is YYYY-MM. */
export const releasePoint = (context, { seriesId, month }) =>
  revisePrices(context, async stage => {
    const [cropId] = seriesId.split('.');
    const allSeries = await loadCrop(context.db, cropId);
    const point = allSeries
      .find(series => series.id === seriesId)
      ?.figures.find(
        ({ date, status }) => status === 'held' && monthOf(date) === month,
      );
    if (!point)
      throw new Error(
        `${seriesId} has no held point in ${month}. "feria prices held" lists those there are.`,
      );
    point.isReleased = true;
    await stage(settleCrop(allSeries).allSeries);
  });
