import { chmod, mkdir, readdir } from 'node:fs/promises';
import { toIso } from '@feria/domain/time';
import { removePhoto, writePhoto } from '../media/files.js';
import { withContext } from '../platform/context.js';
import { configOfFolder, readPhoto, sealBackup } from './backupFolder.js';
import { copyDatabase } from './copyDatabase.js';
import { isPhotoInUse, listPhotos } from './queries.js';

const claimFolder = async dir => {
  await mkdir(dir, { recursive: true });
  if ((await readdir(dir)).length > 0)
    throw new Error(`${dir} is not empty. Give each backup a new folder.`);
  // It is about to hold everyone's phone and email.
  await chmod(dir, 0o700);
};

/** Copies the snapshot's photos that `saved` lacks. Returns the names of those in use whose files are gone. */
const copyPhotos = async (live, copy, saved) => {
  const photos = (await listPhotos(copy.db)).filter(photo => photo.ownerId);
  const wanted = new Set(photos.map(photo => photo.name));
  for (const name of saved) {
    if (wanted.has(name)) continue;
    await removePhoto(copy.config.mediaDir, name);
    saved.delete(name);
  }
  const missing = [];
  for (const { name, clearAt } of photos) {
    if (saved.has(name)) continue;
    const images = await readPhoto(live.config.mediaDir, name);
    if (images) {
      await writePhoto(copy.config.mediaDir, name, images);
      saved.add(name);
    } else if (clearAt === null) missing.push(name);
  }
  return missing;
};

/**
 * Files have no snapshot. If a user removed a photo after the rows were read and before its turn came, the rows are
 * read again; the photos that are saved already stay, so a second round is short.
 */
const copyEverything = async (live, copy, saved = new Set()) => {
  const createdAt = toIso(live.clock.now());
  const counts = await copyDatabase(live.db, copy.db);
  const lostPhotos = await copyPhotos(live, copy, saved);
  for (const name of lostPhotos)
    if (!(await isPhotoInUse(live.db, name)))
      return copyEverything(live, copy, saved);
  return { createdAt, counts, photos: [...saved], lostPhotos };
};

/** Saves the rows of one instant, and their photos. `lostPhotos` are in use, but missing from the live media folder. */
export const makeBackup = async (context, dir) => {
  const folder = configOfFolder(dir, context.config);
  await claimFolder(folder.dataDir);
  const backup = await withContext(
    copy => copyEverything(context, copy),
    folder,
  );
  await sealBackup(folder, backup);
  return backup;
};
