import { COMMENT_LIMITS, validateComment } from '@feria/domain/posts';
import { toIso } from '@feria/domain/time';
import { presentPerson } from '../accounts/people.js';
import { textFor } from '../accounts/viewer.js';
import { notify } from '../notifications/notify.js';
import { forbidden, found, refuseInvalid } from '../platform/errors.js';
import { createOnce } from '../platform/idempotency.js';
import { spendDaily } from '../platform/limits.js';
import { readCursor, toPage } from '../platform/paging.js';
import {
  addToCommentCount,
  findComment,
  findTarget,
  insertComment,
  listComments,
} from './commentQueries.js';
import { removeComment } from './lifecycle.js';

const presentComment = (row, { viewer, now }) => ({
  id: row.id,
  targetType: row.targetType,
  targetId: row.targetId,
  authorId: row.personId,
  author: presentPerson(row, now),
  // A number would still identify someone whose account is gone.
  text: textFor(row.personId && viewer, row.text),
  createdAt: toIso(row.createdAt),
});

export const readComments = async ({ db, clock }, viewer, query) => {
  const [before] = readCursor(query.cursor);
  const target = found(await findTarget(db, query, viewer));
  const rows = await listComments(db, { ...query, before });
  const now = clock.now();
  return {
    ...toPage(rows, query.limit, row => presentComment(row, { viewer, now })),
    total: target.commentCount,
  };
};

const addComment = async (tx, { userId, now }, { text, ...target }) => {
  await addToCommentCount(tx, target, 1);
  // Looked up as a guest would, so that nobody comments on something hidden.
  const { authorId, title } = found(await findTarget(tx, target, null));
  await spendDaily(tx, {
    userId,
    now,
    code: 'comment_limit',
    limit: COMMENT_LIMITS.perDay,
  });
  const commentId = await insertComment(tx, {
    ...target,
    authorId: userId,
    text: text.trim(),
    createdAt: now,
  });
  await notify(tx, {
    userId: authorId,
    type: 'comment',
    refId: target.targetId,
    actorId: userId,
    data: { targetType: target.targetType, ...(title && { title }) },
    now,
  });
  return commentId;
};

export const createComment = async (
  { db, clock },
  user,
  { key, ...comment },
) => {
  refuseInvalid(validateComment(comment));
  const author = { userId: user.id, now: clock.now() };
  const commentId = await db.transaction(tx =>
    createOnce(tx, { ...author, scope: 'comment', key }, () =>
      addComment(tx, author, comment),
    ),
  );
  const row = found(await findComment(db, commentId));
  return presentComment(row, { viewer: user, now: author.now });
};

export const deleteComment = async ({ db }, user, commentId) => {
  const comment = found(await findComment(db, commentId));
  if (comment.personId !== user.id) throw forbidden();
  await db.transaction(tx => removeComment(tx, { commentId }));
};
