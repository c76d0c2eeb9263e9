import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { removePhoto, writePhoto } from '../media/files.js';
import { withContext } from '../platform/context.js';
import { configOfFolder, readPhoto } from './backupFolder.js';
import { copyDatabase } from './copyDatabase.js';
import { listPhotos } from './queries.js';

// Opening a database migrates it, which lets an older backup be restored. The backup itself must stay as it is.
const withCopyOf = async (folder, config, work) => {
  await mkdir(config.dataDir, { recursive: true });
  const dir = await mkdtemp(path.join(config.dataDir, 'restoring-'));
  try {
    const copy = configOfFolder(dir, config);
    await copyFile(folder.databaseFile, copy.databaseFile);
    return await withContext(work, copy);
  } finally {
    await rm(dir, { recursive: true });
  }
};

/**
 * Replaces everything with a verified backup. Photos are added before the rows change and removed after, so a restore
 * that is cut short leaves either the old data or the new, whole. Returns each table's number of rows.
 */
export const restoreBackup = ({ db, config }, folder, { photos }) =>
  withCopyOf(folder, config, async saved => {
    for (const name of photos) {
      const images = await readPhoto(folder.mediaDir, name);
      const present = await readPhoto(config.mediaDir, name);
      if (!isDeepStrictEqual(images, present))
        await writePhoto(config.mediaDir, name, images);
    }
    const former = await listPhotos(db);
    const counts = await copyDatabase(saved.db, db);
    const kept = new Set(photos);
    for (const { name } of former)
      if (!kept.has(name)) await removePhoto(config.mediaDir, name);
    return counts;
  });
