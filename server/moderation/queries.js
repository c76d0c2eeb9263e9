import { personColumns } from '../accounts/people.js';
import { allOf, insertion, raw, sql } from '../platform/sql.js';

const ITEMS = {
  order: sql`
    SELECT owner_id AS author_id, status, title, description AS text, photos FROM orders`,
  post: sql`SELECT author_id, status, text, photos FROM posts`,
  comment: sql`
    SELECT author_id, status, text, target_type AS parent_type, target_id AS parent_id FROM comments`,
  user: sql`
    SELECT id AS author_id, display_name AS title, avatar_url FROM users`,
};

export const findItemRow = (db, { targetType, targetId }) =>
  db.get(sql`${ITEMS[targetType]} WHERE id = ${targetId}`);

export const findPerson = (db, id) =>
  db.get(
    sql`SELECT ${personColumns}, u.deletion_requested_at FROM users u WHERE u.id = ${id}`,
  );

/** What waits for a moderator. Each kind's place in this list breaks ties between entries of the same instant. */
export const QUEUE_KINDS = [
  {
    type: 'deletion_request',
    time: raw('deletion_requested_at'),
    from: sql`users WHERE deletion_requested_at IS NOT NULL`,
  },
  {
    type: 'report',
    time: raw('created_at'),
    from: sql`reports WHERE status = 'open'`,
  },
  {
    type: 'press_request',
    time: raw('press_requested_at'),
    from: sql`users WHERE press_requested_at IS NOT NULL`,
  },
];

/** The oldest `limit` entries of one kind that come after the key `[time, kind, id]`. */
export const listWaiting = (db, kind, { after, limit }) => {
  const { time, from } = QUEUE_KINDS[kind];
  const rank = raw(String(kind));
  const [afterTime = 0, afterKind = 0, afterId = 0] = after;
  return db.all(sql`
    SELECT id, ${rank} AS kind, ${time} AS created_at FROM ${from} AND ${time} >= ${afterTime}
      AND (${time}, CAST(${rank} AS BIGINT), id) > (${afterTime}, ${afterKind}, ${afterId})
    ORDER BY ${time}, id LIMIT ${limit}`);
};

export const insertAction = (tx, action) =>
  tx.run(sql`INSERT INTO moderator_actions ${insertion(action)}`);

export const findApproval = (tx, userId) =>
  tx.get(sql`
    SELECT id FROM moderator_actions WHERE author_id = ${userId} AND action = 'approve_deletion'`);

export const listActions = (db, { username, before, limit }) =>
  db.all(sql`
    SELECT * FROM moderator_actions WHERE ${allOf([
      sql`id < ${before}`,
      username &&
        sql`author_id = (SELECT id FROM users WHERE username = ${username})`,
    ])}
    ORDER BY id DESC LIMIT ${limit}`);
