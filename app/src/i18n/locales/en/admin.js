export default {
  report: {
    title: 'Report',
    title_order: 'Report order',
    title_post: 'Report post',
    title_comment: 'Report comment',
    title_user: 'Report profile',
    topic: 'What is wrong?',
    topics: {
      scam: 'Looks like a scam',
      false: 'False details',
      abuse: 'Insults or threats',
      spam: 'Spam',
      other: 'Something else',
    },
    details: 'Tell us more',
    privacy:
      'A moderator will review it. The other person will not know it was you.',
    danger: 'If you are being threatened or extorted, call 911 as well.',
    send: 'Send report',
    sent: 'Thank you. A moderator will review your report.',
  },
  title: 'Moderation',
  moderatorsOnly: 'For moderators only',
  search: 'Search by username',
  queue: {
    tab: 'Pending',
    emptyTitle: 'Nothing is pending',
    emptyText: 'Reports, badge requests and deletion requests arrive here.',
  },
  history: {
    tab: 'History',
    emptyTitle: 'No recorded actions',
    emptyText:
      'What each moderator does is kept here. To search, type the whole username.',
  },
  kinds: {
    report: 'Report',
    press_request: 'Asks for the press badge',
    deletion_request: 'Asks for data deletion',
  },
  items: { order: 'Order', post: 'Post', comment: 'Comment', user: 'Profile' },
  states: {
    deleted: 'Since deleted',
    hidden: 'Hidden',
    edited: 'Since edited',
  },
  open: { order: 'See the order', post: 'See the post' },
  reportedBy: 'Reason from {{name}}',
  penalised: 'This already has a penalty. No more points will be taken.',
  badgeHint:
    'Check that this is a news outlet or a journalist before granting it.',
  deletionHint:
    'Their profile is hidden already. Unless approved sooner, everything is erased on {{date}}.',
  doneBy: 'By {{name}} · {{date}}',
  done: 'Done. It is in the history.',
  recorded: {
    uphold: 'Report upheld',
    dismiss: 'Report dismissed',
    reverse: 'Penalty reversed',
    hide: 'Item hidden',
    unhide: 'Item shown again',
    grant_press: 'Badge granted',
    refuse_press: 'Badge refused',
    revoke_press: 'Badge revoked',
    approve_deletion: 'Data deleted',
  },
  actions: {
    upholdAndHide: {
      label: 'Uphold and hide',
      question: 'Uphold and hide?',
      effect:
        'It will be hidden and {{name}} will lose {{points}} trust points.',
      effect_repeat: 'It will be hidden. {{name}} loses no more points for it.',
      confirm: 'Yes, uphold and hide',
    },
    uphold: {
      label: 'Uphold',
      question: 'Uphold the report?',
      effect: '{{name}} will lose {{points}} trust points. Nothing is hidden.',
      effect_repeat:
        'The report is closed. {{name}} loses no more points for it.',
      confirm: 'Yes, uphold',
    },
    hide: {
      label: 'Only hide',
      question: 'Hide without a penalty?',
      effect:
        'It will be hidden, and the report closed with no penalty for {{name}}.',
      confirm: 'Yes, hide',
    },
    dismiss: {
      label: 'Dismiss',
      question: 'Dismiss the report?',
      effect: 'The report is closed and nothing changes for {{name}}.',
      confirm: 'Yes, dismiss',
    },
    reverse: {
      label: 'Reverse the penalty',
      question: 'Reverse the penalty?',
      effect: '{{name}} gets the {{points}} trust points back.',
      confirm: 'Yes, reverse',
    },
    unhide: {
      label: 'Show again',
      question: 'Show it again?',
      effect: 'Everyone will be able to see it.',
      confirm: 'Yes, show',
    },
    grant: {
      label: 'Grant badge',
      question: 'Grant the press badge?',
      effect: '{{name}} will be able to publish news.',
      confirm: 'Yes, grant it',
    },
    refuse: {
      label: 'Refuse',
      question: 'Refuse the badge?',
      effect: '{{name}} can ask for it again.',
      confirm: 'Yes, refuse it',
    },
    revoke: {
      label: 'Revoke the badge',
      question: 'Revoke the press badge?',
      effect: 'News from {{name}} will become ordinary posts.',
      confirm: 'Yes, revoke it',
    },
    approve: {
      label: 'Delete their data',
      question: 'Delete their data now?',
      effect:
        'The account of {{name}} is erased, with its orders, posts and photos. This cannot be undone.',
      confirm: 'Yes, delete',
    },
  },
};
