import { NOTIFICATION_TYPES, subjectOf } from '@feria/domain/notifications';

const spotOf = type => type === 'comment' && { toComments: true };

/** For each kind of subject: its screen and params, and the loaded data that a notification about it outdates. */
const SUBJECTS = {
  order: {
    route: ({ refId, type }) => ['Order', { orderId: refId, ...spotOf(type) }],
    tags: ({ refId: id }) => [
      { type: 'Order', id },
      { type: 'Comment', id },
    ],
  },
  post: {
    route: ({ refId, type }) => ['Post', { postId: refId, ...spotOf(type) }],
    tags: ({ refId: id }) => [
      { type: 'Post', id },
      { type: 'Comment', id },
      'Profile',
    ],
  },
  deal: {
    route: ({ refId }) => ['Deal', { completionId: refId }],
    tags: ({ data }) => [
      'Deal',
      'Profile',
      { type: 'Order', id: data.orderId },
    ],
  },
  user: {
    route: ({ actor }) => ['Profile', { username: actor.username }],
    tags: () => ['Profile'],
  },
  crop: {
    route: ({ refId, data }) => [
      'Crop',
      { cropId: refId, seriesId: data.seriesId },
    ],
    tags: () => ['Watch'],
  },
};

// An installed app can meet a type that is newer than itself.
const UNKNOWN = { route: () => ['Notifications'], tags: () => [] };

const subjectFor = notification =>
  NOTIFICATION_TYPES[notification.type]
    ? SUBJECTS[subjectOf(notification).type]
    : UNKNOWN;

/** `[screen, params]` of what a tap opens. */
export const routeOf = notification =>
  subjectFor(notification).route(notification);

export const tagsOutdatedBy = notification =>
  subjectFor(notification).tags(notification);
