import { removePhoto } from './files.js';
import { deletePhotos, disownExpired, listOwnerless } from './queries.js';

const BATCH = 200;

/** Removes the files of photos that nothing uses, and of those whose owner's account has been deleted. */
export const sweepPhotos = async ({ db, clock, config }) => {
  await disownExpired(db, clock.now());
  for (;;) {
    const names = (await listOwnerless(db, BATCH)).map(photo => photo.name);
    if (names.length === 0) return;
    for (const name of names) await removePhoto(config.mediaDir, name);
    await deletePhotos(db, names);
  }
};
