import { seenBy } from '../accounts/viewer.js';
import { allOf, join, sql } from '../platform/sql.js';
import { cardColumns } from './cards.js';

// CROSS JOIN tells SQLite to start from the orders.
const selectCards = (conditions, columns = cardColumns) => sql`
  SELECT ${columns} FROM orders o CROSS JOIN users u
  WHERE u.id = o.owner_id AND u.deletion_requested_at IS NULL AND ${allOf(conditions)}`;

const newestCards = (db, conditions, { fromId, count }) =>
  db.all(
    sql`${selectCards([...conditions, sql`o.id <= ${fromId}`])} ORDER BY o.id DESC LIMIT ${count}`,
  );

// Spelled as in the partial indexes, which neither engine would match to a bound value.
const openAt = now => sql`o.status = 'open' AND o.expires_at > ${now}`;

const inStatus = (status, now) => {
  if (status === 'open') return openAt(now);
  if (status !== 'closed') return sql`o.status = ${status}`;
  return sql`(o.status = 'closed' OR (o.status = 'open' AND o.expires_at <= ${now}))`;
};

const orderSeenBy = viewer =>
  seenBy(viewer, { status: sql`o.status`, authorId: sql`o.owner_id` });

/** Open orders from `fromId` down, of one crop or of all. */
export const listOpenCards = (db, { cropId, now, ...range }) =>
  newestCards(db, [openAt(now), cropId && sql`o.crop_id = ${cropId}`], range);

export const listCardsOf = (db, { ownerId, status, viewer, now, ...range }) =>
  newestCards(
    db,
    [
      sql`o.owner_id = ${ownerId}`,
      orderSeenBy(viewer),
      status && inStatus(status, now),
    ],
    range,
  );

// Each length of list is a statement to prepare, so a list is filled up to the next ten with an id that no order has.
const inTens = ids => [...ids, ...Array(9 - ((ids.length + 9) % 10)).fill(0)];

/** Those of the orders that are still open, in no order. */
export const listCardsById = async (db, ids, now) =>
  ids.length === 0
    ? []
    : db.all(selectCards([sql`o.id IN (${join(inTens(ids))})`, openAt(now)]));

export const findOrderSeenBy = (db, { orderId, viewer }) =>
  db.get(
    selectCards(
      [sql`o.id = ${orderId}`, orderSeenBy(viewer)],
      sql`${cardColumns}, o.description, o.contact_phone`,
    ),
  );
