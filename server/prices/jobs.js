import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { DAY } from '@feria/domain/time';
import { ApiError } from '../platform/errors.js';
import { spend } from '../platform/limits.js';
import { sendPriceAlerts } from './alerts.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** True for one caller in 24 hours, among all the processes on the database. */
const claimDailySync = async ({ db, clock }) => {
  const now = clock.now();
  const use = { key: 'price_sync', limit: 1, now, windowEnd: now + DAY };
  try {
    await db.transaction(tx => spend(tx, use));
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
};

/**
 * Starts `feria prices sync` and does not wait for it: in a process of its own, a large workbook takes neither the
 * server's time nor its memory. Its report joins the server's log.
 */
export const startDailySync = async context => {
  const { config, log } = context;
  if (config.priceSync !== 'daily' || !(await claimDailySync(context))) return;
  const env = {
    ...process.env,
    DATA_DIR: config.dataDir,
    DATABASE_URL: config.databaseUrl ?? '',
    SIPA_URL: config.sipaUrl,
    PINK_SHEET_PAGE_URL: config.pinkSheetPageUrl,
  };
  const stdio = ['ignore', process.stderr.fd, process.stderr.fd];
  spawn(process.execPath, [CLI, 'prices', 'sync'], { env, stdio })
    .on('error', err => log.error({ err }, 'could not start the price sync'))
    .on('exit', code => {
      if (code !== 0) log.warn('the price sync did not import every source');
    })
    .unref();
};

// An import sends its own alerts. The job covers one that died between publishing and sending them.
export const priceJobs = [sendPriceAlerts, startDailySync];
