import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

const debianFolders = () =>
  existsSync(DEBIAN_FOLDER)
    ? readdirSync(DEBIAN_FOLDER).map(version =>
        path.join(DEBIAN_FOLDER, version, 'bin'),
      )
    : [];

/** The folder of PostgreSQL's server programs, if they are installed. */
export const POSTGRES_BIN = [
  ...process.env.PATH.split(path.delimiter),
  ...debianFolders(),
].find(folder =>
  ['initdb', 'pg_ctl'].every(program => existsSync(path.join(folder, program))),
);

const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

// PostgreSQL refuses to run as root.
const unprivileged = () => {
  if (process.getuid?.() !== 0) return null;
  const idOf = flag => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
};

/** A throwaway PostgreSQL server on loopback, for tests and benchmarks. `settings` are its `name=value` options. */
export const startPostgres = async (settings = []) => {
  const dir = mkdtempSync(path.join(tmpdir(), 'feria-postgres-'));
  const owner = unprivileged();
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const port = await freePort();
  const data = ['--pgdata', path.join(dir, 'data')];
  const run = (program, ...args) =>
    execFileSync(path.join(POSTGRES_BIN, program), [...data, ...args], {
      ...owner,
      cwd: dir,
      stdio: 'pipe',
    });

  const all = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    ...settings,
  ];
  const options = all.map(setting => `-c ${setting}`).join(' ');
  const start = () =>
    run(
      'pg_ctl',
      'start',
      '--wait',
      '--log',
      path.join(dir, 'log'),
      '--options',
      options,
    );
  const stop = () => run('pg_ctl', 'stop', '--mode', 'immediate');

  run(
    'initdb',
    '--username',
    'postgres',
    '--auth',
    'trust',
    '--encoding',
    'UTF8',
    '--no-sync',
  );
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => {
      stop();
      rmSync(dir, { recursive: true });
    },
  };
};
