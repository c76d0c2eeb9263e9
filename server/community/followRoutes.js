import {
  boolean,
  id,
  integer,
  object,
  usernameParams,
} from '../platform/http/schemas.js';
import { setFollow } from './follows.js';

export const followRoutes = async (app, { context }) => {
  const route = (summary, isFollowed) => ({
    config: { access: 'user' },
    schema: {
      summary,
      params: usernameParams,
      response: {
        200: object({
          followerId: id,
          followeeId: id,
          isFollowed: boolean,
          followerCount: integer,
          followingCount: integer,
        }),
      },
    },
    handler: ({ user, params }) =>
      setFollow(context, user, { ...params, isFollowed }),
  });
  app.put('/users/:username/follow', route('Follow an account', true));
  app.delete(
    '/users/:username/follow',
    route('Stop following an account', false),
  );
};
