import { sql } from '../platform/sql.js';

export const listRequestedUntil = (db, instant) =>
  db.all(sql`SELECT id FROM users WHERE deletion_requested_at <= ${instant}`);

export const listPostsBy = (tx, userId) =>
  tx.all(sql`SELECT id FROM posts WHERE author_id = ${userId} ORDER BY id`);

export const listCommentsBy = (tx, userId) =>
  tx.all(sql`SELECT id, text FROM comments WHERE author_id = ${userId}`);

export const setCommentText = (tx, id, text) =>
  tx.run(sql`UPDATE comments SET text = ${text} WHERE id = ${id}`);

export const deleteAccountRow = (tx, id) =>
  tx.run(sql`DELETE FROM users WHERE id = ${id}`);
