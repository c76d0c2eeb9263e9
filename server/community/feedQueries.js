import { sql } from '../platform/sql.js';
import { postSeenBy, selectPosts } from './postQueries.js';

// Spelled as in the partial indexes, which neither engine would match to a bound value.
const VISIBLE = sql`p.status = 'visible'`;
const MARKED_AS_NEWS = sql`p.is_news = 1 AND ${VISIBLE}`;

const ONLY = {
  // Given `is_press = 1`, PostgreSQL would start from the press accounts and sort all their news.
  news: sql`${MARKED_AS_NEWS} AND u.is_press >= p.is_news`,
  other: sql`(p.is_news = 0 OR u.is_press = 0)`,
};

/** `only` is 'news' or 'other'. Hidden posts are listed nowhere but on their author's profile. */
export const listPosts = (
  db,
  { viewer, only, cropId, authorId, fromId, count },
) =>
  db.all(sql`
    ${selectPosts(viewer, [
      sql`p.id <= ${fromId}`,
      authorId ? postSeenBy(viewer) : VISIBLE,
      authorId && sql`p.author_id = ${authorId}`,
      cropId && sql`p.crop_id = ${cropId}`,
      ONLY[only],
    ])}
    ORDER BY p.id DESC LIMIT ${count}`);

/**
 * No page reaches below any one account's `count`th newest item, so each account is read only down to the highest of
 * those: the work depends on how many are followed, not on how much news there is.
 */
export const listFollowedNews = (db, { viewer, fromId, count }) =>
  db.all(sql`
    WITH followed AS MATERIALIZED (
      SELECT u.id, (
        SELECT p.id FROM posts p WHERE p.author_id = u.id AND ${MARKED_AS_NEWS} AND p.id <= ${fromId}
        ORDER BY p.id DESC LIMIT 1 OFFSET ${count - 1}
      ) AS floor_id
      FROM follows f CROSS JOIN users u
      WHERE f.follower_id = ${viewer.id} AND u.id = f.followee_id AND u.is_press = 1 AND u.deletion_requested_at IS NULL
    )
    ${selectPosts(viewer, [
      sql`p.id IN (
        SELECT p.id FROM followed CROSS JOIN posts p
        WHERE p.author_id = followed.id AND ${MARKED_AS_NEWS}
          AND p.id BETWEEN (SELECT COALESCE(MAX(floor_id), 0) FROM followed) AND ${fromId}
        ORDER BY p.id DESC LIMIT ${count})`,
    ])}
    ORDER BY p.id DESC`);
