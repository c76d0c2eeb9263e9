import { useSelector } from 'react-redux';
import { api, createRequest, KEPT_OFFLINE, pagedList } from './api';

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
    }),
    deletePost: build.mutation({
      query: ({ id }) => ({ url: `/posts/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Post', 'Profile'],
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

// Only the feed names its items' type; elsewhere an order is known by its kind.
const typeOf = item => (item?.kind ? 'order' : item?.type);

const findItem = (data, { targetType, targetId }) =>
  (data?.pages?.flatMap(page => page.items) ?? [data]).find(
    item => typeOf(item) === targetType && item.id === targetId,
  );

/** A post's query. Until it answers, the copy in a loaded list stands in, so a post opens at once and offline. */
export const usePost = postId => {
  const query = postsApi.usePostQuery(postId);
  const target = { targetType: 'post', targetId: postId };
  const list = useSelector(
    state =>
      !query.currentData &&
      Object.values(state[api.reducerPath].queries).find(({ data }) =>
        findItem(data, target),
      ),
  );
  if (!list) return query;
  const { data, fulfilledTimeStamp } = list;
  return { ...query, currentData: findItem(data, target), fulfilledTimeStamp };
};

/** Changes the count on every loaded card of an order or post; reloading its lists would lose her place in them. */
export const addToCommentCount = (target, change) => (dispatch, getState) =>
  api.util
    .selectInvalidatedBy(getState(), ['Post', 'Order'])
    .forEach(({ endpointName, originalArgs }) =>
      dispatch(
        api.util.updateQueryData(endpointName, originalArgs, data => {
          const item = findItem(data, target);
          if (item) item.commentCount += change;
        }),
      ),
    );
