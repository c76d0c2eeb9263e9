import { on, once } from 'node:events';
import WebSocket from 'ws';

/** Opens /events on a server's address. `next()` gives each message in turn, and `closed` the close code. */
export const openSocket = async (address, options) => {
  const socket = new WebSocket(`${address}/events`, options);
  const messages = on(socket, 'message');
  const closed = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    closed,
    next: async () => JSON.parse((await messages.next()).value[0]),
  };
};

/** The same, once the server has accepted the user's token. */
export const listenAs = async (address, { token }, options) => {
  const client = await openSocket(address, options);
  client.socket.send(JSON.stringify({ token }));
  const answer = await Promise.race([client.next(), client.closed]);
  if (answer.type !== 'ready') throw new Error(`Socket refused: ${answer}`);
  return client;
};
