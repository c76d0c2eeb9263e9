// What the operator's commands check before they act, and the lines that they print.
import { withContext } from '../platform/context.js';
import { isDatabaseInUse } from '../platform/database/index.js';
import { makeBackup } from './backup.js';
import { configOfFolder, verifyBackup } from './backupFolder.js';
import { holdsData } from './catalog.js';
import { copyDatabase } from './copyDatabase.js';
import { restoreBackup } from './restore.js';

const describeRows = counts => {
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  return `${total} rows (${counts.users} users, ${counts.orders} orders)`;
};

const requireStopped = async (config, because) => {
  if (await isDatabaseInUse(config))
    throw new Error(`Stop Feria first: ${because}.`);
};

// With a wrong setting, a nightly job would otherwise go on saving an empty database.
const withSource = (config, work) =>
  withContext(async context => {
    if (await holdsData(context.db)) return work(context);
    const place = config.databaseUrl ? 'DATABASE_URL' : config.dataDir;
    throw new Error(
      `There is no data at ${place}. Use the same DATA_DIR and DATABASE_URL as the server.`,
    );
  }, config);

export const backup = (config, dir) =>
  withSource(config, async context => {
    const { counts, photos, lostPhotos } = await makeBackup(context, dir);
    const saved = `Saved ${describeRows(counts)} and ${photos.length} photos in ${dir}.`;
    if (lostPhotos.length === 0) return [saved];
    throw new Error(
      `${saved} But ${lostPhotos.length} photos in use, such as ${lostPhotos[0]}, are missing from ${config.mediaDir}. Check MEDIA_DIR.`,
    );
  });

export const restore = async (config, dir, { overwrite }) => {
  const folder = configOfFolder(dir, config);
  if (folder.dataDir === config.dataDir)
    throw new Error('DATA_DIR must be another folder than the backup.');
  const manifest = await verifyBackup(folder);
  await requireStopped(config, 'it is using the database to be restored');
  return withContext(async context => {
    if (!overwrite && (await holdsData(context.db)))
      throw new Error(
        'The database already holds data. To replace all of it with the backup, add --overwrite.',
      );
    const counts = await restoreBackup(context, folder, manifest);
    return [
      `Restored ${describeRows(counts)} and ${manifest.photos.length} photos, as they were at ${manifest.createdAt}.`,
    ];
  }, config);
};

export const copyToPostgres = async (config, databaseUrl) => {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl))
    throw new Error('The URL must begin with postgres://.');
  await requireStopped(
    config,
    'what it wrote from now on would be left behind',
  );
  const copyFrom = source => async target => {
    if (await holdsData(target.db))
      throw new Error('That database already holds data. Give an empty one.');
    return copyDatabase(source.db, target.db);
  };
  const counts = await withSource(config, source =>
    withContext(copyFrom(source), { ...config, databaseUrl }),
  );
  return [
    `Copied ${describeRows(counts)}. The counts of all ${Object.keys(counts).length} tables match.`,
    `Set DATABASE_URL to that URL and start Feria. The photos stay in ${config.mediaDir}.`,
  ];
};
