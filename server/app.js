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
import { compressAnswers } from './platform/http/compression.js';
import { drainOnClose } from './platform/http/draining.js';
import {
  refuseConnection,
  replyWithError,
} from './platform/http/errorReplies.js';
import { describeApi, tagged } from './platform/http/openApi.js';
import { checkRequestInput } from './platform/http/requestInput.js';
import { secureAnswers } from './platform/http/securityHeaders.js';
import { serviceRoutes } from './platform/http/serviceRoutes.js';
import { webApp } from './platform/http/webApp.js';
import { priceRoutes } from './prices/routes.js';

const BODY_LIMIT_BYTES = 64 * 1024;
// Long enough for an 8 MB photo over a poor connection.
const REQUEST_TIMEOUT_MS = 300_000;

const AREAS = {
  Service: serviceRoutes,
  Accounts: accountRoutes,
  Prices: priceRoutes,
  Photos: mediaRoutes,
  Orders: orderRoutes,
  Deals: dealRoutes,
  Community: communityRoutes,
  Moderation: moderationRoutes,
  Notifications: notificationRoutes,
};

export const buildApp = async context => {
  const app = Fastify({
    loggerInstance: context.log,
    trustProxy: context.config.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
    clientErrorHandler: refuseConnection,
    // A request that arrives on an open connection while the server stops is served like any other.
    return503OnClosing: false,
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) =>
    replyWithError(notFound(), request, reply),
  );
  secureAnswers(app);
  drainOnClose(app);
  guardRoutes(app, token => authenticate(context, token));
  checkRequestInput(app);
  compressAnswers(app);

  await describeApi(app);
  await app.register(webApp);
  for (const [area, routes] of Object.entries(AREAS))
    await app.register(tagged(area, routes), { context });
  return app;
};
