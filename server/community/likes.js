import { refreshTrust } from '../deals/trust.js';
import { notify } from '../notifications/notify.js';
import { found } from '../platform/errors.js';
import {
  deleteLike,
  insertLike,
  lockVisiblePost,
  setLikeCount,
} from './postQueries.js';

export const setLike = ({ db, clock }, user, { postId, isLiked }) =>
  db.transaction(async tx => {
    const post = found(await lockVisiblePost(tx, postId));
    const like = { postId, userId: user.id };
    const changed = await (isLiked ? insertLike : deleteLike)(tx, like);
    if (!changed) return { ...like, isLiked, likeCount: post.likeCount };

    const likeCount = post.likeCount + (isLiked ? 1 : -1);
    await setLikeCount(tx, { postId, likeCount });
    await refreshTrust(tx, post.authorId);
    if (isLiked) {
      await notify(tx, {
        userId: post.authorId,
        type: 'like',
        refId: postId,
        actorId: user.id,
        dedupeKey: `${postId}:${user.id}`,
        now: clock.now(),
      });
    }
    return { ...like, isLiked, likeCount };
  });
