import { HIDEABLE_TYPES } from '@feria/domain/reports';
import {
  boolean,
  idParams,
  noContent,
  nullable,
  object,
  oneOf,
  pageOf,
  pageQuery,
  string,
  text,
  usernameParams,
} from '../platform/http/schemas.js';
import { setVisibility } from './hiding.js';
import { readHistory } from './history.js';
import { readQueue } from './queue.js';
import { fileReport } from './reporting.js';
import { approveDeletion, refuseBadge, setBadge } from './requests.js';
import {
  actionSchema,
  queueEntrySchema,
  reportSchema,
  target,
} from './schemas.js';
import { resolveReport, reverseReport } from './verdicts.js';

const config = { access: 'moderator' };

/** The options of a moderator's route that has no body and no answer. */
const command = (summary, params, run) => ({
  config,
  schema: { summary, params, response: { 204: noContent } },
  handler: async (request, reply) => {
    await run(request.user, request.params);
    return reply.code(204).send();
  },
});

const reportRoutes = (app, context) => {
  app.post('/reports', {
    config: { access: 'user' },
    schema: {
      summary: 'Report an order, a post, a comment or a profile',
      body: object({ ...target, reason: string }, [
        'targetType',
        'targetId',
        'reason',
      ]),
      response: { 201: reportSchema },
    },
    handler: ({ user, body }, reply) => {
      reply.code(201);
      return fileReport(context, user, body);
    },
  });

  app.post('/admin/reports/:id/resolve', {
    config,
    schema: {
      summary: 'Uphold or dismiss a report, and optionally hide its item',
      params: idParams,
      body: object(
        { outcome: oneOf(['upheld', 'dismissed']), hide: nullable(boolean) },
        ['outcome'],
      ),
      response: { 200: reportSchema },
    },
    handler: ({ user, params, body }) =>
      resolveReport(context, user, { ...body, id: params.id }),
  });

  app.post('/admin/reports/:id/reverse', {
    config,
    schema: {
      summary: 'Take back an upheld report and its penalty',
      params: idParams,
      response: { 200: reportSchema },
    },
    handler: ({ user, params }) => reverseReport(context, user, params.id),
  });
};

const listRoutes = (app, context) => {
  app.get('/admin/queue', {
    config,
    schema: {
      summary: 'Reports, badge requests and deletion requests, oldest first',
      querystring: object(pageQuery),
      response: { 200: pageOf(queueEntrySchema) },
    },
    handler: ({ query }) => readQueue(context, query),
  });

  app.get('/admin/actions', {
    config,
    schema: {
      summary: 'What moderators have done, newest first',
      querystring: object({ ...pageQuery, username: text(100) }),
      response: { 200: pageOf(actionSchema) },
    },
    handler: ({ query }) => readHistory(context, query),
  });
};

const hidingRoutes = (app, context) => {
  for (const targetType of HIDEABLE_TYPES) {
    const url = `/admin/${targetType}s/:id/hidden`;
    const change = action => (user, params) =>
      setVisibility(context, user, { targetType, targetId: params.id }, action);
    app.put(url, command(`Hide the ${targetType}`, idParams, change('hide')));
    app.delete(
      url,
      command(`Show the ${targetType} again`, idParams, change('unhide')),
    );
  }
};

const requestRoutes = (app, context) => {
  const badge = isPress => (user, params) =>
    setBadge(context, user, { username: params.username, isPress });
  app.put(
    '/admin/users/:username/press',
    command('Grant the press badge', usernameParams, badge(true)),
  );
  app.delete(
    '/admin/users/:username/press',
    command('Revoke the press badge', usernameParams, badge(false)),
  );
  app.delete(
    '/admin/users/:username/press-request',
    command('Refuse a request for the badge', usernameParams, (user, params) =>
      refuseBadge(context, user, params.username),
    ),
  );
  app.post(
    '/admin/deletions/:id/approve',
    command("Purge a leaving user's data now", idParams, (user, params) =>
      approveDeletion(context, user, params.id),
    ),
  );
};

export const moderationRoutes = async (app, { context }) => {
  for (const add of [reportRoutes, listRoutes, hidingRoutes, requestRoutes])
    add(app, context);
};
