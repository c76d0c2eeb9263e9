import { api, createRequest, KEPT_OFFLINE, pagedList, whenSaved } from './api';
import { addToCommentCount } from './listedItems';

/** Shows a comment that was just added or deleted in its loaded list and in the counts. */
const showChange =
  (comment, { isAdded }) =>
  dispatch => {
    const change = isAdded ? 1 : -1;
    const target = {
      targetType: comment.targetType,
      targetId: comment.targetId,
    };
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
      onQueryStarted: whenSaved(comment =>
        showChange(comment, { isAdded: true }),
      ),
    }),
    deleteComment: build.mutation({
      query: ({ id }) => ({ url: `/comments/${id}`, method: 'DELETE' }),
      onQueryStarted: whenSaved((_answer, comment) =>
        showChange(comment, { isAdded: false }),
      ),
    }),
  }),
});
