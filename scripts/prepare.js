// Builds the web app if it is missing or out of date. npm runs this after an install, and again before packing.
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { npm, ROOT } from './npm.js';

const APP_SOURCES = [
  'app/App.js',
  'app/vite.config.mjs',
  'app/src',
  'app/web',
  'domain',
  'package-lock.json',
];

const changedAt = name => {
  const file = path.join(ROOT, name);
  if (!existsSync(file)) return 0;
  const stats = statSync(file);
  const inside = stats.isDirectory()
    ? readdirSync(file).map(child => changedAt(path.join(name, child)))
    : [];
  return Math.max(stats.mtimeMs, ...inside);
};

if (
  Math.max(...APP_SOURCES.map(changedAt)) > changedAt('app/dist/index.html')
) {
  npm('Building the web app.', 'run build');
}
