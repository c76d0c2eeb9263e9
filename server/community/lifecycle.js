// What other features do to posts, comments and likes, inside their own transactions.
import { refreshTrust } from '../deals/trust.js';
import { setPhotos, setPhotosHidden } from '../media/attachments.js';
import { removeNotificationsAbout } from '../notifications/notify.js';
import {
  addToCommentCount,
  deleteCommentRow,
  deleteCommentsOn,
  findComment,
  setCommentStatus,
} from './commentQueries.js';
import { deleteLikesBy, deletePostRow, setPostStatus } from './postQueries.js';

const changePost =
  status =>
  async (tx, { postId }) => {
    const post = await setPostStatus(tx, { postId, status });
    if (!post) return;
    await setPhotosHidden(tx, {
      targetType: 'post',
      targetId: postId,
      hidden: status === 'hidden',
    });
    await refreshTrust(tx, post.authorId);
  };

export const hidePost = changePost('hidden');
export const unhidePost = changePost('visible');

export const removePost = async (tx, { postId }) => {
  const post = await deletePostRow(tx, postId);
  if (!post) return;
  const target = { targetType: 'post', targetId: postId };
  await deleteCommentsOn(tx, target);
  await setPhotos(tx, { ...target, userId: post.authorId, urls: [] });
  await removeNotificationsAbout(tx, target);
  await refreshTrust(tx, post.authorId);
};

/** `change` alters one comment, and returns by how much the number of visible comments moved. */
const changeComment =
  change =>
  async (tx, { commentId }) => {
    const comment = await findComment(tx, commentId);
    if (!comment) return;
    // The order or post is locked before its comment, as when it is deleted with them all.
    await addToCommentCount(tx, comment, 0);
    await addToCommentCount(tx, comment, await change(tx, commentId));
  };

export const hideComment = changeComment(
  async (tx, commentId) =>
    -(await setCommentStatus(tx, { commentId, status: 'hidden' })),
);

export const unhideComment = changeComment((tx, commentId) =>
  setCommentStatus(tx, { commentId, status: 'visible' }),
);

export const removeComment = changeComment(async (tx, commentId) => {
  const comment = await deleteCommentRow(tx, commentId);
  return comment?.status === 'visible' ? -1 : 0;
});

export const removeLikesBy = async (tx, userId) => {
  const authorIds = new Set(await deleteLikesBy(tx, userId));
  for (const authorId of [...authorIds].sort((a, b) => a - b))
    await refreshTrust(tx, authorId);
};
