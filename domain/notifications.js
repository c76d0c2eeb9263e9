const byRef = (group, type) => ({
  group,
  subject: ({ refId }) => ({ type, id: refId }),
});

/**
 * Each type has a `group`, which a user can mute, and a `subject`, which a tap opens. `refId` is the subject's id.
 * docs/notifications.md lists what each type's `data` holds.
 */
export const NOTIFICATION_TYPES = {
  comment: {
    group: 'comments',
    subject: ({ refId, data }) => ({ type: data.targetType, id: refId }),
  },
  like: byRef('likes', 'post'),
  follow: byRef('follows', 'user'),
  completion_requested: byRef('deals', 'deal'),
  completion_confirmed: byRef('deals', 'deal'),
  completion_declined: byRef('deals', 'deal'),
  completion_expired: byRef('deals', 'deal'),
  order_expiring: byRef('expiry', 'order'),
  order_expired: byRef('expiry', 'order'),
  price_alert: byRef('prices', 'crop'),
};

/** Unread notifications are counted no further, so that the count stays cheap. */
export const MOST_UNREAD = 100;

/** How often the server speaks on an idle socket. A phone that hears nothing for twice as long has lost it. */
export const HEARTBEAT_MS = 25_000;

/** In the order in which Settings lists them. */
export const NOTIFICATION_GROUPS = [
  'deals',
  'comments',
  'expiry',
  'prices',
  'likes',
  'follows',
];

/** `{ type, id }` of the order, post, deal, user or crop that a notification is about. */
export const subjectOf = notification =>
  NOTIFICATION_TYPES[notification.type].subject(notification);
