import { usernameParams } from '../platform/http/schemas.js';
import { myAccountRoutes } from './myAccountRoutes.js';
import { readProfile } from './profile.js';
import { profileSchema } from './schemas.js';
import { sessionRoutes } from './sessionRoutes.js';

export const accountRoutes = async (app, { context }) => {
  app.register(sessionRoutes, { context });
  app.register(myAccountRoutes, { context });

  app.get('/users/:username', {
    config: { access: 'guest' },
    schema: {
      summary: 'A public profile, with the working of its trust score',
      params: usernameParams,
      response: { 200: profileSchema },
    },
    handler: ({ params, user }) =>
      readProfile(context, { ...params, viewerId: user?.id }),
  });
};
