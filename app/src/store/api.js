import { createApi } from '@reduxjs/toolkit/query/react';
import { request } from './request';

/** What a query shows and a change outdates. All of it depends on who is asking; prices do not, and have no tag. */
export const TAGS = [
  'Order',
  'Post',
  'Comment',
  'Deal',
  'Profile',
  'Watch',
  'Notification',
  'Admin',
];

/** Each resource adds its endpoints from a file of its own. */
export const api = createApi({
  baseQuery: request,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** `extraOptions` of a query whose answer (its first page) stays on the phone until the user signs out. */
export const KEPT_OFFLINE = { keptFor: 'user' };

/** The same for an answer that is alike for everyone, and so outlasts a sign-out. */
export const KEPT_OFFLINE_FOR_ALL = { keptFor: 'all' };

/** The definition of a `build.infiniteQuery` over one of the server's lists. Its argument is the query string. */
export const pagedList = url => ({
  query: ({ queryArg, pageParam }) => ({
    url: typeof url === 'function' ? url(queryArg) : url,
    params: {
      ...(typeof queryArg === 'object' && queryArg),
      cursor: pageParam || undefined,
    },
  }),
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: page => page.next,
    // Loading again every page that she has scrolled through would cost minutes over 3G.
    refetchCachedPages: false,
  },
});

/** Takes items out of a paged list's loaded answer, inside `updateQueryData`. */
export const dropFromPages = (pages, isDropped) => {
  for (const page of pages)
    page.items = page.items.filter(item => !isDropped(item));
};

/** The axios config of a create that is safe to send twice. */
export const createRequest =
  url =>
  ({ requestKey, ...data }) => ({
    url,
    method: 'POST',
    data,
    headers: { 'Idempotency-Key': requestKey },
  });

/** An `onQueryStarted`. On success it dispatches what each of `updates` makes of the answer and the argument. */
export const whenSaved =
  (...updates) =>
  (argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => updates.forEach(update => dispatch(update(data, argument))),
      // Whoever asked shows the failure.
      () => {},
    );

/** An update for `whenSaved`, where the answer is what the query `endpointName` gives for its id. */
export const showAnswerIn = endpointName => value =>
  api.util.upsertQueryEntries([{ endpointName, arg: value.id, value }]);
