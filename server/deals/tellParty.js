import { otherRole } from '@feria/domain/deals';
import { notify } from '../notifications/notify.js';

/** Tells the party in `role` where the deal now stands, naming the other one. */
export const tellParty = (tx, deal, { role, now }) =>
  notify(tx, {
    userId: deal[`${role}Id`],
    // A cancellation names nobody: it must still show when the other party's account is what has gone.
    actorId:
      deal.expiryReason === 'cancelled' ? null : deal[`${otherRole(role)}Id`],
    type: `completion_${deal.status}`,
    refId: deal.id,
    data: {
      orderId: deal.orderId,
      isCounted: deal.isCounted,
      reason: deal.expiryReason,
    },
    now,
  });
