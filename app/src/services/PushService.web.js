const listeners = new Set();
const shown = new Set();

const PushService = {
  register: async () =>
    (await window.Notification?.requestPermission()) === 'granted',

  onMessage: listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },

  show: async ({ id, title, body, data = {} }) => {
    try {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => {
        window.focus();
        notification.close();
        listeners.forEach(listener => listener(data));
      };
      shown.add(notification);
    } catch {
      // Phones' browsers have no such constructor. The bell still counts the notification.
    }
  },

  clear: async () => {
    shown.forEach(notification => notification.close());
    shown.clear();
  },
};

export default PushService;
