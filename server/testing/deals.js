import assert from 'node:assert/strict';
import { postOrder } from './orders.js';

/** The body of an answer that must have succeeded. */
export const succeeded = async call => {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
};

export const commentOn = (user, order) =>
  succeeded(
    user.post('/comments', {
      targetType: 'order',
      targetId: order.id,
      text: '¿Con qué humedad está?',
    }),
  );

export const ask = (owner, order, counterparty) =>
  owner.post(`/orders/${order.id}/completions`, {
    counterpartyId: counterparty.id,
  });

export const answer = (user, deal, action) =>
  user.post(`/completions/${deal.id}/${action}`);

/** A new order of `owner`'s, waiting for `counterparty` to confirm it. */
export const pendingDeal = async (owner, counterparty) => {
  const order = await postOrder(owner);
  await commentOn(counterparty, order);
  return { order, deal: await succeeded(ask(owner, order, counterparty)) };
};

/** Returns the deal as its counterparty sees it. */
export const confirmedDeal = async (owner, counterparty) => {
  const { deal } = await pendingDeal(owner, counterparty);
  return succeeded(answer(counterparty, deal, 'confirm'));
};

export const statusOf = async (viewer, order) =>
  (await viewer.get(`/orders/${order.id}`)).body.status;

export const noticesOf = async user =>
  (await user.get('/notifications')).body.items.filter(notice =>
    notice.type.startsWith('completion_'),
  );

export const noticeTypesOf = async user =>
  (await noticesOf(user)).map(notice => notice.type);
