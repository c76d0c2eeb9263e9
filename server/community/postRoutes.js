import {
  arrayOf,
  boolean,
  id,
  idParams,
  integer,
  noContent,
  nullable,
  object,
  string,
  text,
} from '../platform/http/schemas.js';
import { idempotencyHeader } from '../platform/idempotency.js';
import { setLike } from './likes.js';
import { createPost, deletePost, readPost } from './posts.js';
import { postSchema } from './schemas.js';

export const postRoutes = async (app, { context }) => {
  app.post('/posts', {
    config: { access: 'user' },
    schema: {
      summary: 'Publish a post',
      headers: idempotencyHeader,
      body: object(
        {
          text: string,
          photos: nullable(arrayOf(text(100))),
          cropId: nullable(text(100)),
          isNews: nullable(boolean),
        },
        ['text'],
      ),
      response: { 201: postSchema },
    },
    handler: async ({ user, body, headers }, reply) => {
      const key = headers['idempotency-key'];
      reply.code(201);
      return createPost(context, user, { ...body, key });
    },
  });

  app.get('/posts/:id', {
    config: { access: 'guest' },
    schema: {
      summary: 'Read a post',
      params: idParams,
      response: { 200: postSchema },
    },
    handler: ({ user, params }) => readPost(context, user, params.id),
  });

  app.delete('/posts/:id', {
    config: { access: 'user' },
    schema: {
      summary: 'Delete my post, with its likes and comments',
      params: idParams,
      response: { 204: noContent },
    },
    handler: async ({ user, params }, reply) => {
      await deletePost(context, user, params.id);
      reply.code(204);
    },
  });

  const likeRoute = (summary, isLiked) => ({
    config: { access: 'user' },
    schema: {
      summary,
      params: idParams,
      response: {
        200: object({
          userId: id,
          postId: id,
          isLiked: boolean,
          likeCount: integer,
        }),
      },
    },
    handler: ({ user, params }) =>
      setLike(context, user, { postId: params.id, isLiked }),
  });
  app.put('/posts/:id/like', likeRoute('Like a post', true));
  app.delete('/posts/:id/like', likeRoute('Take back a like', false));
};
