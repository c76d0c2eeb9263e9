import { CANCELLED, otherRole, roleIn } from '@feria/domain/deals';
import { endRequest } from './endRequest.js';
import { eraseScoresOf, listLiveRequestsOf } from './queries.js';
import { tellParty } from './tellParty.js';

/** For an account being deleted: nobody is left waiting on it, and its deals keep only the other party's side. */
export const leaveDeals = async (tx, { userId, now }) => {
  for (const request of await listLiveRequestsOf(tx, userId)) {
    const deal = await endRequest(tx, request, {
      action: 'withdraw',
      outcome: CANCELLED,
      now,
    });
    if (deal)
      await tellParty(tx, deal, { role: otherRole(roleIn(deal, userId)), now });
  }
  await eraseScoresOf(tx, userId);
};
