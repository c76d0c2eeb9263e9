// The test server as a child process, for the app's Jest tests, which cannot load its native modules.
import { startTestServer, runningClock } from './testServer.js';

const server = await startTestServer(null, {
  starterPrices: true,
  clock: runningClock(),
  env: JSON.parse(process.argv[2]),
});
const address = await server.listen();

const COMMANDS = {
  signUpModerator: server.signUpModerator,
  signUpPress: server.signUpPress,
  advance: ms => {
    server.clock.advance(ms);
    return server.runJobs();
  },
};

process.on('message', async ({ command, argument }) =>
  process.send({ result: await COMMANDS[command](argument) }),
);
process.on('disconnect', server.close);
process.send({ address });
