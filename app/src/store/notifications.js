import { api, KEPT_OFFLINE, pagedList } from './api';

const showAsRead =
  isAffected =>
  async (id, { dispatch, queryFulfilled }) => {
    const patch = dispatch(
      notificationsApi.util.updateQueryData(
        'notifications',
        undefined,
        list => {
          for (const item of list.pages.flatMap(page => page.items))
            item.read ||= isAffected(item, id);
        },
      ),
    );
    await queryFulfilled.catch(patch.undo);
  };

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    notifications: build.infiniteQuery({
      ...pagedList('/notifications'),
      providesTags: ['Notification'],
      extraOptions: KEPT_OFFLINE,
    }),
    // A mutation only because its answer must not be cached.
    notificationsAfter: build.mutation({
      query: after => ({ url: '/notifications', params: { after } }),
    }),
    markRead: build.mutation({
      query: id => ({ url: `/notifications/${id}/read`, method: 'POST' }),
      onQueryStarted: showAsRead((item, id) => item.id === id),
    }),
    markAllRead: build.mutation({
      query: upTo => ({
        url: '/notifications/read',
        method: 'POST',
        data: { upTo },
      }),
      onQueryStarted: showAsRead((item, id) => Number(item.id) <= Number(id)),
    }),
  }),
});

export const {
  useMarkAllReadMutation,
  useMarkReadMutation,
  useNotificationsInfiniteQuery,
} = notificationsApi;
