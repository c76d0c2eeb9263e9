import { commentRoutes } from './commentRoutes.js';
import { feedRoutes } from './feedRoutes.js';
import { followRoutes } from './followRoutes.js';
import { postRoutes } from './postRoutes.js';

export const communityRoutes = async (app, { context }) => {
  for (const routes of [feedRoutes, postRoutes, commentRoutes, followRoutes])
    await app.register(routes, { context });
};
