import { FEED_TABS } from '@feria/domain/posts';
import {
  object,
  oneOf,
  pageOf,
  pageQuery,
  text,
  usernameParams,
} from '../platform/http/schemas.js';
import { readFeed, readFollowedNews, readPostsOf } from './feed.js';
import { feedItemSchema, postSchema } from './schemas.js';

export const feedRoutes = async (app, { context }) => {
  app.get('/feed', {
    config: { access: 'guest' },
    schema: {
      summary:
        "List open orders and posts, newest first; a crop's news comes before the rest",
      querystring: object({
        tab: { ...oneOf(FEED_TABS), default: 'all' },
        cropId: text(100),
        ...pageQuery,
      }),
      response: { 200: pageOf(feedItemSchema) },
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

  app.get('/users/:username/posts', {
    config: { access: 'guest' },
    schema: {
      summary: "List one person's posts, newest first",
      params: usernameParams,
      querystring: object(pageQuery),
      response: { 200: pageOf(postSchema) },
    },
    handler: ({ user, params, query }) =>
      readPostsOf(context, user, { ...query, ...params }),
  });
};
