import { HEARTBEAT_MS } from '@feria/domain/notifications';
import { WebSocketServer } from 'ws';
import { refuseConnection } from '../platform/http/errorReplies.js';
import { CLOSE_UNAUTHORIZED, createAudience } from './audience.js';

const GREETING_DEADLINE_MS = 10_000;
const MAX_MESSAGE_BYTES = 1024;
const CLOSE_WAIT_MS = 2000;
const CLOSE_GOING_AWAY = 1001;
const CLOSE_SERVER_ERROR = 1011;
const CLOSE_TOO_LATE = 4408;

const READY = JSON.stringify({ type: 'ready' });
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' });

const tokenIn = message => {
  try {
    const { token } = JSON.parse(message);
    return typeof token === 'string' ? token : '';
  } catch {
    return '';
  }
};

// Two signals, because each side can see only one: phones answer a ping by themselves, but never tell the app.
const startHeartbeat = (clients, greeted, everyMs) => {
  const silent = new WeakSet();
  return setInterval(() => {
    for (const socket of clients) {
      if (silent.has(socket)) {
        socket.terminate();
        continue;
      }
      silent.add(socket);
      socket.once('pong', () => silent.delete(socket));
      socket.ping();
      // A client's first message is always the answer to its token.
      if (greeted.has(socket)) socket.send(HEARTBEAT);
    }
  }, everyMs).unref();
};

/**
 * Serves the WebSocket /events on an HTTP server, and returns the function that closes it. This is `ws` itself:
 * Fastify's plugin would keep a whole request and reply in memory for as long as each socket lives.
 */
export const serveEvents = async (
  server,
  context,
  { heartbeatMs = HEARTBEAT_MS, deadlineMs = GREETING_DEADLINE_MS } = {},
) => {
  const audience = await createAudience(context);
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/events',
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: CLOSE_WAIT_MS,
  });

  const greeted = new WeakSet();
  const greet = async (socket, message) => {
    try {
      if (!(await audience.admit(socket, tokenIn(message))))
        return socket.close(CLOSE_UNAUTHORIZED);
      socket.send(READY);
      greeted.add(socket);
    } catch (err) {
      context.log.error({ err }, 'could not check a socket’s token');
      socket.close(CLOSE_SERVER_ERROR);
    }
  };

  const accept = socket => {
    const deadline = setTimeout(() => socket.close(CLOSE_TOO_LATE), deadlineMs);
    deadline.unref();
    // A client's bad frame closes its socket, and needs nothing more.
    socket.on('error', () => {});
    socket.once('message', message => {
      clearTimeout(deadline);
      greet(socket, message);
    });
  };

  sockets.on('wsClientError', refuseConnection);
  server.on('upgrade', (request, connection, head) =>
    sockets.shouldHandle(request)
      ? sockets.handleUpgrade(request, connection, head, accept)
      : refuseConnection(new Error('No socket at this path'), connection),
  );
  const heartbeat = startHeartbeat(sockets.clients, greeted, heartbeatMs);

  return async () => {
    clearInterval(heartbeat);
    sockets.close();
    sockets.clients.forEach(socket => socket.close(CLOSE_GOING_AWAY));
  };
};
