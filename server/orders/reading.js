import { kgPer } from '@feria/domain/units';
import { accountByUsername } from '../accounts/queries.js';
import { textFor } from '../accounts/viewer.js';
import { orderCompletion } from '../deals/reading.js';
import { timeOutRequests } from '../deals/timeouts.js';
import { trustBreakdown } from '../deals/trust.js';
import { found } from '../platform/errors.js';
import { readCursor, toPage } from '../platform/paging.js';
import { precise } from '../prices/priceBook.js';
import { referenceFor } from '../prices/reference.js';
import { findOrderSeenBy, listCardsOf } from './cardQueries.js';
import { presentCard } from './cards.js';

/** The order as it stands now: a request past its deadline has reopened it, even if no job has run since. */
export const findCurrentOrder = async (context, lookUp) => {
  const row = found(await findOrderSeenBy(context.db, lookUp));
  if (row.status !== 'pending_completion') return row;
  await timeOutRequests(context);
  return found(await findOrderSeenBy(context.db, lookUp));
};

const referenceInOrderUnit = async (context, row) => {
  const kg = kgPer(row.priceUnit, row.packKg);
  const reference = kg && (await referenceFor(context, row));
  return (
    reference && {
      ...reference,
      price: precise(reference.usdPerKg * kg),
      priceUnit: row.priceUnit,
    }
  );
};

export const readOrderDetail = async (context, viewer, orderId) => {
  const { db, clock } = context;
  const row = await findCurrentOrder(context, { orderId, viewer });
  const now = clock.now();
  const [reference, { completedCount, partners }, completion] =
    await Promise.all([
      referenceInOrderUnit(context, row),
      trustBreakdown(db, row.personId, now),
      orderCompletion(db, { orderId, viewerId: viewer?.id }),
    ]);
  const card = presentCard(row, { viewer, now });
  return {
    ...card,
    owner: { ...card.owner, completedCount, partners },
    description: textFor(viewer, row.description),
    ...(viewer?.id === row.personId && { contactPhone: row.contactPhone }),
    reference,
    completion,
  };
};

/** One person's orders of every status, or of one, newest first. */
export const readOrdersOf = async (
  context,
  viewer,
  { owner, status, cursor, limit },
) => {
  const [before = Number.MAX_SAFE_INTEGER] = readCursor(cursor);
  const { id: ownerId } = found(await accountByUsername(context.db, owner));
  await timeOutRequests(context);
  const view = { viewer, now: context.clock.now() };
  const rows = await listCardsOf(context.db, {
    ...view,
    ownerId,
    status,
    fromId: before - 1,
    count: limit + 1,
  });
  return toPage(rows, limit, row => presentCard(row, view));
};
