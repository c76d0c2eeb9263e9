import { sql } from '../sql.js';
import { appLinkRoutes } from './appLinks.js';
import { object, string } from './schemas.js';

/** The routes that describe the server itself. */
export const serviceRoutes = async (app, { context }) => {
  const { db } = context;
  await app.register(appLinkRoutes, { context });
  app.get(
    '/health',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: object({ status: string }) },
      },
    },
    async () => {
      await db.get(sql`SELECT 1 AS one`);
      return { status: 'ok' };
    },
  );
};
