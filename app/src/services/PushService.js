import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL = {
  id: 'notifications',
  name: 'Feria',
  importance: AndroidImportance.HIGH,
};

// On Android, Notifee reads a title and a body as HTML.
const asText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

const listeners = new Set();
let unheardTap = null;
let lastTappedId = null;

// Android can report one tap twice: as an event, and as what launched the app.
const handleTap = notification => {
  if (!notification || notification.id === lastTappedId) return;
  lastTappedId = notification.id;
  const data = JSON.parse(notification.data.json);
  unheardTap = listeners.size === 0 ? data : null;
  listeners.forEach(listener => listener(data));
};

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) handleTap(detail.notification);
};

/** For index.js: Notifee needs its handlers before any screen exists. */
export const listenForTaps = () => {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
};

const PushService = {
  /** Asks for permission, and says whether notifications may be shown. */
  register: async () => {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  /** Calls back with the `data` of each tapped notification. Returns the function that stops it. */
  onMessage: listener => {
    listeners.add(listener);
    if (unheardTap) listener(unheardTap);
    unheardTap = null;
    // iOS reports the tap that launched the app as an ordinary event.
    if (Platform.OS === 'android')
      notifee
        .getInitialNotification()
        .then(initial => handleTap(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  },

  show: async ({ id, title, body, data = {} }) => {
    await notifee.displayNotification({
      id: String(id),
      title: asText(title),
      ...(body && { body: asText(body) }),
      // Notifee refuses null values.
      data: { json: JSON.stringify(data) },
      android: {
        channelId: await notifee.createChannel(CHANNEL),
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  },

  /** For signing out, so that the next user of the phone sees none. */
  clear: () => notifee.cancelDisplayedNotifications(),
};

export default PushService;
