import { api } from './api';
import { FOLLOWED_NEWS } from './posts';

export const { useSetFollowMutation } = api.injectEndpoints({
  endpoints: build => ({
    setFollow: build.mutation({
      query: ({ username, isFollowed }) => ({
        url: `/users/${username}/follow`,
        method: isFollowed ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['Profile', FOLLOWED_NEWS],
      onQueryStarted: (
        { username, isFollowed },
        { dispatch, queryFulfilled },
      ) => {
        const patch = dispatch(
          api.util.updateQueryData('profile', username, profile => {
            profile.followerCount += isFollowed - profile.isFollowed;
            profile.isFollowed = isFollowed;
          }),
        );
        return queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});
