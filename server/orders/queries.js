import { assignments, insertion, sql } from '../platform/sql.js';

export const insertOrder = (tx, columns) =>
  tx.get(sql`INSERT INTO orders ${insertion(columns)} RETURNING *`);

/** Holds the order until the transaction ends, and gives it as it is once held. */
export const lockOrder = (tx, orderId) =>
  tx.get(
    sql`UPDATE orders SET is_warned = is_warned WHERE id = ${orderId} RETURNING *`,
  );

export const updateOrder = (tx, orderId, changes) =>
  tx.get(
    sql`UPDATE orders SET ${assignments(changes)} WHERE id = ${orderId} RETURNING *`,
  );

export const deleteOrderRow = (tx, orderId) =>
  tx.run(sql`DELETE FROM orders WHERE id = ${orderId}`);

export const listOrderIdsOf = (tx, userId) =>
  tx.all(sql`SELECT id FROM orders WHERE owner_id = ${userId} ORDER BY id`);

export const listExpired = (db, { now, count }) =>
  db.all(sql`
    SELECT id FROM orders WHERE status = 'open' AND is_warned IN (0, 1) AND expires_at <= ${now} LIMIT ${count}`);

export const listUnwarned = (db, { now, until, count }) =>
  db.all(sql`
    SELECT id FROM orders
    WHERE status = 'open' AND is_warned = 0 AND expires_at > ${now} AND expires_at <= ${until} LIMIT ${count}`);

/** Gives the order only to the one caller that marked it. */
export const markWarned = (tx, orderId) =>
  tx.get(sql`
    UPDATE orders SET is_warned = 1 WHERE id = ${orderId} AND status = 'open' AND is_warned = 0 RETURNING *`);

/** Whether this is the user's first contact with the order since `dayStart`. */
export const recordContact = async (tx, { orderId, userId, now, dayStart }) =>
  (await tx.run(sql`
    INSERT INTO contacts (order_id, user_id, created_at, counted_at) VALUES (${orderId}, ${userId}, ${now}, ${now})
    ON CONFLICT (order_id, user_id) DO UPDATE SET counted_at = excluded.counted_at
    WHERE contacts.counted_at < ${dayStart}`)) > 0;
