import { personColumns } from '../accounts/people.js';
import { allOf, sql } from '../platform/sql.js';
import { dealsOfPair } from './queries.js';

const involving = userId =>
  sql`(c.owner_id = ${userId} OR c.counterparty_id = ${userId})`;

// The person joined is the other party. Only its owner may still read a hidden order's title.
const dealsSeenBy = (userId, deals) => sql`
  SELECT c.*, ${personColumns}, o.title AS order_title,
    CASE WHEN c.status = 'requested' THEN (
      SELECT max(pair.pair_counts_again_at) FROM ${dealsOfPair(sql`c.owner_id`, sql`c.counterparty_id`)}
    ) END AS counts_again_at
  FROM (${deals}) c
  LEFT JOIN users u ON u.deletion_requested_at IS NULL
    AND u.id = CASE WHEN c.owner_id = ${userId} THEN c.counterparty_id ELSE c.owner_id END
  LEFT JOIN orders o ON o.id = c.order_id
    AND (o.owner_id = ${userId} OR o.status <> 'hidden' AND u.id IS NOT NULL)`;

export const findDealSeenBy = (db, { id, userId }) =>
  db.get(dealsSeenBy(userId, sql`SELECT * FROM completions WHERE id = ${id}`));

const pageByRank = (db, { userId, rank, where, after, limit }) =>
  db.all(sql`
    ${dealsSeenBy(
      userId,
      sql`
      SELECT c.*, ${rank} AS rank FROM completions c
      WHERE ${allOf([involving(userId), where, after.length > 0 && sql`(${rank}, c.id) < (CAST(${after[0]} AS BIGINT), ${after[1]})`])}
      ORDER BY rank DESC, c.id DESC LIMIT ${limit}`,
    )}
    ORDER BY c.rank DESC, c.id DESC`);

/** First those that wait for this user's answer, then for the other party's, then the rest; newest first in each. */
export const listOwnDeals = (db, page) =>
  pageByRank(db, {
    ...page,
    rank: sql`CASE WHEN c.status <> 'requested' THEN 0 WHEN c.owner_id = ${page.userId} THEN 1 ELSE 2 END`,
  });

export const listConfirmedDeals = (db, page) =>
  pageByRank(db, {
    ...page,
    rank: sql`c.resolved_at`,
    where: sql`c.status = 'confirmed'`,
  });

export const findOrderCompletion = (db, { orderId, viewerId }) =>
  db.get(sql`
    SELECT id, status FROM completions c
    WHERE order_id = ${orderId} AND status IN ('requested', 'confirmed') AND ${involving(viewerId)}`);
