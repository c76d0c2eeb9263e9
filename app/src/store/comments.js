import {
  api,
  createRequest,
  dropFromPages,
  KEPT_OFFLINE,
  pagedList,
  whenSaved,
} from './api';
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
    const isIt = ({ id }) => id === comment.id;
    const { patches } = dispatch(
      api.util.updateQueryData('comments', target, ({ pages }) => {
        // A refresh may have brought the change already.
        const isListed = pages.some(page => page.items.some(isIt));
        if (isListed === isAdded) return;
        dropFromPages(pages, isIt);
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
