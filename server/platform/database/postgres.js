import pg from 'pg';
import { sql } from '../sql.js';
import { createListener } from './postgresListener.js';
import { bindable, rowReader } from './rows.js';

const APPLICATION = 'feria';
const MAX_PREPARED = 500;
const MAX_PREPARED_LENGTH = 4000;
const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 4;

// Ids, instants and counts are bigint, and all lie well inside a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const createExecutor = () => {
  const prepared = new Map();
  const statementFor = text => {
    if (
      !prepared.has(text) &&
      prepared.size < MAX_PREPARED &&
      text.length < MAX_PREPARED_LENGTH
    ) {
      prepared.set(text, { name: `s${prepared.size}` });
    }
    return prepared.get(text) ?? {};
  };
  return async (client, { text, values }) => {
    const statement = statementFor(text);
    const result = await client.query({
      name: statement.name,
      text,
      values: bindable(values),
      rowMode: 'array',
    });
    statement.read ??= rowReader(result.fields.map(field => field.name));
    return { rows: result.rows.map(statement.read), changes: result.rowCount };
  };
};

const settingsFor = ({ databaseUrl }) => ({
  connectionString: databaseUrl,
  application_name: APPLICATION,
  types,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

async function* readBatches(client, { text, values }, size) {
  await client.query(`DECLARE batches CURSOR FOR ${text}`, bindable(values));
  for (;;) {
    const { rows, fields } = await client.query({
      text: `FETCH ${size} FROM batches`,
      rowMode: 'array',
    });
    if (rows.length === 0) break;
    yield rows.map(rowReader(fields.map(field => field.name)));
  }
  await client.query('CLOSE batches');
}

/** A server always has a connection open: the one that listens for signals. */
export const isInUse = async config => {
  const client = new pg.Client(settingsFor(config));
  await client.connect();
  const { rowCount } = await client
    .query(
      sql`SELECT 1 FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = ${APPLICATION} AND pid <> pg_backend_pid()`,
    )
    .finally(() => client.end());
  return rowCount > 0;
};

export const open = (config, { log }) => {
  const settings = settingsFor(config);
  const pool = new pg.Pool({ ...settings, max: 10, idleTimeoutMillis: 60_000 });
  // Without a listener, a dropped connection would end the process. Its queries fail by themselves.
  pool.on('connect', client => client.on('error', () => {}));
  pool.on('error', err =>
    log.warn({ err }, 'lost an idle database connection'),
  );
  const listener = createListener(settings, { log });
  const execute = createExecutor();

  const queriesOn = client => ({
    all: async query => (await execute(client, query)).rows,
    get: async query => (await execute(client, query)).rows[0],
    run: async query => (await execute(client, query)).changes,
  });

  const transactionOn = client => ({
    ...queriesOn(client),
    batches: (query, size) => readBatches(client, query, size),
    exec: script => client.query(script),
    lock: name =>
      execute(client, sql`SELECT pg_advisory_xact_lock(hashtext(${name}))`),
    signal: (channel, payload) =>
      execute(
        client,
        sql`SELECT pg_notify(${channel}, ${JSON.stringify(payload)})`,
      ),
  });

  const attempt = async (work, begin = 'BEGIN') => {
    const client = await pool.connect();
    let broken;
    try {
      await client.query(begin);
      const result = await work(transactionOn(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(cause => (broken = cause));
      throw error;
    } finally {
      client.release(broken);
    }
  };

  const transaction = async (work, triesLeft = DEADLOCK_TRIES) => {
    try {
      return await attempt(work);
    } catch (error) {
      if (error.code !== DEADLOCK || triesLeft === 1) throw error;
      return transaction(work, triesLeft - 1);
    }
  };

  return {
    engine: 'postgres',
    ...queriesOn(pool),
    transaction,
    snapshot: work =>
      attempt(work, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY'),
    listen: listener.listen,
    close: async () => {
      await listener.stop();
      await pool.end();
    },
  };
};
