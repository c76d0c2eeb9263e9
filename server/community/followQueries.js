import { sql } from '../platform/sql.js';

const LEAVING = sql`SELECT id FROM users WHERE deletion_requested_at IS NOT NULL`;

export const countFollows = (db, { userId, viewerId }) =>
  db.get(sql`
    SELECT
      (SELECT COUNT(*) FROM follows WHERE followee_id = ${userId} AND follower_id NOT IN (${LEAVING})) AS follower_count,
      (SELECT COUNT(*) FROM follows WHERE follower_id = ${userId} AND followee_id NOT IN (${LEAVING})) AS following_count,
      EXISTS (SELECT 1 FROM follows WHERE follower_id = ${viewerId} AND followee_id = ${userId}) AS is_followed`);

export const insertFollow = (tx, { followerId, followeeId }) =>
  tx.run(sql`
    INSERT INTO follows (follower_id, followee_id) VALUES (${followerId}, ${followeeId}) ON CONFLICT DO NOTHING`);

export const deleteFollow = (tx, { followerId, followeeId }) =>
  tx.run(sql`
    DELETE FROM follows WHERE follower_id = ${followerId} AND followee_id = ${followeeId}`);
