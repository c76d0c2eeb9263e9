// What an owner does with their order.
import { ORDER_LIMITS, readOrder } from '@feria/domain/orders';
import { allows, statusAt } from '@feria/domain/orderStates';
import { setPhotos } from '../media/attachments.js';
import {
  conflict,
  forbidden,
  found,
  invalid,
  refuseInvalid,
} from '../platform/errors.js';
import { createOnce } from '../platform/idempotency.js';
import { spendDaily } from '../platform/limits.js';
import { cropById } from '../prices/catalogue.js';
import { fromColumns, toColumns, toNewRow } from './columns.js';
import { asTarget, removeOrder } from './lifecycle.js';
import { insertOrder, lockOrder, updateOrder } from './queries.js';
import { findCurrentOrder } from './reading.js';
import { relist } from './search/listings.js';
import { moveOrder } from './transitions.js';

const understand = input => {
  const { order, errors } = readOrder(input);
  if (order.cropId && !cropById(order.cropId))
    errors.cropId = 'crop_not_listed';
  refuseInvalid(errors);
  return order;
};

const publish = async (tx, row, urls) => {
  await setPhotos(tx, { ...asTarget(row.id), userId: row.ownerId, urls });
  await relist(tx, row);
};

/** Returns the order's id. */
export const createOrder = ({ db, clock }, user, { input, key }) => {
  const order = understand(input);
  const [userId, now] = [user.id, clock.now()];
  return db.transaction(tx =>
    createOnce(tx, { userId, now, key, scope: 'order' }, async () => {
      await spendDaily(tx, {
        userId,
        now,
        code: 'order_limit',
        limit: ORDER_LIMITS.perDay,
      });
      const row = await insertOrder(
        tx,
        toNewRow(order, { ownerId: userId, now }),
      );
      await publish(tx, row, order.photos);
      return row.id;
    }),
  );
};

const asOwner =
  (action, change) =>
  async (context, user, { orderId, input }) => {
    const { personId } = await findCurrentOrder(context, {
      orderId,
      viewer: user,
    });
    if (personId !== user.id) throw forbidden();
    await context.db.transaction(async tx => {
      const row = found(await lockOrder(tx, orderId));
      const now = context.clock.now();
      if (!allows(statusAt(row, now), action)) throw conflict('order_not_open');
      await change(tx, { orderId, action, now, row, input });
    });
  };

export const editOrder = asOwner(
  'edit',
  async (tx, { orderId, row, input }) => {
    if (input.kind && input.kind !== row.kind)
      throw invalid({ kind: 'kind_is_fixed' });
    const order = understand({ ...fromColumns(row), ...input });
    await publish(
      tx,
      await updateOrder(tx, orderId, toColumns(order)),
      order.photos,
    );
  },
);

export const closeOrder = asOwner('close', moveOrder);

export const deleteOrder = asOwner('delete', removeOrder);
