import { fork } from 'node:child_process';
import { once } from 'node:events';
import {
  createClient,
  sendByHttp,
  signUp,
} from '../../../server/testing/client';

/**
 * Gives a test file the real server, on a new database with the starter prices. Its users are API clients, as in
 * the server's tests. `advance(ms)` moves its clock and runs the timed jobs. `env` holds its settings.
 */
export const withServer = (env = {}) => {
  const server = {};
  let child;

  beforeAll(async () => {
    child = fork(
      require.resolve('../../../server/testing/forkedServer'),
      [JSON.stringify(env)],
      {
        execArgv: [],
      },
    );
    const [{ address }] = await once(child, 'message');
    const send = sendByHttp(address);
    const ask = async (command, argument) => {
      child.send({ command, argument });
      return (await once(child, 'message'))[0].result;
    };
    const asClient = user => ({ ...user, ...createClient(send, user.token) });
    process.env.FERIA_SERVER_URL = address;
    Object.assign(server, {
      address,
      guest: createClient(send),
      signUp: username => signUp(send, username),
      signUpModerator: username =>
        ask('signUpModerator', username).then(asClient),
      signUpPress: username => ask('signUpPress', username).then(asClient),
      advance: ms => ask('advance', ms),
    });
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return server;
};
