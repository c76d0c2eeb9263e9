import {
  idParams,
  integer,
  noContent,
  object,
  pageOf,
  pageQuery,
  string,
} from '../platform/http/schemas.js';
import { idempotencyHeader } from '../platform/idempotency.js';
import { createComment, deleteComment, readComments } from './comments.js';
import { commentSchema, commentTarget } from './schemas.js';

const TARGET_FIELDS = Object.keys(commentTarget);

export const commentRoutes = async (app, { context }) => {
  app.get('/comments', {
    config: { access: 'guest' },
    schema: {
      summary: 'List the comments on an order or a post, newest first',
      querystring: object({ ...commentTarget, ...pageQuery }, TARGET_FIELDS),
      response: { 200: pageOf(commentSchema, { total: integer }) },
    },
    handler: ({ user, query }) => readComments(context, user, query),
  });

  app.post('/comments', {
    config: { access: 'user' },
    schema: {
      summary: 'Comment on an order or a post',
      headers: idempotencyHeader,
      body: object({ ...commentTarget, text: string }, [
        ...TARGET_FIELDS,
        'text',
      ]),
      response: { 201: commentSchema },
    },
    handler: async ({ user, body, headers }, reply) => {
      const key = headers['idempotency-key'];
      reply.code(201);
      return createComment(context, user, { ...body, key });
    },
  });

  app.delete('/comments/:id', {
    config: { access: 'user' },
    schema: {
      summary: 'Delete my comment',
      params: idParams,
      response: { 204: noContent },
    },
    handler: async ({ user, params }, reply) => {
      await deleteComment(context, user, params.id);
      reply.code(204);
    },
  });
};
