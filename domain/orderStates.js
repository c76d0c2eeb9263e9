import { DAY } from './time.js';

export const ORDER_LIFE_MS = 60 * DAY;
export const EXPIRY_WARNING_MS = 3 * DAY;

const SHOWN = ['open', 'pending_completion', 'completed', 'closed'];

export const ORDER_STATUSES = [...SHOWN, 'hidden'];

/**
 * Everything that can be done to an order: by whom, in which statuses, and the status it leads to, if another.
 * A visitor is anyone but the owner. Unhiding returns to the status that the order had.
 */
export const ORDER_ACTIONS = {
  contact: { by: 'visitor', from: ['open'] },
  edit: { by: 'owner', from: ['open'] },
  request: { by: 'owner', from: ['open'], to: 'pending_completion' },
  confirm: {
    by: 'counterparty',
    from: ['pending_completion'],
    to: 'completed',
  },
  decline: { by: 'counterparty', from: ['pending_completion'], to: 'open' },
  withdraw: { by: 'owner', from: ['pending_completion'], to: 'open' },
  timeout: { by: 'clock', from: ['pending_completion'], to: 'open' },
  close: { by: 'owner', from: ['open'], to: 'closed' },
  expire: { by: 'clock', from: ['open'], to: 'closed' },
  repost: { by: 'owner', from: ['completed', 'closed'] },
  delete: { by: 'owner', from: ORDER_STATUSES },
  hide: { by: 'moderator', from: SHOWN, to: 'hidden' },
  unhide: { by: 'moderator', from: ['hidden'] },
};

export const allows = (status, action) =>
  ORDER_ACTIONS[action].from.includes(status);

/** The buttons that someone in this role gets. */
export const actionsFor = (status, role) =>
  Object.keys(ORDER_ACTIONS).filter(
    action => ORDER_ACTIONS[action].by === role && allows(status, action),
  );

/** An open order is closed from the instant that it expires, whether or not that has been stored yet. */
export const statusAt = ({ status, expiresAt }, now) =>
  allows(status, 'expire') && now >= expiresAt
    ? ORDER_ACTIONS.expire.to
    : status;
