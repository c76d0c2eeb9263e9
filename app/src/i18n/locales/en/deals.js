export default {
  title: 'Deal',
  mine: 'My deals',
  none: 'You have no deals yet',
  sides: { sell: 'Sale', buy: 'Purchase', rent: 'Rental', job: 'Job' },
  orderGone: 'The order is no longer available.',
  partnerOf: { owner: 'Answered your order', counterparty: 'Posted the order' },
  stages: {
    requested: {
      label: 'Deal to confirm',
      owner: 'Waiting for {{name}} to confirm.',
      counterparty: '{{name}} says they made this deal with you.',
    },
    confirmed: {
      label: 'Deal confirmed',
      owner: '{{name}} confirmed the deal.',
      counterparty: 'You confirmed the deal with {{name}}.',
    },
    declined: {
      label: 'Deal declined',
      owner: '{{name}} said there was no deal.',
      counterparty: 'You said there was no deal with {{name}}.',
    },
    withdrawn: {
      label: 'Request withdrawn',
      owner: 'You withdrew your request to {{name}}.',
      counterparty: '{{name}} withdrew the request.',
    },
    timed_out: {
      label: 'Time ran out',
      owner: '{{name}} did not answer within 7 days.',
      counterparty: 'You did not answer {{name}} within 7 days.',
    },
    cancelled: {
      label: 'Request cancelled',
      owner: 'Your order or the other account is no longer available.',
      counterparty: 'The order is no longer available.',
    },
  },
  before: 'Before {{date}}',
  deadline: {
    owner:
      'They must answer before {{date}}. Meanwhile your order is not shown in the Marketplace.',
    counterparty: 'Answer before {{date}}.',
  },
  wouldCount:
    'Once confirmed, it adds {{points}} trust points for each of you.',
  wouldNotCount:
    'This deal will add no points: you two had one counted less than 30 days ago. They count again after {{date}}.',
  onOrder: {
    owner: 'Send a reminder or withdraw the request.',
    counterparty: 'Waiting for your answer. Tap to confirm or decline.',
    confirmed: 'See what it did to your trust score.',
  },
  picker: {
    title: 'Who did you deal with?',
    intro:
      'Choose the person and we will ask them to confirm. If they are not here, ask them to comment on your order.',
    commentedAt: 'Commented: {{when}}',
    contactedAt: 'Contacted you: {{when}}',
    nobody: 'There is nobody to choose',
    nobodyYet:
      'Nobody has commented on this order or contacted you through Feria. Ask the other person to comment on it. If you made the deal elsewhere you can close the order, but it adds no trust.',
    allDeclined:
      'Those who answered this order have already said there was no deal. You can wait for someone else or close the order.',
  },
  request: {
    question: 'Did you make the deal with {{name}}?',
    text: 'They will have 7 days to confirm. Meanwhile your order will not be shown in the Marketplace.',
    yes: 'Ask to confirm',
  },
  confirm: {
    button: 'Confirm',
    question: 'Did you make this deal with {{name}}?',
    text: '“{{title}}”. Confirm only if it has been carried out: it will show on both profiles and cannot be undone.',
    yes: 'Yes, confirm',
  },
  decline: {
    button: 'Decline',
    question: 'Was there no deal with {{name}}?',
    text: 'Both trust scores stay the same, and they cannot choose you again for this order.',
    yes: 'There was no deal',
  },
  withdraw: {
    button: 'Withdraw the request',
    question: 'Withdraw the request?',
    text: '{{name}} will no longer be able to confirm. Your order returns to the Marketplace unless it has expired.',
    yes: 'Yes, withdraw',
  },
  nudge: {
    title: 'Remind them to confirm',
    text: 'They will only see your request when they open Feria. Send them this message:',
    message:
      'Hello, {{name}}. Could you confirm our deal “{{title}}” on Feria? You can do it before {{date}}: {{link}}',
    button: 'Send a reminder',
    copied: 'Message copied. Paste it into your chat.',
  },
  effect: {
    you: 'You',
    change: 'from {{before}} to {{after}}',
    same: 'stayed at {{after}}',
    counted: 'This deal added {{points}} points for each of you.',
    held: 'This deal added {{points}} points for each of you, but a score only moves between 0 and 100.',
    tooSoon:
      'The deal is on record but added no points: with the same person only one counts every 30 days. They count again after {{date}}.',
    unconfirmed:
      'It did not change for either of you: only confirmed deals count.',
  },
  trust: {
    title: 'Trust',
    outOf: 'of {{max}}',
    start: 'Starting points',
    deals_one: '{{count}} confirmed deal',
    deals_other: '{{count}} confirmed deals',
    partners_one: 'with {{count}} person',
    partners_other: 'with {{count}} different people',
    perDeal: '{{perDeal}} each',
    uncounted_one: '{{count}} adds nothing: same person within 30 days',
    uncounted_other: '{{count}} add nothing: same person within 30 days',
    activity: 'Activity',
    perPeriod: '{{perPeriod}} for every 30 days · up to {{maxActivity}}',
    posts_one: '{{count}} liked post',
    posts_other: '{{count}} liked posts',
    mostPosts: '{{count}} or more liked posts',
    perPost: '{{perLikedPost}} each · up to {{maxLikedPosts}}',
    noReports: 'Upheld reports',
    reports_one: '{{count}} upheld report',
    reports_other: '{{count}} upheld reports',
    perReport: '{{points}} each',
    held: 'The sum is {{sum}}, but a score runs from 0 to 100.',
  },
  tips: {
    title: 'How to raise your trust',
    deals: {
      title: 'Complete a deal',
      text: 'Mark your order as completed and ask the other person to confirm.',
    },
    activity: {
      title: 'Keep using Feria',
      text: 'Your next point arrives on {{date}}.',
    },
    posts: {
      title: 'Post something useful',
      text: 'It counts once someone else likes it.',
    },
  },
  recent: {
    title: 'Recent deals',
    counted: '{{date}} · +{{points}} points',
    uncounted: '{{date}} · added nothing: same person within 30 days',
    caveat:
      'Each deal is confirmed by its two parties. Feria sees neither the delivery nor the payment.',
  },
  dashboard: {
    subtitle: 'Your deals, orders and crops',
    waiting: 'Deals to confirm',
    allDeals: 'See all my deals',
    orders: 'My orders',
    status: 'Status',
    statuses: {
      all: 'All',
      open: 'Open',
      pending_completion: 'To confirm',
      completed: 'Completed',
      closed: 'Closed',
      hidden: 'Hidden',
    },
    noneInStatus: 'You have no orders with this status.',
    noOrders:
      'You have no orders yet. Post what you sell, buy or rent, or a job.',
    postOrder: 'Post an order',
  },
};
