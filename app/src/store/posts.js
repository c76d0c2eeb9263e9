import {
  api,
  createRequest,
  KEPT_OFFLINE,
  pagedList,
  showAnswerIn,
  whenSaved,
} from './api';
import { removeFromLists, useListedMeanwhile } from './listedItems';

export const FOLLOWED_NEWS = { type: 'Post', id: 'followed' };

const keptList = (build, url, providesTags) =>
  build.infiniteQuery({
    ...pagedList(url),
    providesTags,
    extraOptions: KEPT_OFFLINE,
  });

const postsApi = api.injectEndpoints({
  endpoints: build => ({
    feed: keptList(build, '/feed', ['Post', 'Order']),
    followedNews: keptList(build, '/feed/following', [FOLLOWED_NEWS]),
    postsOf: keptList(
      build,
      username => `/users/${encodeURIComponent(username)}/posts`,
      ['Post'],
    ),
    post: build.query({
      query: postId => `/posts/${encodeURIComponent(postId)}`,
      providesTags: (_post, _error, id) => [{ type: 'Post', id }],
      extraOptions: KEPT_OFFLINE,
    }),
    createPost: build.mutation({
      query: createRequest('/posts'),
      invalidatesTags: (_post, error) => (error ? [] : ['Post']),
      onQueryStarted: whenSaved(showAnswerIn('post')),
    }),
    deletePost: build.mutation({
      query: ({ id }) => ({ url: `/posts/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Post', 'Profile'],
      onQueryStarted: whenSaved((_answer, { id }) =>
        removeFromLists({ targetType: 'post', targetId: id }),
      ),
    }),
  }),
});

export const {
  useCreatePostMutation,
  useDeletePostMutation,
  useFeedInfiniteQuery,
  useFollowedNewsInfiniteQuery,
  usePostsOfInfiniteQuery,
} = postsApi;

export const usePost = postId =>
  useListedMeanwhile(postsApi.usePostQuery(postId), {
    targetType: 'post',
    targetId: postId,
  });
