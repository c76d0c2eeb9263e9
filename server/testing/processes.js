import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createClient, sendByHttp, signUp } from './client.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Runs `feria …args` to its end: `{ code, stdout, stderr }`. */
export const runFeria = (args, env) =>
  new Promise(resolve => {
    const options = { env: { ...process.env, ...env }, maxBuffer: Infinity };
    execFile(
      process.execPath,
      [CLI, ...args],
      options,
      (error, stdout, stderr) =>
        resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });

/** Starts `feria serve` as its own process on a free loopback port. */
export const serveFeria = async (env, { cli = CLI } = {}) => {
  const child = spawn(process.execPath, [cli, 'serve'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (output += chunk));

  const address = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const match = /running at (\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
    exited.then(() => reject(new Error(`feria serve ended: ${output}`)));
  });

  const send = sendByHttp(address);
  return {
    address,
    pid: child.pid,
    output: () => output,
    guest: createClient(send),
    withToken: token => createClient(send, token),
    signUp: username => signUp(send, username),
    /** Resolves to the exit code. */
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
