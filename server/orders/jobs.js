import { EXPIRY_WARNING_MS } from '@feria/domain/orderStates';
import { listExpired, listUnwarned, markWarned } from './queries.js';
import { sweepListings } from './search/listings.js';
import { tellOwner, tryMove } from './transitions.js';

// After a long stop thousands can be due, and requests must get their turn in between.
const BATCH = 50;

const inBatches = async ({ db, clock }, listDue, handle) => {
  const now = clock.now();
  let due;
  do {
    due = await listDue(db, {
      now,
      until: now + EXPIRY_WARNING_MS,
      count: BATCH,
    });
    for (const { id } of due) await db.transaction(tx => handle(tx, id, now));
  } while (due.length === BATCH);
};

const expireOrders = context =>
  inBatches(context, listExpired, (tx, orderId, now) =>
    tryMove(tx, { orderId, action: 'expire', now }),
  );

const warnOfExpiry = context =>
  inBatches(context, listUnwarned, async (tx, orderId, now) => {
    const order = await markWarned(tx, orderId);
    if (order) await tellOwner(tx, order, { type: 'order_expiring', now });
  });

export const orderJobs = [expireOrders, warnOfExpiry, sweepListings];
