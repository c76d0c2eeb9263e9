// Installs and builds whatever is missing or out of date. It runs before any package exists, so it imports none.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { npm, ROOT } from './npm.js';

const INSTALLED = path.join(ROOT, 'node_modules/.feria-lock');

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

await import('./prepare.js');
