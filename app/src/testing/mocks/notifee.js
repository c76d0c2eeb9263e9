import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { device, listen, prompt } from '../device';

export {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification';
export { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid';

const PRESS = 1;

const onEvent = call =>
  listen('tap', notification =>
    call({ type: PRESS, detail: { notification } }),
  );

export default {
  requestPermission: async () => ({
    authorizationStatus: prompt('notifications') === 'granted' ? 1 : 0,
  }),
  createChannel: async ({ id }) => id,
  displayNotification: async notification => {
    validateNotification(notification);
    device.notifications = [
      ...device.notifications.filter(({ id }) => id !== notification.id),
      notification,
    ];
  },
  cancelDisplayedNotifications: async () => {
    device.notifications = [];
  },
  getInitialNotification: async () =>
    device.launchNotification && { notification: device.launchNotification },
  onForegroundEvent: onEvent,
  onBackgroundEvent: onEvent,
};
