// The phone's connection, between the app and the real server.
import { device } from '../device';

const realFetch = global.fetch;
const noAnswer = () => Promise.reject(new TypeError('Network request failed'));

global.fetch = async (request, options) => {
  // axios passes a Request. A test's own clients pass a URL, and are not on this phone.
  if (typeof request === 'string') return realFetch(request, options);
  const fate = device.isOnline
    ? device.fateOf({
        method: request.method,
        path: new URL(request.url).pathname,
      })
    : 'dropped';
  if (fate === 'dropped') return noAnswer();
  if (typeof fate === 'number')
    return new Response('<h1>Proxy error</h1>', { status: fate });
  const response = await realFetch(request, options);
  return fate === 'replyLost' ? noAnswer() : response;
};
