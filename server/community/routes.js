import { FEED_TABS } from '@feria/domain/posts';
import {
  boolean,
  integer,
  object,
  oneOf,
  pageOf,
  pageQuery,
  text,
} from '../platform/http/schemas.js';
import { commentRoutes } from './commentRoutes.js';
import { readFeed, readFollowedNews } from './feed.js';
import { setFollow } from './follows.js';
import { postRoutes } from './postRoutes.js';
import { postSchema } from './schemas.js';

export const communityRoutes = async (app, { context }) => {
  await app.register(postRoutes, { context });
  await app.register(commentRoutes, { context });

  app.get('/feed', {
    config: { access: 'guest' },
    schema: {
      summary:
        "List open orders and posts, newest first; a crop's news comes before the rest",
      querystring: object({
        tab: { ...oneOf(FEED_TABS), default: 'all' },
        cropId: text(100),
        author: { ...text(100), description: 'A username' },
        ...pageQuery,
      }),
      response: { 200: pageOf(postSchema) },
    },
    handler: ({ user, query }) => readFeed(context, user, query),
  });

  app.get('/feed/following', {
    config: { access: 'user' },
    schema: {
      summary: 'List the news of the accounts that I follow, newest first',
      querystring: object(pageQuery),
      response: { 200: pageOf(postSchema) },
    },
    handler: ({ user, query }) => readFollowedNews(context, user, query),
  });

  const followRoute = (summary, isFollowed) => ({
    config: { access: 'user' },
    schema: {
      summary,
      params: object({ username: text(100) }, ['username']),
      response: {
        200: object({
          isFollowed: boolean,
          followerCount: integer,
          followingCount: integer,
        }),
      },
    },
    handler: ({ user, params }) =>
      setFollow(context, user, { ...params, isFollowed }),
  });
  app.put('/users/:username/follow', followRoute('Follow an account', true));
  app.delete(
    '/users/:username/follow',
    followRoute('Stop following an account', false),
  );
};
