import { answerDeadline, DEALS, otherRole, roleIn } from '@feria/domain/deals';
import { ORDER_ACTIONS } from '@feria/domain/orderStates';
import { moveOrder } from '../orders/transitions.js';
import { conflict, forbidden, found, invalid } from '../platform/errors.js';
import { spendDaily } from '../platform/limits.js';
import { listCandidates } from './candidateQueries.js';
import { refuseUnlessOwner } from './candidates.js';
import { endRequest } from './endRequest.js';
import { findDeal, insertRequest } from './queries.js';
import { settleScores } from './settlement.js';
import { tellParty } from './tellParty.js';

/** The owner asks the counterparty to confirm. Returns the new deal's id. */
export const requestDeal = (
  { db, clock },
  { orderId, ownerId, counterpartyId },
) =>
  db.transaction(async tx => {
    const now = clock.now();
    await refuseUnlessOwner(tx, { orderId, ownerId });
    const order = await moveOrder(tx, { orderId, action: 'request', now });
    const [candidate] = await listCandidates(tx, {
      orderId,
      ownerId,
      userId: counterpartyId,
      limit: 1,
    });
    if (!candidate) throw invalid({ counterpartyId: 'not_a_candidate' });
    // Asking and withdrawing in turn would otherwise ring someone's phone without end.
    await spendDaily(tx, {
      code: 'deal_request_limit',
      userId: ownerId,
      limit: DEALS.requestsPerDay,
      now,
    });

    const deal = await insertRequest(tx, {
      orderId,
      orderKind: order.kind,
      cropId: order.cropId,
      ownerId,
      counterpartyId,
      createdAt: now,
    });
    await tellParty(tx, deal, { role: 'counterparty', now });
    return deal.id;
  });

/** Confirms, declines or withdraws a request. */
export const answerRequest = ({ db, clock }, { dealId, userId, action }) =>
  db.transaction(async tx => {
    const now = clock.now();
    const request = found(await findDeal(tx, dealId));
    const role = roleIn(request, userId);
    if (role !== ORDER_ACTIONS[action].by) throw forbidden();
    const ended =
      now < answerDeadline(request) &&
      (await endRequest(tx, request, { action, now }));
    if (!ended) throw conflict('deal_not_pending');

    const deal =
      action === 'confirm' ? await settleScores(tx, ended, now) : ended;
    await tellParty(tx, deal, { role: otherRole(role), now });
  });
