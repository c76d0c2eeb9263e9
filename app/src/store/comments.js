import { api, createRequest, KEPT_OFFLINE, pagedList } from './api';
import { addToCommentCount } from './listedItems';

/** Shows a comment that was just added or deleted in its loaded list and in the counts. */
const showChange = (dispatch, comment, { isAdded }) => {
  const change = isAdded ? 1 : -1;
  const target = { targetType: comment.targetType, targetId: comment.targetId };
  const isOther = ({ id }) => id !== comment.id;
  const { patches } = dispatch(
    api.util.updateQueryData('comments', target, ({ pages }) => {
      // A refresh may have brought the change already.
      const isListed = pages.some(page => !page.items.every(isOther));
      if (isListed === isAdded) return;
      for (const page of pages) page.items = page.items.filter(isOther);
      if (isAdded) pages[0].items.unshift(comment);
      pages[0].total += change;
    }),
  );
  if (patches.length > 0) dispatch(addToCommentCount(target, change));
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
          ({ data }) => showChange(dispatch, data, { isAdded: true }),
          () => {},
        ),
    }),
    deleteComment: build.mutation({
      query: ({ id }) => ({ url: `/comments/${id}`, method: 'DELETE' }),
      onQueryStarted: (comment, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => showChange(dispatch, comment, { isAdded: false }),
          () => {},
        ),
    }),
  }),
});
