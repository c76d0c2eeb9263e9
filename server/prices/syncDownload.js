import { version } from '../version.js';

const NOT_MODIFIED = 304;

const explain = (url, error) =>
  new Error(
    error.name === 'TimeoutError'
      ? `${url} took too long to answer`
      : `could not download ${url}: ${error.cause?.message || error.cause?.code || error.message}`,
  );

async function* readBody(response, { url, maxBytes }) {
  let size = 0;
  try {
    for await (const chunk of response.body) {
      size += chunk.length;
      if (size > maxBytes)
        throw new Error(`it is larger than ${maxBytes / 1024 / 1024} MB`);
      yield chunk;
    }
  } catch (error) {
    throw explain(url, error);
  }
}

/**
 * Starts a download: `{ body, validators }`, where `body` yields the bytes. Given an earlier download's validators as
 * `unless`, it returns null if the file has not changed since.
 */
export const download = async (url, { timeoutMs, maxBytes, unless }) => {
  const { etag, lastModified } = unless ?? {};
  const response = await fetch(url, {
    signal: AbortSignal.timeout(timeoutMs),
    headers: {
      'user-agent': `Feria/${version}`,
      ...(etag && { 'if-none-match': etag }),
      ...(lastModified && { 'if-modified-since': lastModified }),
    },
  }).catch(error => {
    throw explain(url, error);
  });
  if (unless && response.status === NOT_MODIFIED) return null;
  if (response.status !== 200) {
    await response.body?.cancel();
    throw new Error(`${url} answered ${response.status}`);
  }
  return {
    body: readBody(response, { url, maxBytes }),
    validators: {
      etag: response.headers.get('etag'),
      lastModified: response.headers.get('last-modified'),
    },
  };
};
