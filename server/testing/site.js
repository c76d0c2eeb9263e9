import { readConfig } from '../platform/config.js';
import { withContext } from '../platform/context.js';
import { serveFeria } from './processes.js';
import { createStorage } from './storage.js';

/** A new database and media folder, on which `serve()` starts real `feria serve` processes. All go with the test `t`. */
export const createSite = async (t, options) => {
  const storage = await createStorage(options);
  // A killed server leaves its temporary files behind.
  const env = { ...storage.env, TMPDIR: storage.dir };
  const config = readConfig(env);
  const servers = [];
  const remove = async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await storage.remove();
  };
  t?.after(remove);
  return {
    dir: storage.dir,
    env,
    config,
    remove,
    serve: async () => {
      const server = await serveFeria(env);
      servers.push(server);
      return server;
    },
    /** Opens the database only for `work`: held open, it would spare a restarted server SQLite's crash recovery. */
    inspect: work => withContext(work, config),
  };
};
