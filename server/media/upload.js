import { PHOTO, photoUrl, thumbnailOf } from '@feria/domain/photos';
import { spendDaily } from '../platform/limits.js';
import { newName, writePhoto } from './files.js';
import { inspectPhoto, refuseAsDamaged } from './inspect.js';
import { insertPhoto } from './queries.js';
import { renderPhoto } from './render.js';

/** Makes a stored photo of a received file. It is on the disk before this resolves. */
export const storePhoto = async ({ db, clock, config }, { userId, file }) => {
  await inspectPhoto(file);
  const name = newName();
  const now = clock.now();
  // The row comes first, so that whatever a crash or a failure leaves behind is swept like any unattached photo.
  await db.transaction(async tx => {
    await spendDaily(tx, {
      code: 'photo_limit',
      userId,
      limit: PHOTO.uploadsPerDay,
      now,
    });
    await insertPhoto(tx, {
      name,
      ownerId: userId,
      clearAt: now + PHOTO.unattachedMs,
    });
  });
  const images = await renderPhoto(file).catch(refuseAsDamaged);
  await writePhoto(config.mediaDir, name, images);
  const url = photoUrl(name);
  return { url, thumbnailUrl: thumbnailOf(url) };
};
