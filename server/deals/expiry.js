import { CANCELLED } from '@feria/domain/deals';
import { findLiveRequest, resolveRequest } from './queries.js';
import { tellParty } from './tellParty.js';

/** Ends the request that waits on an order being hidden or deleted. The caller has locked the order, and moves it. */
export const expireLiveRequest = async (tx, { orderId, now }) => {
  const request = await findLiveRequest(tx, orderId);
  if (!request) return;
  const deal = await resolveRequest(tx, request.id, {
    ...CANCELLED,
    resolvedAt: now,
  });
  await tellParty(tx, deal, { role: 'counterparty', now });
};
