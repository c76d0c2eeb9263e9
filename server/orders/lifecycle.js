// What other features do to orders, inside their own transactions. Each is safe to repeat.
import { deleteCommentsOn } from '../community/commentQueries.js';
import { expireLiveRequest } from '../deals/expiry.js';
import { setPhotos, setPhotosHidden } from '../media/attachments.js';
import { removeNotificationsAbout } from '../notifications/notify.js';
import { deleteOrderRow, listOrderIdsOf, lockOrder } from './queries.js';
import { unlist } from './search/listings.js';
import { tryMove } from './transitions.js';

export const asTarget = orderId => ({ targetType: 'order', targetId: orderId });

export const hideOrder = async (tx, { orderId, now }) => {
  if (!(await tryMove(tx, { orderId, action: 'hide', now }))) return;
  await expireLiveRequest(tx, { orderId, now });
  await setPhotosHidden(tx, { ...asTarget(orderId), hidden: true });
};

export const unhideOrder = async (tx, { orderId, now }) => {
  if (!(await tryMove(tx, { orderId, action: 'unhide', now }))) return;
  await setPhotosHidden(tx, { ...asTarget(orderId), hidden: false });
};

export const removeOrder = async (tx, { orderId, now }) => {
  const order = await lockOrder(tx, orderId);
  if (!order) return;
  const target = asTarget(orderId);
  await expireLiveRequest(tx, { orderId, now });
  await deleteCommentsOn(tx, target);
  await setPhotos(tx, { ...target, userId: order.ownerId, urls: [] });
  await removeNotificationsAbout(tx, target);
  await deleteOrderRow(tx, orderId);
  await unlist(tx, order);
};

const forOrdersOf =
  change =>
  async (tx, { userId, now }) => {
    for (const { id } of await listOrderIdsOf(tx, userId))
      await change(tx, { orderId: id, now });
  };

export const hideOrdersOf = forOrdersOf(hideOrder);
export const removeOrdersOf = forOrdersOf(removeOrder);
