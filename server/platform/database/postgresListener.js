import { EventEmitter } from 'node:events';
import pg from 'pg';

const RECONNECT_MS = 1000;

/** One connection that LISTENs for the whole process, and comes back after the database does. */
export const createListener = (settings, { log }) => {
  const listeners = new EventEmitter();
  let connecting = null;
  let retry = null;
  let stopped = false;

  const subscribe = (client, channel) =>
    client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);

  const connect = async () => {
    const client = new pg.Client(settings);
    client.on('error', err =>
      log.warn({ err }, 'lost the connection that listens for signals'),
    );
    client.on('notification', ({ channel, payload }) =>
      listeners.emit(channel, JSON.parse(payload)),
    );
    client.on('end', () => {
      if (!stopped) retry = setTimeout(reconnect, RECONNECT_MS);
    });
    await client.connect();
    for (const channel of listeners.eventNames())
      await subscribe(client, channel);
    return client;
  };

  const reconnect = () => {
    connecting = connect();
    // A failed attempt ends its client, which schedules the next one.
    connecting.catch(() => {});
  };

  return {
    listen: async (channel, listener) => {
      connecting ??= connect();
      const client = await connecting;
      listeners.on(channel, listener);
      await subscribe(client, channel);
    },
    stop: async () => {
      stopped = true;
      clearTimeout(retry);
      const client = await connecting?.catch(() => null);
      await client?.end();
    },
  };
};
