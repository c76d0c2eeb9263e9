import assert from 'node:assert/strict';
import sharp from 'sharp';
import { recountAllTrust } from '../../server/deals/trust.js';
import { sql } from '../../server/platform/sql.js';
import { succeeded } from '../../server/testing/deals.js';
import { sendOrder } from './trading.js';

const dealIn = status =>
  sql`EXISTS (SELECT 1 FROM completions WHERE order_id = o.id AND status = ${status})`;
const notified = (party, type) =>
  sql`EXISTS (SELECT 1 FROM notifications WHERE user_id = ${party} AND type = ${type} AND ref_id = CAST(c.id AS TEXT))`;

const FAULTS = {
  'orders whose status disagrees with their deal': sql`
    SELECT id FROM orders o
    WHERE (status = 'pending_completion') <> ${dealIn('requested')} OR (status = 'completed') <> ${dealIn('confirmed')}`,
  'orders that search has wrong': sql`
    SELECT id FROM orders o
    WHERE (status = 'open') <> EXISTS (SELECT 1 FROM listings WHERE order_id = o.id AND terms IS NOT NULL)`,
  'orders made twice': sql`SELECT title FROM orders GROUP BY title HAVING count(*) > 1`,
  'deals that nobody was asked to confirm': sql`
    SELECT id FROM completions c WHERE NOT ${notified(sql`c.counterparty_id`, 'completion_requested')}`,
  'confirmed deals with no scores or no notice': sql`
    SELECT id FROM completions c WHERE status = 'confirmed'
      AND (owner_score_after IS NULL OR counterparty_score_after IS NULL
        OR NOT ${notified(sql`c.owner_id`, 'completion_confirmed')})`,
};

/** Every deal is whole or absent, and every stored score is what the facts give. */
export const assertNothingHalfMade = async context => {
  for (const [fault, query] of Object.entries(FAULTS))
    assert.deepEqual(await context.db.all(query), [], fault);
  assert.equal((await recountAllTrust(context)).corrected, 0);
};

const assertDealKept = async (server, entry) => {
  const { seller, buyer, title, contact, deal, confirmation } = entry;
  // An order that got no answer is sent again, as a phone would. It may have been saved, and must then not be doubled.
  const order = entry.order ?? (await sendOrder(server, entry));
  const read = url => succeeded(server.withToken(seller.token).get(url));
  assert.equal((await read(`/orders/${order.id}`)).title, title);
  if (deal) {
    const { status } = await read(`/completions/${deal.id}`);
    if (confirmation) assert.equal(status, 'confirmed');
  } else if (contact) {
    const { items } = await read(`/orders/${order.id}/candidates`);
    assert.deepEqual(
      items.map(person => person.id),
      [buyer.id],
    );
  }
};

/** Everything that the ledger has an answer for can be read from `server`. */
export const assertNothingLost = async (server, { deals, photos }) => {
  for (const entry of deals) await assertDealKept(server, entry);
  for (const url of photos.flatMap(Object.values))
    await sharp(await succeeded(server.guest.get(url))).stats();
};
