import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** The PostgreSQL server on which tests make their databases. Without it they run on SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const administer = async (serverUrl, statement) => {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty data folder and, given a PostgreSQL server, an empty database: `env` points Feria at them. */
export const createStorage = async ({ postgresUrl = POSTGRES_URL } = {}) => {
  const dir = await mkdtemp(path.join(tmpdir(), 'feria-'));
  const name = `feria_test_${randomBytes(6).toString('hex')}`;
  if (postgresUrl) await administer(postgresUrl, `CREATE DATABASE ${name}`);
  return {
    dir,
    env: {
      DATA_DIR: path.join(dir, 'data'),
      DATABASE_URL: postgresUrl ? new URL(name, postgresUrl).href : '',
      MEDIA_DIR: '',
      PRICE_SYNC: 'off',
    },
    remove: async () => {
      if (postgresUrl)
        await administer(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await rm(dir, { recursive: true, force: true });
    },
  };
};
