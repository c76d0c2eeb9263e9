import { DEAL_OUTCOMES } from '@feria/domain/deals';
import { lockOrder } from '../orders/queries.js';
import { moveOrder } from '../orders/transitions.js';
import { resolveRequest } from './queries.js';

/** Resolves a request, moves its order and returns the deal; or nothing, when another transition got there first. */
export const endRequest = async (
  tx,
  request,
  { action, outcome = DEAL_OUTCOMES[action], now, resolvedAt = now },
) => {
  await lockOrder(tx, request.orderId);
  const deal = await resolveRequest(tx, request.id, { ...outcome, resolvedAt });
  if (deal) await moveOrder(tx, { orderId: deal.orderId, action, now });
  return deal;
};
