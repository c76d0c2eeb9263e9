import { answerDeadline, DEALS, ROLES } from '@feria/domain/deals';
import { endRequest } from './endRequest.js';
import { listRequestsMadeUntil } from './queries.js';
import { tellParty } from './tellParty.js';

const timeOut = async (tx, request, now) => {
  const deal = await endRequest(tx, request, {
    action: 'timeout',
    now,
    resolvedAt: answerDeadline(request),
  });
  if (!deal) return;
  for (const role of ROLES) await tellParty(tx, deal, { role, now });
};

/** Reopens the orders whose request has had no answer in time. A timed job, and run before a deal is read or changed. */
export const timeOutRequests = async ({ db, clock }) => {
  const now = clock.now();
  const overdue = await listRequestsMadeUntil(db, now - DEALS.answerWithinMs);
  for (const request of overdue)
    await db.transaction(tx => timeOut(tx, request, now));
};
