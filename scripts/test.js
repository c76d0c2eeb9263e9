// Runs every suite that this machine can, or those named: `npm test -- server app`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { CHROMIUM } from '../e2e/support/browser.js';
import { needsSharedFiles } from '../server/testing/sharedFiles.js';
import { ROOT } from './npm.js';
import { POSTGRES_BIN, startPostgres } from './postgres.js';

const node = async (args, options) => {
  const [code] = await once(
    spawn(process.execPath, args, { cwd: ROOT, stdio: 'inherit', ...options }),
    'exit',
  );
  return code === 0;
};

const nodeTests = (folders, env) => {
  const files = folders.flatMap(folder =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter(name => /\.test\.m?js$/.test(name))
      .map(name => path.join(folder, name)),
  );
  return node(['--test', '--test-reporter=spec', ...files], {
    env: { ...process.env, TEST_DATABASE_URL: '', ...env },
  });
};

const NO_POSTGRES =
  !POSTGRES_BIN &&
  !process.env.TEST_DATABASE_URL &&
  'PostgreSQL is not installed';

const onPostgres = async folders => {
  if (process.env.TEST_DATABASE_URL) return nodeTests(folders, process.env);
  const postgres = await startPostgres(['fsync=off']);
  return nodeTests(folders, { TEST_DATABASE_URL: postgres.url }).finally(
    postgres.remove,
  );
};

const SUITES = {
  server: {
    title: 'rules, and the server on SQLite',
    run: () => nodeTests(['domain', 'server']),
  },
  postgres: {
    title: 'the server on PostgreSQL',
    missing: NO_POSTGRES,
    run: () => onPostgres(['server']),
  },
  drills: {
    title: 'crashes, outages and every route, on SQLite',
    run: () => nodeTests(['drills']),
  },
  'drills-postgres': {
    title: 'crashes, outages and every route, on PostgreSQL',
    missing: NO_POSTGRES,
    run: () => onPostgres(['drills']),
  },
  app: {
    title: 'the app in Jest, as iOS and as Android',
    run: () =>
      node([createRequire(import.meta.url).resolve('jest/bin/jest')], {
        cwd: path.join(ROOT, 'app'),
      }),
  },
  native: {
    title: 'the Android and iOS projects',
    run: () => nodeTests(['app/native-checks']),
  },
  browser: {
    title: 'the app in Chromium',
    missing: !CHROMIUM && 'Chromium is not installed',
    run: () => nodeTests(['e2e']),
  },
};

const asked = process.argv.slice(2);
if (asked.some(name => !(name in SUITES))) {
  console.error(`The suites are ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

const outcomes = [];
for (const name of asked.length > 0 ? asked : Object.keys(SUITES)) {
  const { title, missing, run } = SUITES[name];
  if (!missing) console.log(`\n=== Testing ${title}\n`);
  const hasPassed = missing ? !process.env.REQUIRE_ALL_SUITES : await run();
  if (!hasPassed) process.exitCode = 1;
  outcomes.push(
    missing
      ? `skipped  ${title}: ${missing}`
      : `${hasPassed ? 'passed' : 'FAILED'}   ${title}`,
  );
}
if (needsSharedFiles.skip)
  outcomes.push(
    `skipped  the tests over the publishers' full files: ${needsSharedFiles.skip}`,
  );
console.log(`\n${outcomes.join('\n')}`);
