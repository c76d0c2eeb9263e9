import { DAY } from './time.js';

export const DEALS = {
  answerWithinMs: 7 * DAY,
  pairWaitMs: 30 * DAY,
  requestsPerDay: 100,
};

export const DEAL_STATUSES = ['requested', 'confirmed', 'declined', 'expired'];

/** Why a request is `expired`. `cancelled`: its order or one of its parties is gone. */
export const EXPIRY_REASONS = ['withdrawn', 'timed_out', 'cancelled'];

/** What each party may do with a request while it waits. */
export const DEAL_ACTIONS = {
  confirm: { by: 'counterparty', status: 'confirmed' },
  decline: { by: 'counterparty', status: 'declined' },
  withdraw: { by: 'owner', status: 'expired', expiryReason: 'withdrawn' },
};

export const roleIn = (deal, userId) => {
  if (userId === deal.ownerId) return 'owner';
  return userId === deal.counterpartyId ? 'counterparty' : null;
};

/** A pair's 30 days run from its last counted deal; an uncounted one does not restart them. */
export const pairStanding = (lastCountedAt, now) => {
  const isCounted =
    lastCountedAt === null || now >= lastCountedAt + DEALS.pairWaitMs;
  return {
    isCounted,
    pairCountsAgainAt: (isCounted ? now : lastCountedAt) + DEALS.pairWaitMs,
  };
};
