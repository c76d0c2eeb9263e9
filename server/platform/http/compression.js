import { gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';

const FROM_CHARACTERS = 512;
const OPTIONS = { level: 4, chunkSize: 4096 };

/**
 * Compresses JSON answers; files and prepared answers are not strings, and bring their own encoding. A page takes a
 * tenth of a millisecond, which is an eighth of what setting up a stream for it costs.
 */
export const compressAnswers = app =>
  app.addHook('onSend', ({ headers }, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < FROM_CHARACTERS)
      return done();
    reply.header('vary', 'accept-encoding');
    if (!negotiate(headers['accept-encoding'] ?? '', ['gzip'])) return done();
    reply.header('content-encoding', 'gzip');
    return done(null, gzipSync(payload, OPTIONS));
  });
