import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../navigation/navigationRef';
import { useMarkReadMutation } from '../../store/notifications';
import { routeOf } from './subjects';

/** Returns `open(notification)`, which shows its subject over the current screen and marks it as read. */
export const useOpenNotification = () => {
  const [markRead] = useMarkReadMutation();
  return notification => {
    if (!notification.read) markRead(notification.id);
    navigationRef.dispatch(StackActions.push(...routeOf(notification)));
  };
};
