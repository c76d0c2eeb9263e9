import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** Serialises and compresses a public answer once, harder than a request could wait for. */
export const prepareJson = async value => {
  const identity = Buffer.from(JSON.stringify(value));
  const digest = createHash('sha256').update(identity).digest('base64url');
  return {
    // From the content, so every process agrees and an import that changes nothing here costs no download.
    tag: `"${digest.slice(0, 22)}"`,
    bodies: {
      br: await brotli(identity),
      gzip: await gzip(identity, { level: zlib.constants.Z_BEST_COMPRESSION }),
      identity,
    },
  };
};

export const sendPrepared = ({ headers }, reply, { tag, bodies }) => {
  reply.headers({
    etag: `W/${tag}`,
    'cache-control': 'public, no-cache',
    vary: 'accept-encoding',
  });
  if (headers['if-none-match']?.includes(tag)) return reply.code(304).send();
  const encoding = negotiate(headers['accept-encoding'] ?? '', ['br', 'gzip']);
  if (encoding) reply.header('content-encoding', encoding);
  return reply
    .type('application/json; charset=utf-8')
    .send(bodies[encoding ?? 'identity']);
};
