import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { filesOf, syncFolder } from '../media/files.js';
import { readConfig } from '../platform/config.js';
import { version } from '../version.js';

const MANIFEST = 'manifest.json';

/** A backup is laid out as a DATA_DIR on SQLite, whichever engine it came from. These are the settings that open it. */
export const configOfFolder = (dir, { logLevel }) =>
  readConfig({ DATA_DIR: dir, LOG_LEVEL: logLevel });

const nullIfMissing = error => {
  if (error.code === 'ENOENT') return null;
  throw error;
};

const digestOf = async file => {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
};

/** A photo and its thumbnail, or null when either is missing. */
export const readPhoto = (mediaDir, name) =>
  Promise.all(filesOf(mediaDir, name).map(file => readFile(file))).then(
    ([full, thumbnail]) => ({ full, thumbnail }),
    nullIfMissing,
  );

const digestsOf = async ({ dataDir, databaseFile, mediaDir }, photos) => {
  const digests = {};
  const photoFiles = photos.flatMap(name => filesOf(mediaDir, name));
  for (const file of [databaseFile, ...photoFiles]) {
    const name = path.relative(dataDir, file).replaceAll(path.sep, '/');
    digests[name] = await digestOf(file).catch(nullIfMissing);
  }
  return digests;
};

/** The manifest is written last: a folder without one is a backup that never finished. */
export const sealBackup = async (folder, { photos, createdAt }) => {
  const sha256 = await digestsOf(folder, photos);
  await writeFile(
    path.join(folder.dataDir, MANIFEST),
    JSON.stringify({ version, createdAt, photos, sha256 }, null, 1),
    { flush: true },
  );
  await syncFolder(folder.dataDir);
};

const readManifest = async dir => {
  try {
    const manifest = JSON.parse(await readFile(path.join(dir, MANIFEST)));
    if (manifest.sha256 && manifest.photos.every(name => /^\w+$/.test(name)))
      return manifest;
  } catch (error) {
    if (error.code && error.code !== 'ENOENT') throw error;
  }
  throw new Error(
    `${dir} is not a finished backup: its ${MANIFEST} is missing or damaged.`,
  );
};

/** Returns the manifest, once every file has been found to be as it was saved. */
export const verifyBackup = async folder => {
  const manifest = await readManifest(folder.dataDir);
  const digests = await digestsOf(folder, manifest.photos);
  for (const name of Object.keys({ ...manifest.sha256, ...digests })) {
    if (digests[name] && digests[name] === manifest.sha256[name]) continue;
    throw new Error(
      `The backup is damaged: ${name} ${digests[name] ? 'has changed' : 'is missing'}.`,
    );
  }
  return manifest;
};
