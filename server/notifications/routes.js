import { MOST_UNREAD, NOTIFICATION_TYPES } from '@feria/domain/notifications';
import { personSchema } from '../accounts/people.js';
import { found } from '../platform/errors.js';
import {
  boolean,
  id,
  idParams,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  pageOf,
  pageQuery,
  string,
} from '../platform/http/schemas.js';
import { serveEvents } from './events.js';
import { readInbox } from './inbox.js';
import { countUnread, markAllRead, markRead } from './queries.js';

const notificationSchema = object({
  id,
  userId: id,
  type: oneOf(Object.keys(NOTIFICATION_TYPES)),
  refId: string,
  actor: nullable(personSchema),
  data: { type: 'object', additionalProperties: true },
  read: boolean,
  createdAt: instant,
});

const unread = {
  unreadCount: { ...integer, description: `Counted up to ${MOST_UNREAD}` },
};

export const notificationRoutes = async (app, { context }) => {
  const { db } = context;
  const config = { access: 'user' };
  app.addHook('preClose', await serveEvents(app.server, context));

  app.get(
    '/notifications',
    {
      config,
      schema: {
        summary: 'My notifications, newest first',
        querystring: object({
          ...pageQuery,
          after: { ...id, description: 'Only those newer than this one' },
        }),
        response: { 200: pageOf(notificationSchema, unread) },
      },
    },
    ({ user, query }) => readInbox(context, { ...query, userId: user.id }),
  );

  app.post(
    '/notifications/read',
    {
      config,
      schema: {
        summary: 'Mark my notifications as read',
        body: object({
          upTo: { ...id, description: 'Leaves newer ones unread' },
        }),
        response: { 200: object(unread) },
      },
    },
    async ({ user, body }) => {
      await markAllRead(db, { userId: user.id, upTo: body.upTo });
      return { unreadCount: await countUnread(db, user.id) };
    },
  );

  app.post(
    '/notifications/:id/read',
    {
      config,
      schema: {
        summary: 'Mark one of my notifications as read',
        params: idParams,
        response: { 200: object(unread) },
      },
    },
    async ({ user, params }) => {
      found(await markRead(db, { userId: user.id, id: params.id }));
      return { unreadCount: await countUnread(db, user.id) };
    },
  );
};
