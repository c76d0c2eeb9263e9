import { forbidden, unauthorized } from '../errors.js';

const LEVELS = ['guest', 'user', 'moderator'];

/**
 * Every route states who may call it, as `config: { access }`; one that does not stops the server from starting.
 * Sets `request.user` (null for a guest) and `request.token`.
 */
export const guardRoutes = (app, authenticate) => {
  app.decorateRequest('user', null);
  app.decorateRequest('token', null);

  app.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!LEVELS.includes(access))
      throw new Error(`${route.method} ${route.url} must state config.access`);
    const security = access === 'guest' ? [{}, { token: [] }] : [{ token: [] }];
    route.schema = { ...route.schema, security, 'x-access': access };
  });

  app.addHook('onRequest', async request => {
    const { access = 'guest' } = request.routeOptions.config;
    const { authorization } = request.headers;
    if (authorization === undefined) {
      if (access !== 'guest') throw unauthorized();
      return;
    }
    request.token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    request.user = request.token && (await authenticate(request.token));
    if (!request.user) throw unauthorized();
    if (access === 'moderator' && !request.user.isAdmin) throw forbidden();
  });
};
