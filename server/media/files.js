import { randomBytes } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Too long to guess, and short enough that a page of twenty stays small. */
export const newName = () => randomBytes(10).toString('hex');

/** Where a file lies inside the media folder: spread over 256 folders, so that none grows huge. */
export const storedPath = fileName => `${fileName.slice(0, 2)}/${fileName}`;

export const filesOf = (mediaDir, name) =>
  [`${name}.jpg`, `${name}-s.jpg`].map(fileName =>
    path.join(mediaDir, storedPath(fileName)),
  );

export const syncFolder = async folder => {
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

/** Resolves once both files, and the folder entries that lead to them, would survive a power cut. */
export const writePhoto = async (mediaDir, name, { full, thumbnail }) => {
  const [fullFile, thumbnailFile] = filesOf(mediaDir, name);
  const folder = path.dirname(fullFile);
  await mkdir(folder, { recursive: true });
  await writeFile(fullFile, full, { flush: true });
  await writeFile(thumbnailFile, thumbnail, { flush: true });
  await syncFolder(folder);
  await syncFolder(mediaDir);
};

export const removePhoto = async (mediaDir, name) => {
  for (const file of filesOf(mediaDir, name)) await rm(file, { force: true });
};
