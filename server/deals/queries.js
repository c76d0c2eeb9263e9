import { assignments, insertion, sql } from '../platform/sql.js';

export const findDeal = (db, id) =>
  db.get(sql`SELECT * FROM completions WHERE id = ${id}`);

export const findLiveRequest = (db, orderId) =>
  db.get(
    sql`SELECT * FROM completions WHERE order_id = ${orderId} AND status = 'requested'`,
  );

export const listRequestsMadeUntil = (db, instant) =>
  db.all(
    sql`SELECT * FROM completions WHERE status = 'requested' AND created_at <= ${instant}`,
  );

export const listLiveRequestsOf = (db, userId) =>
  db.all(sql`
    SELECT * FROM completions
    WHERE status = 'requested' AND (owner_id = ${userId} OR counterparty_id = ${userId})
    ORDER BY order_id`);

export const insertRequest = (tx, request) =>
  tx.get(
    sql`INSERT INTO completions ${insertion({ ...request, status: 'requested' })} RETURNING *`,
  );

/** Nothing when the request had already been resolved. */
export const resolveRequest = (tx, id, outcome) =>
  tx.get(
    sql`UPDATE completions SET ${assignments(outcome)} WHERE id = ${id} AND status = 'requested' RETURNING *`,
  );

export const updateDeal = (tx, id, changes) =>
  tx.run(sql`UPDATE completions SET ${assignments(changes)} WHERE id = ${id}`);

/** The confirmed deals of two users, whichever owned the order. Each is an id or a column of an outer query. */
export const dealsOfPair = (one, other) => sql`
  completions pair
  WHERE pair.status = 'confirmed'
    AND (pair.owner_id = ${one} AND pair.counterparty_id = ${other}
      OR pair.owner_id = ${other} AND pair.counterparty_id = ${one})`;

export const findPair = (db, { ownerId, counterpartyId }) =>
  db.get(sql`
    SELECT min(pair_id) AS pair_id, max(pair_counts_again_at) AS counts_again_at
    FROM ${dealsOfPair(ownerId, counterpartyId)}`);

export const eraseScoresOf = async (tx, userId) => {
  await tx.run(sql`
    UPDATE completions SET owner_score_before = NULL, owner_score_after = NULL WHERE owner_id = ${userId}`);
  await tx.run(sql`
    UPDATE completions SET counterparty_score_before = NULL, counterparty_score_after = NULL
    WHERE counterparty_id = ${userId}`);
};
