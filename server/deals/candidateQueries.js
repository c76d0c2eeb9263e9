import { personColumns } from '../accounts/people.js';
import { allOf, sql } from '../platform/sql.js';
import { dealsOfPair } from './queries.js';

const declinedOn = orderId =>
  sql`completions d WHERE d.order_id = ${orderId} AND d.status = 'declined'`;

/** Those who commented on the order or made contact and have not declined it, latest first; or just `userId`. */
export const listCandidates = (
  db,
  { orderId, ownerId, userId, after = [], limit },
) =>
  db.all(sql`
    SELECT ${personColumns}, t.commented_at, t.contacted_at, t.last_at,
      (SELECT max(pair.pair_counts_again_at) FROM ${dealsOfPair(ownerId, sql`u.id`)}) AS counts_again_at
    FROM (
      SELECT user_id, max(commented_at) AS commented_at, max(contacted_at) AS contacted_at,
        max(coalesce(commented_at, contacted_at)) AS last_at
      FROM (
        SELECT author_id AS user_id, created_at AS commented_at, NULL AS contacted_at FROM comments
        WHERE target_type = 'order' AND target_id = ${orderId} AND status = 'visible'
        UNION ALL
        SELECT user_id, NULL, created_at FROM contacts WHERE order_id = ${orderId}
      ) touches
      GROUP BY user_id
    ) t
    JOIN users u ON u.id = t.user_id
    WHERE ${allOf([
      sql`u.id <> ${ownerId} AND u.deletion_requested_at IS NULL`,
      sql`NOT EXISTS (SELECT 1 FROM ${declinedOn(orderId)} AND d.counterparty_id = u.id)`,
      userId && sql`u.id = ${userId}`,
      after.length > 0 && sql`(t.last_at, u.id) < (${after[0]}, ${after[1]})`,
    ])}
    ORDER BY t.last_at DESC, u.id DESC
    LIMIT ${limit}`);

export const countDeclines = async (db, orderId) =>
  (await db.get(sql`SELECT count(*) AS declines FROM ${declinedOn(orderId)}`))
    .declines;
