import { randomBytes } from 'node:crypto';
import { insertAccount } from '../../server/accounts/queries.js';
import { openSession } from '../../server/accounts/sessions.js';
import { succeeded } from '../../server/testing/deals.js';
import { CACAO_ORDER } from '../../server/testing/orders.js';
import { uploadPhoto } from '../../server/testing/photos.js';

const WRITERS = 6;
const DEALS_PER_PAIR = 10;

const newName = () => randomBytes(8).toString('hex');

/** Made in the database, since a drill needs more people than one address may sign up in an hour. */
export const addPeople = ({ db, clock }, count) =>
  db.transaction(async tx => {
    const people = [];
    while (people.length < count) {
      const [name, now] = [newName(), clock.now()];
      const { id } = await insertAccount(tx, {
        username: name,
        displayName: name,
        email: `${name}@example.com`,
        passwordHash: '',
        createdAt: now,
      });
      people.push({ id, token: await openSession(tx, { userId: id, now }) });
    }
    return people;
  });

/** Sends the order of a ledger entry. Its title is also its idempotency key, so sending it again is a retry. */
export const sendOrder = (server, { seller, title }) =>
  succeeded(
    server
      .withToken(seller.token)
      .post('/orders', { ...CACAO_ORDER, title }, { 'idempotency-key': title }),
  );

const makeDeal = async (server, entry, acknowledged) => {
  const [seller, buyer] = [entry.seller, entry.buyer].map(({ token }) =>
    server.withToken(token),
  );
  const step = async (name, call) => {
    entry[name] = await call;
    acknowledged();
  };
  await step('order', sendOrder(server, entry));
  const url = `/orders/${entry.order.id}`;
  await step('contact', succeeded(buyer.post(`${url}/contact`)));
  const request = { counterpartyId: entry.buyer.id };
  await step('deal', succeeded(seller.post(`${url}/completions`, request)));
  const confirm = `/completions/${entry.deal.id}/confirm`;
  await step('confirmation', succeeded(buyer.post(confirm)));
};

/**
 * Posts orders, closes deals and uploads photos without pause, and writes each answer in `ledger` as it arrives.
 * The server is killed `writesAfterPhoto` answers after a photo's; with 0, at the instant of that answer.
 */
export const tradeUntilKilled = async (
  server,
  { people, ledger, writesAfterPhoto },
) => {
  let [left, killed] = [Infinity, null];
  const acknowledged = () => {
    if (left-- <= 0) killed ??= server.stop('SIGKILL');
  };

  const trade = async () => {
    while (people.length >= 2) {
      const [seller, buyer] = people.splice(0, 2);
      for (let made = 0; made < DEALS_PER_PAIR; made++) {
        const entry = { seller, buyer, title: newName() };
        ledger.deals.push(entry);
        await makeDeal(server, entry, acknowledged);
      }
    }
  };
  const upload = async () => {
    const user = server.withToken(people.pop().token);
    for (;;) {
      ledger.photos.push(await uploadPhoto(user));
      left = Math.min(left, writesAfterPhoto);
      acknowledged();
    }
  };

  // The only way out is a connection that broke after the kill. A refusal is a failure at any time.
  const endAtKill = error => {
    if (!killed || !(error instanceof TypeError)) throw error;
  };
  const writers = [upload, ...Array(WRITERS).fill(trade)];
  await Promise.all(writers.map(write => write().catch(endAtKill)));
  await killed;
};
