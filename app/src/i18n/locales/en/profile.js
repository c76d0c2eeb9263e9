export default {
  since: 'since {{month}}',
  followers_one: '{{number}} follower',
  followers_other: '{{number}} followers',
  following_one: '{{number}} following',
  following_other: '{{number}} following',
  roles: { producer: 'Grower', buyer: 'Buyer', worker: 'Farm worker' },
  follow: 'Follow',
  unfollow: 'Unfollow',
  report: 'Report this profile',
  activity: 'Orders and posts',
  orders: { title: 'Orders', none: 'No orders yet', create: 'Post an order' },
  posts: { title: 'Posts', none: 'No posts yet', create: 'Write a post' },
  language: { offer: 'Feria is also in English.', accept: 'Use English' },
  guest: {
    title: 'Join Feria',
    subtitle: 'An account is free and takes a minute',
    post: {
      title: 'Post your orders',
      text: 'Harvests, purchases, rentals and jobs',
    },
    contact: {
      title: 'Deal directly',
      text: 'By WhatsApp or a call, with no commission',
    },
    trust: { title: 'Earn trust', text: 'Your confirmed deals add points' },
  },
};
