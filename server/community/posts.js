import { POST_LIMITS, validatePost } from '@feria/domain/posts';
import { toIso } from '@feria/domain/time';
import { presentPerson } from '../accounts/people.js';
import { textFor } from '../accounts/viewer.js';
import { setPhotos } from '../media/attachments.js';
import { forbidden, found, refuseInvalid } from '../platform/errors.js';
import { createOnce } from '../platform/idempotency.js';
import { spendDaily } from '../platform/limits.js';
import { cropById } from '../prices/catalogue.js';
import { removePost } from './lifecycle.js';
import { findPost, insertPost } from './postQueries.js';

export const presentPost = (row, { viewer, now }) => ({
  type: 'post',
  id: row.id,
  authorId: row.personId,
  author: presentPerson(row, now),
  text: textFor(viewer, row.text),
  photos: JSON.parse(row.photos),
  cropId: row.cropId,
  isNews: row.isNews && row.isPress,
  isLiked: row.isLiked,
  likeCount: row.likeCount,
  commentCount: row.commentCount,
  status: row.status,
  createdAt: toIso(row.createdAt),
});

export const readPost = async ({ db, clock }, viewer, postId) =>
  presentPost(found(await findPost(db, { postId, viewer })), {
    viewer,
    now: clock.now(),
  });

export const createPost = async (context, user, { key, ...post }) => {
  const { text, cropId } = post;
  const [photos, isNews] = [post.photos ?? [], post.isNews ?? false];
  if (isNews && !user.isPress) throw forbidden('press_only');
  refuseInvalid({
    ...validatePost({ text, photos }),
    ...(cropId && !cropById(cropId) && { cropId: 'crop_not_listed' }),
  });
  const author = { userId: user.id, now: context.clock.now() };

  const postId = await context.db.transaction(tx =>
    createOnce(tx, { ...author, scope: 'post', key }, async () => {
      await spendDaily(tx, {
        ...author,
        code: 'post_limit',
        limit: POST_LIMITS.perDay,
      });
      const id = await insertPost(tx, {
        authorId: user.id,
        status: 'visible',
        text: text.trim(),
        photos: JSON.stringify(photos),
        cropId: cropId || null,
        isNews,
        createdAt: author.now,
      });
      await setPhotos(tx, {
        userId: user.id,
        targetType: 'post',
        targetId: id,
        urls: photos,
      });
      return id;
    }),
  );
  return readPost(context, user, postId);
};

export const deletePost = async (context, user, postId) => {
  const post = await readPost(context, user, postId);
  if (post.authorId !== user.id) throw forbidden();
  await context.db.transaction(tx => removePost(tx, { postId }));
};
