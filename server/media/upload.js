import { PHOTO, photoUrl, thumbnailOf } from '@feria/domain/photos';
import { spendDaily } from '../platform/limits.js';
import { newName, writePhoto } from './files.js';
import { insertPhoto } from './queries.js';
import { renderPhoto } from './render.js';

/** Makes a stored photo of a received file. It is on the disk before this resolves. */
export const storePhoto = async ({ db, clock, config }, { userId, file }) => {
  const now = clock.now();
  // Counted before the encoding, since that is the cost which the limit bounds.
  await db.transaction(tx =>
    spendDaily(tx, {
      code: 'photo_limit',
      userId,
      limit: PHOTO.uploadsPerDay,
      now,
    }),
  );
  const images = await renderPhoto(file);
  const name = newName();
  // The row comes before the files, so that whatever a crash leaves behind is swept like any unattached photo.
  await insertPhoto(db, {
    name,
    ownerId: userId,
    clearAt: now + PHOTO.unattachedMs,
  });
  await writePhoto(config.mediaDir, name, images);
  const url = photoUrl(name);
  return { url, thumbnailUrl: thumbnailOf(url) };
};
