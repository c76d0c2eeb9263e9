export default {
  title: 'Notifications',
  bell: 'Notifications: {{unread}} unread',
  new: 'New',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyText:
    'Comments, deals to confirm and price changes of the crops you watch will show here.',
  types: {
    comment: {
      title: '{{name}} commented on your post',
      title_order: '{{name}} commented on your order',
      body: '',
      body_order: '{{title}}',
    },
    like: { title: '{{name}} liked your post', body: '' },
    follow: { title: '{{name}} started following you', body: '' },
    completion_requested: {
      title: '{{name}} says you two completed a deal',
      body: 'Open it to confirm or decline.',
    },
    completion_confirmed: {
      title: 'Your deal with {{name}} is confirmed',
      body: 'It adds no trust, because another deal of yours together counted recently.',
      body_counted: 'It counts toward the trust of you both.',
    },
    completion_declined: {
      title: '{{name}} declined the deal',
      body: 'Your trust does not change.',
    },
    completion_expired: {
      title: 'A deal awaiting confirmation was cancelled',
      title_withdrawn: '{{name}} withdrew the deal request',
      title_timed_out: 'The deal with {{name}} expired unanswered',
      body: 'Your trust does not change.',
    },
    order_expiring: {
      title: 'Your order is about to expire',
      body: '{{title}}',
    },
    order_expired: {
      title: 'Your order expired. You can post it again',
      body: '{{title}}',
    },
    price_alert: {
      title: '{{crop}} rose in price',
      title_down: '{{crop}} fell in price',
      body: '{{price}} ({{change}})\n{{place}} · {{period}}',
    },
    unknown: {
      title: 'You have a new notification',
      body: 'Update Feria to see it.',
    },
  },
};
