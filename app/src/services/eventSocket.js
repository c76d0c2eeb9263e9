import { HEARTBEAT_MS } from '@feria/domain/notifications';
import { socketUrl } from './serverAddress';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const SILENCE_MS = 2 * HEARTBEAT_MS + 10_000;

// The spread keeps every phone from coming back in the same instant after the server restarts.
const retryDelay = failures =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) *
  (0.5 + Math.random() / 2);

/**
 * Keeps a socket to /events open, and returns the function that ends it. Calls `onLive(true)` each time the server
 * accepts the token, `onLive(false)` when that connection is lost, `onNotification` with each that arrives, and
 * `onCount` with the number unread when some have been taken back.
 */
export const keepSocketOpen = (token, { onLive, onNotification, onCount }) => {
  let socket;
  let timer;
  let failures = 0;
  let isLive = false;

  const schedule = (action, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  };

  // A dead connection can take minutes to report that it closed, so nothing waits for that.
  const drop = () => {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };

  const retry = () => {
    drop();
    schedule(connect, retryDelay(failures++));
    if (isLive) onLive((isLive = false));
  };

  const receive = ({ data }) => {
    schedule(retry, SILENCE_MS);
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      failures = 0;
      onLive((isLive = true));
    } else if (message.id) onNotification(message);
    else if ('unreadCount' in message) onCount(message.unreadCount);
  };

  const connect = () => {
    socket = new WebSocket(socketUrl('/events'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = receive;
    socket.onclose = retry;
    schedule(retry, SILENCE_MS);
  };

  connect();
  return drop;
};
