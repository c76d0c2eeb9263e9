import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '..');

/** Says what is about to happen, runs npm in the project's root, and ends this process if it fails. */
export const npm = (announcement, command) => {
  console.log(`\n${announcement}`);
  // A shell finds npm on Windows too.
  const { status } = spawnSync(`npm ${command}`, {
    cwd: ROOT,
    stdio: 'inherit',
    shell: true,
  });
  if (status !== 0) process.exit(status ?? 1);
};
