import { sql } from '../platform/sql.js';

/** Ends the request that waits on an order being hidden or deleted. The caller has locked the order, and moves it. */
export const expireLiveRequest = (tx, { orderId, now }) =>
  tx.run(sql`
    UPDATE completions SET status = 'expired', expiry_reason = 'cancelled', resolved_at = ${now}
    WHERE order_id = ${orderId} AND status = 'requested'`);
