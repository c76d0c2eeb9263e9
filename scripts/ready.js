// Installs and builds whatever is missing or out of date. It runs before any package exists, so it imports none.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const INSTALLED = path.join(ROOT, 'node_modules/.feria-lock');
const APP_SOURCES = [
  'app/App.js',
  'app/vite.config.mjs',
  'app/src',
  'app/web',
  'domain',
  'package-lock.json',
];

const npm = (announcement, command) => {
  console.log(`\n${announcement}`);
  // A shell finds npm on Windows too.
  const { status } = spawnSync(`npm ${command}`, {
    cwd: ROOT,
    stdio: 'inherit',
    shell: true,
  });
  if (status !== 0) process.exit(status ?? 1);
};

const changedAt = name => {
  const file = path.join(ROOT, name);
  if (!existsSync(file)) return 0;
  const stats = statSync(file);
  const inside = stats.isDirectory()
    ? readdirSync(file).map(child => changedAt(path.join(name, child)))
    : [];
  return Math.max(stats.mtimeMs, ...inside);
};

const lockDigest = createHash('sha256')
  .update(readFileSync(path.join(ROOT, 'package-lock.json')))
  .digest('hex');

if (!existsSync(INSTALLED) || readFileSync(INSTALLED, 'utf8') !== lockDigest) {
  npm(
    'Installing packages. The first time takes a few minutes.',
    'ci --include=dev --foreground-scripts',
  );
  writeFileSync(INSTALLED, lockDigest);
}

if (
  Math.max(...APP_SOURCES.map(changedAt)) > changedAt('app/dist/index.html')
) {
  npm('Building the web app.', 'run build');
}
