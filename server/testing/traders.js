import { startTestServer } from './testServer.js';
import { succeeded } from './deals.js';

/** A server with three traders. Scores are read as a guest, since a signed-in request counts as activity. */
export const startWithTraders = async t => {
  const server = await startTestServer(t);
  const profileOf = user =>
    succeeded(server.guest.get(`/users/${user.username}`));
  return {
    ...server,
    ana: await server.signUp('ana'),
    beto: await server.signUp('beto'),
    carla: await server.signUp('carla'),
    profileOf,
    scoresOf: (...users) =>
      Promise.all(users.map(async user => (await profileOf(user)).trustScore)),
  };
};
