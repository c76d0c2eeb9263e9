import { api, dropFromPages, pagedList, whenSaved } from './api';

const resolve =
  data =>
  ({ id }) => ({ method: 'POST', url: `/admin/reports/${id}/resolve`, data });

const badge =
  (method, resource = 'press') =>
  ({ user }) => ({ method, url: `/admin/users/${user.username}/${resource}` });

/** Each thing that a moderator can do, as the request that it makes of a queue or history entry. */
const REQUESTS = {
  upholdAndHide: resolve({ outcome: 'upheld', hide: true }),
  uphold: resolve({ outcome: 'upheld' }),
  hide: resolve({ outcome: 'dismissed', hide: true }),
  dismiss: resolve({ outcome: 'dismissed' }),
  reverse: ({ report }) => ({
    method: 'POST',
    url: `/admin/reports/${report.id}/reverse`,
  }),
  unhide: ({ targetType, targetId }) => ({
    method: 'DELETE',
    url: `/admin/${targetType}s/${targetId}/hidden`,
  }),
  grant: badge('PUT'),
  refuse: badge('DELETE', 'press-request'),
  revoke: badge('DELETE'),
  approve: ({ id }) => ({
    method: 'POST',
    url: `/admin/deletions/${id}/approve`,
  }),
};

// The queue takes seconds to reload over 3G, during which an answered entry could be answered again.
const dropFromQueue = ({ id, type }) =>
  api.util.updateQueryData('adminQueue', undefined, ({ pages }) =>
    dropFromPages(pages, item => item.id === id && item.type === type),
  );

export const {
  useAdminHistoryInfiniteQuery,
  useAdminQueueInfiniteQuery,
  useModerateMutation,
  useReportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    report: build.mutation({
      query: data => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: ['Admin'],
    }),
    adminQueue: build.infiniteQuery({
      ...pagedList('/admin/queue'),
      providesTags: ['Admin'],
    }),
    adminHistory: build.infiniteQuery({
      ...pagedList('/admin/actions'),
      providesTags: ['Admin'],
    }),
    moderate: build.mutation({
      query: ({ action, entry }) => REQUESTS[action](entry),
      invalidatesTags: ['Admin', 'Order', 'Post', 'Comment', 'Profile'],
      onQueryStarted: whenSaved((_answer, { entry }) => dropFromQueue(entry)),
    }),
  }),
});
