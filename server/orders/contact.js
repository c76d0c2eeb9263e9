import { ORDER_LIMITS } from '@feria/domain/orders';
import { allows, statusAt } from '@feria/domain/orderStates';
import { DAY, endOfEcuadorDay } from '@feria/domain/time';
import { conflict } from '../platform/errors.js';
import { spendDaily } from '../platform/limits.js';
import { recordContact } from './queries.js';
import { findCurrentOrder } from './reading.js';

const countContact = async (tx, { orderId, userId, now }) => {
  const dayStart = endOfEcuadorDay(now) - DAY;
  if (!(await recordContact(tx, { orderId, userId, now, dayStart }))) return;
  await spendDaily(tx, {
    userId,
    now,
    code: 'contact_limit',
    limit: ORDER_LIMITS.contactsPerDay,
  });
};

/** The only way to another person's number. The daily limit keeps one account from collecting them all. */
export const contactOwner = async (context, user, orderId) => {
  const order = await findCurrentOrder(context, { orderId, viewer: user });
  const now = context.clock.now();
  if (!allows(statusAt(order, now), 'contact'))
    throw conflict('order_not_open');
  if (order.personId !== user.id)
    await context.db.transaction(tx =>
      countContact(tx, { orderId, userId: user.id, now }),
    );
  return { phone: order.contactPhone };
};
