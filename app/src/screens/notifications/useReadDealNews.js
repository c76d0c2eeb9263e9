import { NOTIFICATION_TYPES } from '@feria/domain/notifications';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useItems } from '../../hooks/useItems';
import { selectUnreadCount } from '../../store/inbox';
import {
  useMarkReadMutation,
  useNotificationsInfiniteQuery,
} from '../../store/notifications';

/** Marks a deal's notifications as read while it is on screen, so that the bell does not count what she has seen. */
export const useReadDealNews = dealId => {
  const hasUnread = useSelector(selectUnreadCount) > 0;
  const notifications = useItems(
    useNotificationsInfiniteQuery(undefined, { skip: !dealId || !hasUnread }),
  );
  const [markRead] = useMarkReadMutation();
  // A failure shows one as unread again, and must not start another try.
  const tried = useRef(new Set());

  useEffect(() => {
    for (const { id, type, refId, read } of notifications) {
      const isOfDeal =
        NOTIFICATION_TYPES[type]?.group === 'deals' && refId === dealId;
      if (!isOfDeal || read || tried.current.has(id)) continue;
      tried.current.add(id);
      markRead(id);
    }
  }, [notifications, dealId, markRead]);
};
