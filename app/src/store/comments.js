import { api, createRequest, KEPT_OFFLINE, pagedList } from './api';
import { addToCommentCount } from './posts';

/** Shows a comment that was just added or deleted in its loaded list and in the counts. */
const showChange = (dispatch, comment, change) => {
  const target = { targetType: comment.targetType, targetId: comment.targetId };
  dispatch(addToCommentCount(target, change));
  dispatch(
    api.util.updateQueryData('comments', target, ({ pages }) => {
      for (const page of pages)
        page.items = page.items.filter(({ id }) => id !== comment.id);
      if (change > 0) pages[0].items.unshift(comment);
      pages[0].total += change;
    }),
  );
};

export const {
  useCommentsInfiniteQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    comments: build.infiniteQuery({
      ...pagedList('/comments'),
      providesTags: (_pages, _error, { targetId }) => [
        { type: 'Comment', id: targetId },
      ],
      extraOptions: KEPT_OFFLINE,
    }),
    createComment: build.mutation({
      query: createRequest('/comments'),
      onQueryStarted: (_comment, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => showChange(dispatch, data, 1),
          () => {},
        ),
    }),
    deleteComment: build.mutation({
      query: ({ id }) => ({ url: `/comments/${id}`, method: 'DELETE' }),
      onQueryStarted: (comment, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => showChange(dispatch, comment, -1),
          () => {},
        ),
    }),
  }),
});
