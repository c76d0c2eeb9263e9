import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { notificationsApi } from './notifications';
import { signedOut } from './session';

const EMPTY = { unreadCount: 0, newestId: 0 };

const { markAllRead, markRead, notifications } = notificationsApi.endpoints;

/** The bell's count, and the newest notification that this phone has heard of. Both outlast a restart. */
export const inboxSlice = createSlice({
  name: 'inbox',
  initialState: EMPTY,
  reducers: {
    notificationsHeard: (inbox, { payload: { items, unreadCount } }) => ({
      unreadCount,
      newestId: Math.max(inbox.newestId, ...items.map(item => item.id)),
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => EMPTY)
      .addMatcher(
        isAnyOf(markRead.matchFulfilled, markAllRead.matchFulfilled),
        (inbox, { payload }) => {
          inbox.unreadCount = payload.unreadCount;
        },
      )
      .addMatcher(notifications.matchFulfilled, (inbox, { payload }) => {
        inbox.unreadCount = payload.pages.at(-1).unreadCount;
      }),
  selectors: {
    selectUnreadCount: inbox => inbox.unreadCount,
    selectNewestId: inbox => inbox.newestId,
  },
});

export const { notificationsHeard } = inboxSlice.actions;
export const { selectNewestId, selectUnreadCount } = inboxSlice.selectors;
