import { MOST_UNREAD } from '@feria/domain/notifications';
import { personColumns } from '../accounts/people.js';
import { allOf, insertion, sql } from '../platform/sql.js';

// What someone did is hidden from the moment they ask for their deletion.
const visible = sql`
  FROM notifications n LEFT JOIN users u ON u.id = n.actor_id
  WHERE u.deletion_requested_at IS NULL`;

const selectVisible = sql`
  SELECT n.id, n.user_id, n.type, n.ref_id, n.data, n.is_read, n.created_at, ${personColumns} ${visible}`;

export const findRecipient = (tx, userId) =>
  tx.get(
    sql`SELECT muted_notifications FROM users WHERE id = ${userId} AND deletion_requested_at IS NULL`,
  );

/** Gives no row when the `dedupeKey` was used before. */
export const insertNotification = (tx, notification) =>
  tx.get(
    sql`INSERT INTO notifications ${insertion(notification)} ON CONFLICT DO NOTHING RETURNING id`,
  );

export const deleteBySubject = (tx, subject) =>
  tx.all(
    sql`DELETE FROM notifications WHERE subject = ${subject} RETURNING user_id, is_read`,
  );

export const listUnreadCausedBy = (tx, { actorId, limit }) =>
  tx.all(
    sql`SELECT user_id FROM notifications WHERE actor_id = ${actorId} AND is_read = 0 LIMIT ${limit}`,
  );

export const findNotification = (db, id) =>
  db.get(sql`${selectVisible} AND n.id = ${id}`);

export const listNotifications = (db, { userId, before, after, limit }) =>
  db.all(sql`
    ${selectVisible} AND ${allOf([
      sql`n.user_id = ${userId}`,
      before !== undefined && sql`n.id < ${before}`,
      after && sql`n.id > ${after}`,
    ])}
    ORDER BY n.id DESC LIMIT ${limit}`);

export const countUnread = async (db, userId) => {
  const { count } = await db.get(sql`
    SELECT count(*) AS count FROM (
      SELECT n.id ${visible} AND n.user_id = ${userId} AND n.is_read = 0 LIMIT ${MOST_UNREAD}
    ) unread`);
  return count;
};

export const markRead = (db, { userId, id }) =>
  db.run(
    sql`UPDATE notifications SET is_read = 1 WHERE id = ${id} AND user_id = ${userId}`,
  );

export const markAllRead = (db, { userId, upTo }) =>
  db.run(sql`
    UPDATE notifications SET is_read = 1
    WHERE ${allOf([sql`user_id = ${userId} AND is_read = 0`, upTo && sql`id <= ${upTo}`])}`);

export const deleteReadBefore = (db, instant) =>
  db.run(
    sql`DELETE FROM notifications WHERE is_read = 1 AND created_at < ${instant}`,
  );
