import { LIKED_POSTS_COUNTED } from '@feria/domain/trust';
import { sql } from '../platform/sql.js';

const termColumns = sql`completed_count, counted_deals, liked_posts, upheld_reports, active_periods, active_until`;

const confirmedDeals = userId => sql`
  completions WHERE status = 'confirmed' AND (owner_id = ${userId} OR counterparty_id = ${userId})`;

/** Holds the user's row until the transaction ends, and returns the terms stored on it. */
export const lockTerms = (tx, userId) =>
  tx.get(
    sql`UPDATE users SET counted_deals = counted_deals WHERE id = ${userId} RETURNING ${termColumns}`,
  );

export const recountTerms = (tx, userId) =>
  tx.get(sql`
    UPDATE users SET
      completed_count = (SELECT count(*) FROM ${confirmedDeals(userId)}),
      counted_deals = (SELECT count(*) FROM ${confirmedDeals(userId)} AND is_counted = 1),
      liked_posts = (SELECT count(*) FROM (
        SELECT 1 FROM posts p
        WHERE p.author_id = ${userId} AND p.status = 'visible'
          AND EXISTS (SELECT 1 FROM likes l WHERE l.post_id = p.id AND l.user_id <> p.author_id)
        LIMIT ${LIKED_POSTS_COUNTED}) liked),
      upheld_reports = (SELECT count(*) FROM reports WHERE author_id = ${userId} AND outcome = 'upheld'),
      active_periods = (SELECT count(*) FROM active_periods WHERE user_id = ${userId}),
      active_until = (SELECT coalesce(max(ends_at), 0) FROM active_periods WHERE user_id = ${userId})
    WHERE id = ${userId}
    RETURNING ${termColumns}`);

export const findTermsAndPartners = (db, userId) =>
  db.get(sql`
    SELECT ${termColumns}, (SELECT count(DISTINCT pair_id) FROM ${confirmedDeals(userId)}) AS partners
    FROM users WHERE id = ${userId}`);

export const insertActivePeriod = (tx, { userId, endsAt }) =>
  tx.run(
    sql`INSERT INTO active_periods (user_id, ends_at) VALUES (${userId}, ${endsAt}) ON CONFLICT DO NOTHING`,
  );

export const listUserIds = db => db.all(sql`SELECT id FROM users ORDER BY id`);
