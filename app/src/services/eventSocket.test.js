import { HEARTBEAT_MS } from '@feria/domain/notifications';
import { keepSocketOpen } from './eventSocket';

// The phone's socket, worked by hand. LiveNotifications' tests use the real server.
const sockets = [];
const onLive = jest.fn();
const onNotification = jest.fn();
let stop;

const serverSays = message =>
  sockets.at(-1).onmessage({ data: JSON.stringify(message) });

const msUntilNextAttempt = () => {
  const [count, start] = [sockets.length, Date.now()];
  while (sockets.length === count) jest.advanceTimersToNextTimer();
  return Date.now() - start;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets.length = 0;
  global.WebSocket = class {
    send = jest.fn();
    close = jest.fn();
    constructor(url) {
      sockets.push(Object.assign(this, { url }));
    }
  };
  stop = keepSocketOpen('secret', { onLive, onNotification });
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('the token goes in the first message, and only notifications are passed on', () => {
  const [socket] = sockets;
  socket.onopen();
  expect(socket.url).toMatch(/^ws.*\/events$/);
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
  serverSays({ type: 'ready' });
  serverSays({ type: 'heartbeat' });
  serverSays({ type: 'like', id: '7' });
  expect(onNotification.mock.calls).toEqual([[{ type: 'like', id: '7' }]]);
});

test('each failure doubles the wait up to a minute, and a success starts it afresh', () => {
  const failAndWait = () => {
    sockets.at(-1).onclose();
    return msUntilNextAttempt() / 1000;
  };
  expect(Array.from({ length: 8 }, failAndWait)).toEqual([
    1, 2, 4, 8, 16, 32, 60, 60,
  ]);
  serverSays({ type: 'ready' });
  expect(failAndWait()).toBe(1);
  expect(onLive.mock.calls).toEqual([[true], [false]]);
});

test('heartbeats keep a socket, and silence replaces it', () => {
  serverSays({ type: 'ready' });
  for (let beat = 0; beat < 5; beat++) {
    jest.advanceTimersByTime(HEARTBEAT_MS);
    serverSays({ type: 'heartbeat' });
  }
  expect(sockets).toHaveLength(1);
  expect(msUntilNextAttempt()).toBeLessThan(3 * HEARTBEAT_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(onLive).toHaveBeenLastCalledWith(false);
});

test('stopping leaves nothing waiting', () => {
  sockets[0].onclose();
  stop();
  expect(jest.getTimerCount()).toBe(0);
});
