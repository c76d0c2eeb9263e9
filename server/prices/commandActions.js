import { remark, say } from '../platform/terminal.js';
import { listHolds, releasePoint } from './import/holds.js';
import { importFile } from './import/importFile.js';
import { describeHold, describeImport } from './import/report.js';
import { loadStarterPrices } from './startup.js';
import { priceSources, syncSource } from './sync.js';

/** Reports one import. A failure takes one line and the exit code, and does not stop the files after it. */
const reportOn = async (name, attempt) => {
  try {
    const result = await attempt(step => remark(`${name}: ${step}`));
    if (result) describeImport(name, result).forEach(say);
    else say(`${name}: no change since the last sync`);
  } catch (error) {
    remark(`feria: ${name}: ${error.message}`);
    process.exitCode = 1;
  }
};

export const importFiles = async (context, files, { dryRun }) => {
  if (!dryRun) await loadStarterPrices(context);
  for (const file of files)
    await reportOn(file, onProgress =>
      importFile(context, file, { dryRun, onProgress }),
    );
};

export const syncSources = async context => {
  await loadStarterPrices(context);
  for (const source of priceSources(context.config))
    await reportOn(source.name, onProgress =>
      syncSource(context, source, { onProgress }),
    );
};

export const showHolds = async ({ db }) => {
  const holds = await listHolds(db);
  if (holds.length === 0) say('No price is held.');
  holds.map(describeHold).forEach(say);
};

export const release = async (context, seriesId, month) => {
  await releasePoint(context, { seriesId, month });
  say(`Released ${seriesId} for ${month}.`);
};
