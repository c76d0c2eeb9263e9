import { once } from 'node:events';
import { connect } from 'node:net';

const parseAnswer = text => {
  const [head, body] = text.split('\r\n\r\n');
  const [statusLine, ...lines] = head.split('\r\n');
  const headers = Object.fromEntries(
    new Headers(lines.map(line => line.split(/: (.*)/, 2))),
  );
  return {
    status: Number(statusLine.split(' ')[1]),
    headers,
    body: /json/.test(headers['content-type']) ? JSON.parse(body) : body,
  };
};

/** The start of a request, for what no HTTP client would send. */
export const requestHead = (line, ...headers) =>
  [`${line} HTTP/1.1`, 'host: feria', ...headers, '', ''].join('\r\n');

/** A bare connection to a test server. `answer()` gives the last answer on it, once the server has hung up. */
export const openWire = async address => {
  const socket = connect(new URL(address).port, '127.0.0.1');
  await once(socket, 'connect');
  let text = '';
  socket.on('data', chunk => (text += chunk)).on('error', () => {});
  const closed = new Promise(resolve => socket.once('close', resolve));
  return {
    socket,
    closed,
    answer: () =>
      closed.then(() => parseAnswer(text.slice(text.lastIndexOf('HTTP/1.1 ')))),
  };
};
