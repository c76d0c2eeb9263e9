const order = id => ({ type: 'order', id });

const dealStep = { group: 'deals', subject: ({ data }) => order(data.orderId) };
const expiry = { group: 'expiry', subject: ({ refId }) => order(refId) };

/**
 * Each type has a `group`, which a user can mute, and a `subject`, which a tap opens.
 *
 * | type             | refId             | data                                                                  |
 * | ---------------- | ----------------- | --------------------------------------------------------------------- |
 * | comment          | the order or post | targetType, and an order's title                                      |
 * | like             | the post          |                                                                       |
 * | follow           | the follower      |                                                                       |
 * | completion_…     | the completion    | orderId, title; once confirmed, also counted                          |
 * | order_…          | the order         | title                                                                 |
 * | price_alert      | the crop          | nameEs, nameEn, changePct, price, unit, place, seriesId               |
 */
export const NOTIFICATION_TYPES = {
  comment: {
    group: 'comments',
    subject: ({ refId, data }) => ({ type: data.targetType, id: refId }),
  },
  like: {
    group: 'likes',
    subject: ({ refId }) => ({ type: 'post', id: refId }),
  },
  follow: {
    group: 'follows',
    subject: ({ refId }) => ({ type: 'user', id: refId }),
  },
  completion_requested: dealStep,
  completion_confirmed: dealStep,
  completion_declined: dealStep,
  completion_withdrawn: dealStep,
  completion_expired: dealStep,
  order_expiring: expiry,
  order_expired: expiry,
  price_alert: {
    group: 'prices',
    subject: ({ refId }) => ({ type: 'crop', id: refId }),
  },
};

/** In the order in which Settings lists them. */
export const NOTIFICATION_GROUPS = [
  'deals',
  'comments',
  'expiry',
  'prices',
  'likes',
  'follows',
];

/** `{ type, id }` of the order, post, user or crop that a notification is about. */
export const subjectOf = notification =>
  NOTIFICATION_TYPES[notification.type].subject(notification);
