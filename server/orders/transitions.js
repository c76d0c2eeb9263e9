import { allows, ORDER_ACTIONS, statusAt } from '@feria/domain/orderStates';
import { notify } from '../notifications/notify.js';
import { conflict } from '../platform/errors.js';
import { lockOrder, updateOrder } from './queries.js';
import { relist } from './search/listings.js';

export const tellOwner = (tx, order, { type, now }) =>
  notify(tx, {
    userId: order.ownerId,
    type,
    refId: order.id,
    data: { title: order.title },
    now,
  });

const canMove = (order, action, now) => {
  const status = statusAt(order, now);
  return action === 'expire' ? status !== order.status : allows(status, action);
};

const changesFor = (order, action) => {
  if (action === 'unhide')
    return { status: order.statusBeforeHiding, statusBeforeHiding: null };
  const status = ORDER_ACTIONS[action].to;
  if (action !== 'hide') return { status };
  // Hiding ends a waiting request, so the order does not return to it.
  const isWaiting = allows(order.status, 'withdraw');
  return {
    status,
    statusBeforeHiding: isWaiting ? ORDER_ACTIONS.withdraw.to : order.status,
  };
};

/** Moves an order by the table of states and returns its row, or null when its status does not allow the action. */
export const tryMove = async (tx, { orderId, action, now }) => {
  const order = await lockOrder(tx, orderId);
  if (!order || !canMove(order, action, now)) return null;
  const moved = await updateOrder(tx, orderId, changesFor(order, action));
  if (canMove(moved, 'expire', now))
    return tryMove(tx, { orderId, action: 'expire', now });
  if (action === 'expire')
    await tellOwner(tx, moved, { type: 'order_expired', now });
  await relist(tx, moved);
  return moved;
};

/** As `tryMove`, but the loser of a race gets a 409. An order that reopens past its expiry closes at once. */
export const moveOrder = async (tx, move) => {
  const moved = await tryMove(tx, move);
  if (!moved) throw conflict('order_changed');
  return moved;
};
