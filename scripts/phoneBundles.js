// Makes both release bundles and compiles them to Hermes bytecode, as a phone build would.
// It needs no SDK, and catches imports and syntax that only a browser accepts.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MAX_BYTECODE = 4_500_000;
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const app = fileURLToPath(new URL('../app/', import.meta.url));
const { resolve } = createRequire(app);
const inPackage = (name, file) =>
  path.join(path.dirname(resolve(`${name}/package.json`)), file);

const run = (program, args) =>
  execFileSync(program, args, {
    cwd: app,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const megabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

const build = (platform, folder) => {
  const bundle = path.join(folder, `${platform}.js`);
  const bytecode = path.join(folder, `${platform}.hbc`);
  // Gradle and Xcode leave minifying to Hermes too.
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    ...`bundle --platform ${platform} --entry-file index.js`.split(' '),
    ...['--dev', 'false', '--minify', 'false', '--bundle-output', bundle],
    ...['--assets-dest', folder],
  ]);
  run(inPackage('hermes-compiler', `hermesc/${HERMESC}`), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    bundle,
  ]);
  return { script: statSync(bundle).size, compiled: statSync(bytecode).size };
};

const folder = mkdtempSync(path.join(tmpdir(), 'feria-bundles-'));
try {
  for (const platform of ['android', 'ios']) {
    const { script, compiled } = build(platform, folder);
    console.log(
      `${platform}: ${megabytes(compiled)} of bytecode, from ${megabytes(script)} of JavaScript`,
    );
    if (compiled > MAX_BYTECODE) {
      console.error(`That is over the limit of ${megabytes(MAX_BYTECODE)}.`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(folder, { recursive: true });
}
