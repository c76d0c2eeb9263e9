import { sql } from '../sql.js';
import { object, string } from './schemas.js';

/** The routes that describe the server itself. */
export const serviceRoutes = async (app, { context: { db } }) => {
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
