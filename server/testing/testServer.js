import { buildApp } from '../app.js';
import { JOBS } from '../jobs.js';
import { readConfig } from '../platform/config.js';
import { openContext } from '../platform/context.js';
import { sql } from '../platform/sql.js';
import { loadStarterPrices } from '../prices/startup.js';
import { createClient, sendByInjection, signUp } from './client.js';
import { createStorage } from './storage.js';

// Noon in Ecuador, later than every price in the starter table.
const START = Date.parse('2027-01-06T17:00:00Z');

const stoppedClock = now => ({ now: () => now, advance: ms => (now += ms) });

/** For tests with an app, which reads the real time: a clock that runs, and can also be moved ahead. */
export const runningClock = (ahead = 0) => ({
  now: () => Date.now() + ahead,
  advance: ms => (ahead += ms),
});

/**
 * The real server on a new database, called through `inject`, with a clock that moves only by `clock.advance`.
 * It closes with the test `t`, when one is given.
 */
export const startTestServer = async (
  t,
  { starterPrices = false, clock = stoppedClock(START), env, logTo } = {},
) => {
  const storage = await createStorage();
  const context = await openContext({
    config: readConfig({ ...storage.env, ...env }),
    clock,
    logTo,
  });
  if (starterPrices) await loadStarterPrices(context);
  const app = await buildApp(context);
  const send = sendByInjection(app);

  const signUpWith = column => async username => {
    const user = await signUp(send, username);
    await context.db.run(
      sql`UPDATE users SET ${column} = 1 WHERE id = ${user.id}`,
    );
    return user;
  };

  const close = async () => {
    await app.close();
    await context.db.close();
    await storage.remove();
  };
  t?.after(close);

  return {
    ...context,
    context,
    app,
    storage,
    close,
    guest: createClient(send),
    withToken: token => createClient(send, token),
    signUp: username => signUp(send, username),
    signUpModerator: signUpWith(sql`is_admin`),
    signUpPress: signUpWith(sql`is_press`),
    listen: () => app.listen({ port: 0, host: '127.0.0.1' }),
    // Unlike the server's runner, this lets a job's failure fail the test.
    runJobs: async () => {
      for (const job of JOBS) await job(context);
    },
  };
};
