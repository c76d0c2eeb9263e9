import assert from 'node:assert/strict';
import { ask, succeeded } from './deals.js';
import { startTestServer } from './testServer.js';

/** The test server with two users, `rosa` and `luis`. */
export const startMarket = async (t, options) => {
  const server = await startTestServer(t, options);
  return {
    ...server,
    rosa: await server.signUp('rosa'),
    luis: await server.signUp('luis'),
  };
};

/** Every order of a list, page after page. */
export const ordersAt = async (client, query, cursor = '') => {
  const { status, body } = await client.get(
    `/orders?${query}&cursor=${cursor}`,
  );
  assert.equal(status, 200, JSON.stringify(body));
  return body.next
    ? [...body.items, ...(await ordersAt(client, query, body.next))]
    : body.items;
};

export const titlesAt = async (client, query) =>
  (await ordersAt(client, query)).map(order => order.title);

/** The counterparty makes contact, and the owner marks the order completed with them. Returns the completion. */
export const requestDeal = async (owner, counterparty, orderId) => {
  await succeeded(counterparty.post(`/orders/${orderId}/contact`));
  return succeeded(ask(owner, { id: orderId }, counterparty));
};
