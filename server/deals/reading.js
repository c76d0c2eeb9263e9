import { DEAL_STATUSES, roleIn } from '@feria/domain/deals';
import { forbidden, found } from '../platform/errors.js';
import { id, nullable, object, oneOf } from '../platform/http/schemas.js';
import { readCursor, toPage } from '../platform/paging.js';
import { presentDeal } from './present.js';
import {
  findDealSeenBy,
  findOrderCompletion,
  listConfirmedDeals,
  listOwnDeals,
} from './readingQueries.js';

export const readDeal = async ({ db, clock }, { dealId, userId }) => {
  const row = found(await findDealSeenBy(db, { id: dealId, userId }));
  if (!roleIn(row, userId)) throw forbidden();
  return presentDeal(row, { userId, now: clock.now() });
};

const readPage =
  list =>
  async ({ db, clock }, { userId, cursor, limit }) => {
    const rows = await list(db, {
      userId,
      after: readCursor(cursor, 2),
      limit: limit + 1,
    });
    const view = { userId, now: clock.now() };
    return toPage(
      rows,
      limit,
      row => presentDeal(row, view),
      row => [row.rank, row.id],
    );
  };

export const readOwnDeals = readPage(listOwnDeals);
export const readConfirmedDeals = readPage(listConfirmedDeals);

/** The waiting or confirmed deal on an order, for its two parties alone. */
export const orderCompletion = async (db, { orderId, viewerId }) =>
  (viewerId && (await findOrderCompletion(db, { orderId, viewerId }))) || null;

export const orderCompletionSchema = nullable(
  object({ id, status: oneOf(DEAL_STATUSES) }),
);
