import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { reportError } from '../../services/crashReports';
import PushService from '../../services/PushService';
import { api } from '../../store/api';
import { followNotifications } from '../../store/followNotifications';
import { selectToken } from '../../store/session';
import { tagsOutdatedBy } from './subjects';
import { useOpenNotification } from './useOpenNotification';
import { useWording } from './useWording';

// After days away she should not get a minute of buzzing. The bell counts the rest.
const MOST_SHOWN_AT_ONCE = 3;

/** While someone is signed in: shows each new notification, refreshes what it concerns, and opens it on a tap. */
const LiveNotifications = () => {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isOnline = useIsOnline();
  const word = useWording();
  const open = useEffectEvent(useOpenNotification());

  const show = notification => {
    const { title, body } = word(notification);
    const { id } = notification;
    PushService.show({ id, title, body, data: notification }).catch(
      reportError,
    );
  };

  const announce = useEffectEvent(notifications => {
    const outdated = notifications.flatMap(tagsOutdatedBy);
    dispatch(api.util.invalidateTags(['Notification', ...outdated]));
    const unread = notifications.filter(({ read }) => !read);
    unread.slice(0, MOST_SHOWN_AT_ONCE).reverse().forEach(show);
  });

  useEffect(() => {
    if (token) return PushService.onMessage(tapped => open(tapped));
  }, [token]);

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    const follow = () =>
      dispatch(followNotifications(token, fresh => announce(fresh)));
    let stop = follow();
    // A phone can end a background app's socket without telling it.
    const foreground = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      stop();
      stop = follow();
    });
    return () => {
      foreground?.remove();
      stop();
    };
  }, [dispatch, token, isOnline]);

  return null;
};

export default LiveNotifications;
