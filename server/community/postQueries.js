import { personColumns } from '../accounts/people.js';
import { seenBy } from '../accounts/viewer.js';
import { allOf, insertion, sql } from '../platform/sql.js';

export const postSeenBy = viewer =>
  seenBy(viewer, { status: sql`p.status`, authorId: sql`p.author_id` });

const likedBy = viewer =>
  viewer
    ? sql`EXISTS (SELECT 1 FROM likes WHERE post_id = p.id AND user_id = ${viewer.id})`
    : sql`0`;

export const selectPosts = (viewer, conditions) => sql`
  SELECT p.id, p.status, p.text, p.photos, p.crop_id, p.is_news, p.like_count, p.comment_count, p.created_at,
    ${likedBy(viewer)} AS is_liked, ${personColumns}
  FROM posts p CROSS JOIN users u
  WHERE u.id = p.author_id AND u.deletion_requested_at IS NULL AND ${allOf(conditions)}`;

export const findPost = (db, { postId, viewer }) =>
  db.get(selectPosts(viewer, [sql`p.id = ${postId}`, postSeenBy(viewer)]));

export const insertPost = async (tx, post) =>
  (await tx.get(sql`INSERT INTO posts ${insertion(post)} RETURNING id`)).id;

/** Returns the post only if its status changed. */
export const setPostStatus = (tx, { postId, status }) =>
  tx.get(sql`
    UPDATE posts SET status = ${status} WHERE id = ${postId} AND status <> ${status} RETURNING author_id`);

export const deletePostRow = (tx, postId) =>
  tx.get(sql`DELETE FROM posts WHERE id = ${postId} RETURNING author_id`);

export const lockVisiblePost = (tx, postId) =>
  tx.get(sql`
    UPDATE posts SET like_count = like_count
    WHERE id = ${postId} AND status = 'visible'
      AND (SELECT deletion_requested_at FROM users WHERE id = posts.author_id) IS NULL
    RETURNING author_id, like_count`);

export const insertLike = (tx, like) =>
  tx.run(sql`INSERT INTO likes ${insertion(like)} ON CONFLICT DO NOTHING`);

export const deleteLike = (tx, { postId, userId }) =>
  tx.run(
    sql`DELETE FROM likes WHERE post_id = ${postId} AND user_id = ${userId}`,
  );

export const setLikeCount = (tx, { postId, likeCount }) =>
  tx.run(sql`UPDATE posts SET like_count = ${likeCount} WHERE id = ${postId}`);

/** Returns the author of each post that lost a like. */
export const deleteLikesBy = async (tx, userId) => {
  const posts = await tx.all(sql`
    UPDATE posts SET like_count = like_count - 1
    WHERE id IN (SELECT post_id FROM likes WHERE user_id = ${userId})
    RETURNING author_id`);
  await tx.run(sql`DELETE FROM likes WHERE user_id = ${userId}`);
  return posts.map(post => post.authorId);
};
