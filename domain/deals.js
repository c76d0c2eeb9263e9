import { ORDER_KINDS } from './orderKinds.js';
import { DAY } from './time.js';

export const DEALS = {
  answerWithinMs: 7 * DAY,
  pairWaitMs: 30 * DAY,
  requestsPerDay: 100,
};

export const DEAL_STATUSES = ['requested', 'confirmed', 'declined', 'expired'];

/** Why a request is `expired`. `cancelled`: its order or one of its parties is gone. */
export const EXPIRY_REASONS = ['withdrawn', 'timed_out', 'cancelled'];

/** What each of a pending order's actions makes of its request. Who may act is in the order's own table. */
export const DEAL_OUTCOMES = {
  confirm: { status: 'confirmed' },
  decline: { status: 'declined' },
  withdraw: { status: 'expired', expiryReason: 'withdrawn' },
  timeout: { status: 'expired', expiryReason: 'timed_out' },
};

export const CANCELLED = { status: 'expired', expiryReason: 'cancelled' };

export const ROLES = ['owner', 'counterparty'];

export const roleIn = (deal, userId) =>
  ROLES.find(role => deal[`${role}Id`] === userId);

export const otherRole = role => ROLES.find(other => other !== role);

const OTHER_SIDE = { sell: 'buy', buy: 'sell' };

/** What the deal was for the party in its `role`: sell, buy, rent or job. */
export const sideOf = ({ orderKind, role }) => {
  const side = ORDER_KINDS[orderKind].filter;
  return role === 'owner' ? side : (OTHER_SIDE[side] ?? side);
};

export const answerDeadline = deal => deal.createdAt + DEALS.answerWithinMs;

/**
 * Whether a deal confirmed `now` counts, given when the pair may next count (null if it has never dealt).
 * The 30 days run from the last counted deal; an uncounted one does not restart them.
 */
export const pairStanding = (countsAgainAt, now) =>
  countsAgainAt !== null && now < countsAgainAt
    ? { isCounted: false, pairCountsAgainAt: countsAgainAt }
    : { isCounted: true, pairCountsAgainAt: now + DEALS.pairWaitMs };
