import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { accountRoutes } from './accounts/routes.js';
import { authenticate } from './accounts/sessions.js';
import { communityRoutes } from './community/routes.js';
import { dealRoutes } from './deals/routes.js';
import { mediaRoutes } from './media/routes.js';
import { moderationRoutes } from './moderation/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { orderRoutes } from './orders/routes.js';
import { notFound } from './platform/errors.js';
import { guardRoutes } from './platform/http/access.js';
import { replyWithError } from './platform/http/errorReplies.js';
import { checkRequestInput } from './platform/http/requestInput.js';
import { setSecurityHeaders } from './platform/http/securityHeaders.js';
import { serviceRoutes } from './platform/http/serviceRoutes.js';
import { webApp } from './platform/http/webApp.js';
import { priceRoutes } from './prices/routes.js';
import { version } from './version.js';

const BODY_LIMIT_BYTES = 64 * 1024;
// Long enough for an 8 MB photo over a poor connection.
const REQUEST_TIMEOUT_MS = 300_000;

const ROUTES = [
  serviceRoutes,
  webApp,
  accountRoutes,
  priceRoutes,
  mediaRoutes,
  orderRoutes,
  dealRoutes,
  communityRoutes,
  moderationRoutes,
  notificationRoutes,
];

export const buildApp = async context => {
  const app = Fastify({
    loggerInstance: context.log,
    trustProxy: context.config.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) =>
    replyWithError(notFound(), request, reply),
  );
  setSecurityHeaders(app);
  guardRoutes(app, token => authenticate(context, token));
  checkRequestInput(app);

  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 512,
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Feria', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
  });
  for (const routes of ROUTES) await app.register(routes, { context });
  return app;
};
