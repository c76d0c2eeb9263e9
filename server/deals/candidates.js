import { toIso } from '@feria/domain/time';
import { presentPerson } from '../accounts/people.js';
import { findOrderSeenBy } from '../orders/cardQueries.js';
import { forbidden, found } from '../platform/errors.js';
import { readCursor, toPage } from '../platform/paging.js';
import { countDeclines, listCandidates } from './candidateQueries.js';
import { presentPairWait } from './present.js';

export const refuseUnlessOwner = async (db, { orderId, ownerId }) => {
  const order = found(
    await findOrderSeenBy(db, { orderId, viewer: { id: ownerId } }),
  );
  if (order.personId !== ownerId) throw forbidden();
};

export const readCandidates = async (
  { db, clock },
  { orderId, ownerId, cursor, limit },
) => {
  const now = clock.now();
  await refuseUnlessOwner(db, { orderId, ownerId });
  const rows = await listCandidates(db, {
    orderId,
    ownerId,
    after: readCursor(cursor, 2),
    limit: limit + 1,
  });
  const present = row => ({
    ...presentPerson(row, now),
    commentedAt: toIso(row.commentedAt),
    contactedAt: toIso(row.contactedAt),
    pairCountsAgainAt: presentPairWait(row.countsAgainAt, now),
  });
  return {
    ...toPage(rows, limit, present, row => [row.lastAt, row.personId]),
    declinedCount: await countDeclines(db, orderId),
  };
};
