import { keepSocketOpen } from '../services/eventSocket';
import { notificationsHeard, selectNewestId } from './inbox';
import { notificationsApi } from './notifications';

const POLL_MS = 30_000;

const { notificationsAfter } = notificationsApi.endpoints;

/**
 * Follows the user's notifications by socket, and by polling while that is down. `onNew` gets each one once, in lists
 * that run newest first. Dispatching this returns the function that stops it.
 */
export const followNotifications = (token, onNew) => (dispatch, getState) => {
  const heard = new Set();
  let isStopped = false;
  // Null while the socket is down. Once it `isCaughtUp`, nothing older than its next message is missing.
  let connection = null;

  const hear = ({ items, unreadCount }) => {
    const fresh = items.filter(({ id }) => !heard.has(id));
    fresh.forEach(({ id }) => heard.add(id));
    dispatch(notificationsHeard({ items, unreadCount }));
    if (fresh.length > 0) onNew(fresh);
  };

  const catchUp = async () => {
    const askedDuring = connection;
    const after = selectNewestId(getState()) || undefined;
    const { data } = await dispatch(
      notificationsAfter.initiate(after, { track: false }),
    );
    if (!data || isStopped) return;
    if (askedDuring) askedDuring.isCaughtUp = true;
    hear(data);
  };

  const closeSocket = keepSocketOpen(token, {
    // Losing the socket asks too: if the token was revoked, that request's 401 signs her out.
    onLive: isLive => {
      connection = isLive ? { isCaughtUp: false } : null;
      catchUp();
    },
    onNotification: ({ unreadCount, ...notification }) =>
      connection.isCaughtUp
        ? hear({ items: [notification], unreadCount })
        : catchUp(),
    onCount: unreadCount => {
      hear({ items: [], unreadCount });
      dispatch(notificationsApi.util.invalidateTags(['Notification']));
    },
  });
  const poll = setInterval(() => connection?.isCaughtUp || catchUp(), POLL_MS);
  catchUp();

  return () => {
    isStopped = true;
    clearInterval(poll);
    closeSocket();
  };
};
