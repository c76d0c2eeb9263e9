import { personColumns } from '../accounts/people.js';
import { seenBy } from '../accounts/viewer.js';
import { allOf, insertion, sql } from '../platform/sql.js';

const TARGETS = {
  order: { table: sql`orders`, authorId: sql`t.owner_id`, title: sql`t.title` },
  post: { table: sql`posts`, authorId: sql`t.author_id`, title: sql`NULL` },
};

export const TARGET_TYPES = Object.keys(TARGETS);

/** The order or post, if the viewer may see it. */
export const findTarget = (db, { targetType, targetId }, viewer) => {
  const { table, authorId, title } = TARGETS[targetType];
  return db.get(sql`
    SELECT u.id AS author_id, ${title} AS title, t.comment_count FROM ${table} t JOIN users u ON u.id = ${authorId}
    WHERE ${allOf([
      sql`t.id = ${targetId} AND u.deletion_requested_at IS NULL`,
      seenBy(viewer, { status: sql`t.status`, authorId }),
    ])}`);
};

/** Also takes the lock on the order or post, which every change to its comments holds. */
export const addToCommentCount = (tx, { targetType, targetId }, change) =>
  tx.run(sql`
    UPDATE ${TARGETS[targetType].table} SET comment_count = comment_count + ${change} WHERE id = ${targetId}`);

const selectComments = conditions => sql`
  SELECT c.id, c.target_type, c.target_id, c.text, c.created_at, ${personColumns}
  FROM comments c LEFT JOIN users u ON u.id = c.author_id AND u.deletion_requested_at IS NULL
  WHERE ${allOf(conditions)}`;

export const findComment = (db, commentId) =>
  db.get(selectComments([sql`c.id = ${commentId}`]));

export const listComments = (db, { targetType, targetId, before, limit }) =>
  db.all(sql`
    ${selectComments([
      sql`c.target_type = ${targetType} AND c.target_id = ${targetId} AND c.status = 'visible'`,
      before !== undefined && sql`c.id < ${before}`,
    ])}
    ORDER BY c.id DESC LIMIT ${limit + 1}`);

export const insertComment = async (tx, comment) =>
  (await tx.get(sql`INSERT INTO comments ${insertion(comment)} RETURNING id`))
    .id;

export const setCommentStatus = (tx, { commentId, status }) =>
  tx.run(sql`
    UPDATE comments SET status = ${status} WHERE id = ${commentId} AND status <> ${status}`);

export const deleteCommentRow = (tx, commentId) =>
  tx.get(sql`DELETE FROM comments WHERE id = ${commentId} RETURNING status`);

export const deleteCommentsOn = (tx, { targetType, targetId }) =>
  tx.run(sql`
    DELETE FROM comments WHERE target_type = ${targetType} AND target_id = ${targetId}`);
