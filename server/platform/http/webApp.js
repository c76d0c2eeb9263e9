import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { PAGE_POLICY } from './securityHeaders.js';

const BUILD = fileURLToPath(new URL('../../../app/dist/', import.meta.url));
const PUBLIC = {
  config: { access: 'guest' },
  schema: { hide: true },
};

/** Serves the app's web build under /app/. Any path that names no file is a link to a screen. */
export const webApp = async app => {
  await app.register(fastifyStatic, {
    root: BUILD,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  app.get('/', PUBLIC, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', PUBLIC, (_request, reply) => reply.redirect('/app/'));

  app.get('/app/*', PUBLIC, (request, reply) => {
    const path = request.params['*'];
    const isFingerprinted = path.startsWith('assets/');
    reply.header('content-security-policy', PAGE_POLICY);
    reply.header(
      'cache-control',
      isFingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    return reply.sendFile(
      isFingerprinted || /^[\w-]+\.\w+$/.test(path) ? path : 'index.html',
    );
  });
};
