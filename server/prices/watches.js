import { validateWatch } from '@feria/domain/priceWatches';
import { found, refuseInvalid } from '../platform/errors.js';
import { cropById } from './catalogue.js';
import { presentCrop } from './cropList.js';
import { openPriceBook } from './priceBook.js';
import { deleteWatch, saveWatch, watchesOfUser } from './watchQueries.js';

/** A user's watches, each with the price that its alerts follow. There is at most one for each crop. */
export const listWatches = async ({ db }, userId) => {
  const book = await openPriceBook(db);
  return (await watchesOfUser(db, userId))
    .filter(({ cropId }) => cropById(cropId))
    .map(({ cropId, alertPct, province }) => ({
      userId,
      cropId,
      alertPct,
      crop: presentCrop(cropById(cropId), book.headlineOf(cropId, province)),
    }));
};

export const watchCrop = async (
  context,
  { userId, cropId, alertPct, province },
) => {
  found(cropById(cropId));
  refuseInvalid(validateWatch({ alertPct }));
  await saveWatch(context.db, { userId, cropId, alertPct, province });
  const watches = await listWatches(context, userId);
  return found(watches.find(watch => watch.cropId === cropId));
};

export const unwatchCrop = ({ db }, { userId, cropId }) => {
  found(cropById(cropId));
  return deleteWatch(db, { userId, cropId });
};
