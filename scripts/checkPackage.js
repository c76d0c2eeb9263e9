// Installs Feria in an empty folder, as an operator would, and checks that it serves.
// It installs what `npm pack` makes or, with --git, the last commit by its git URL.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { uploadPhoto } from '../server/testing/photos.js';
import { serveFeria } from '../server/testing/processes.js';
import { createStorage } from '../server/testing/storage.js';
import { ROOT } from './npm.js';

const { values: options } = parseArgs({
  options: { git: { type: 'boolean' } },
});
const storage = await createStorage({ postgresUrl: null });
const folder = storage.dir;
const installed = name => path.join(folder, 'node_modules', name);
const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, stdio: 'inherit' });

const pack = () => {
  run(ROOT, 'npm', 'pack', '--loglevel=warn', '--pack-destination', folder);
  return path.join(folder, readdirSync(folder)[0]);
};

const checkContents = () => {
  for (const name of ['react-native', 'react', 'vite'])
    assert.ok(!existsSync(installed(name)), `${name} was installed`);
  const tests = ['feria/server', 'feria/node_modules/@feria/domain']
    .flatMap(part => readdirSync(installed(part), { recursive: true }))
    .filter(file => /\btest/.test(file));
  assert.deepEqual(tests, []);
};

const checkAnswers = async ({ guest, signUp }) => {
  const { body: crops } = await guest.get('/crops');
  assert.ok(crops.items.filter(crop => crop.latestPrice > 0).length > 140);
  const { body: page } = await guest.get('/');
  const [script] = /\/app\/assets\/[\w-]+\.js/.exec(page);
  assert.equal((await guest.get(script)).status, 200);
  const photo = await uploadPhoto(await signUp('ana'));
  assert.equal((await guest.get(photo.url)).status, 200);
};

try {
  const source = options.git ? `git+${pathToFileURL(ROOT)}` : pack();
  run(folder, 'npm', 'install', '--prefix', folder, '--no-audit', source);
  checkContents();
  run(folder, 'npx', '--no', '--', 'feria', '--version');

  const startedAt = performance.now();
  const server = await serveFeria(storage.env, {
    cli: installed('.bin/feria'),
  });
  const startMs = Math.round(performance.now() - startedAt);
  await checkAnswers(server).finally(server.stop);
  console.log(
    `Installed from ${source}. It started in ${startMs} ms, and serves prices, photos and the web app.`,
  );
} finally {
  await storage.remove();
}
