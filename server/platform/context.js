import pino from 'pino';
import { readConfig } from './config.js';
import { openDatabase } from './database/index.js';

// A query string can hold a position, and a database error's detail can quote a row: neither is logged.
const serializers = {
  req: request => ({
    method: request.method,
    route: request.routeOptions?.url,
  }),
  res: reply => ({ status: reply.statusCode }),
  err: error => ({ code: error.code, stack: error.stack }),
};

/** What every feature is handed: `{ config, db, clock, log }`. */
export const openContext = async ({
  config = readConfig(),
  clock = Date,
  logTo = process.stderr,
} = {}) => {
  const log = pino({ level: config.logLevel, serializers, base: null }, logTo);
  return { config, clock, log, db: await openDatabase(config, { log }) };
};

/** Runs one command against the configured database, or that of `config`, then closes it. */
export const withContext = async (work, config) => {
  const context = await openContext({ config });
  try {
    return await work(context);
  } finally {
    await context.db.close();
  }
};
