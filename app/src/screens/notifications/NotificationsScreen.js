import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListPage from '../../components/ListPage';
import { useAction } from '../../hooks/useAction';
import { useItems } from '../../hooks/useItems';
import { selectUnreadCount } from '../../store/inbox';
import {
  useMarkAllReadMutation,
  useNotificationsInfiniteQuery,
} from '../../store/notifications';
import NotificationCard from './NotificationCard';
import { useOpenNotification } from './useOpenNotification';

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const query = useNotificationsInfiniteQuery();
  const [newest] = useItems(query);
  const hasUnread = useSelector(selectUnreadCount) > 0 && Boolean(newest);
  const [markAllRead, isMarking] = useAction(useMarkAllReadMutation);
  const open = useOpenNotification();
  return (
    <ListPage
      header={<Header title={t('notifications.title')} />}
      query={query}
      top={
        hasUnread && (
          <Button
            small
            kind="secondary"
            icon="checkmark-done-outline"
            label={t('notifications.markAllRead')}
            busy={isMarking}
            onPress={() => markAllRead(newest.id)}
          />
        )
      }
      renderItem={item => (
        <NotificationCard notification={item} onPress={open} />
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t('notifications.emptyTitle')}
          text={t('notifications.emptyText')}
        />
      }
    />
  );
};

export default NotificationsScreen;
