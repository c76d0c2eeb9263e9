import { ACCOUNT, validateDeletion } from '@feria/domain/accounts';
import { maskPhones } from '@feria/domain/phones';
import { DAY } from '@feria/domain/time';
import { removeLikesBy, removePost } from '../community/lifecycle.js';
import { leaveDeals } from '../deals/leaving.js';
import { sweepPhotos } from '../media/sweep.js';
import { forgetReportsBy } from '../moderation/reportQueries.js';
import { withdrawNotificationsBy } from '../notifications/notify.js';
import { hideOrdersOf, removeOrdersOf } from '../orders/lifecycle.js';
import { refuseInvalid } from '../platform/errors.js';
import { confirmPassword } from './attempts.js';
import {
  deleteAccountRow,
  listCommentsBy,
  listPostsBy,
  listRequestedUntil,
  setCommentText,
} from './deletionQueries.js';
import { accountById, lockAccount, updateAccount } from './queries.js';
import { revokeSessions } from './sessions.js';

/** From here on the person is gone for everyone else, since every read leaves out those who asked for deletion. */
export const requestDeletion = async (context, { userId, address }, form) => {
  refuseInvalid(validateDeletion(form));
  await confirmPassword(context, {
    ...form,
    userId,
    address,
    field: 'password',
  });
  const now = context.clock.now();
  await context.db.transaction(async tx => {
    await leaveDeals(tx, { userId, now });
    await hideOrdersOf(tx, { userId, now });
    if (!(await lockAccount(tx, userId))) return;
    await updateAccount(tx, userId, {
      deletionRequestedAt: now,
      pressRequestedAt: null,
    });
    await revokeSessions(tx, { userId });
    await withdrawNotificationsBy(tx, userId);
  });
};

const maskCommentsBy = async (tx, userId) => {
  for (const { id, text } of await listCommentsBy(tx, userId)) {
    const masked = maskPhones(text);
    if (masked !== text) await setCommentText(tx, id, masked);
  }
};

const eraseRows = async (tx, { userId, now }) => {
  await tx.lock(`purge:${userId}`);
  if (!(await accountById(tx, userId))?.deletionRequestedAt) return;
  await leaveDeals(tx, { userId, now });
  await removeOrdersOf(tx, { userId, now });
  for (const { id } of await listPostsBy(tx, userId))
    await removePost(tx, { postId: id });
  await removeLikesBy(tx, userId);
  await maskCommentsBy(tx, userId);
  await forgetReportsBy(tx, userId);
  // The foreign keys do the rest: they delete what was only this person's, and take the name off what others share.
  await deleteAccountRow(tx, userId);
};

/** Erases an account whose owner asked for it, and leaves any other alone. Safe to repeat. */
export const purgeAccount = async (context, userId) => {
  const now = context.clock.now();
  await context.db.transaction(tx => eraseRows(tx, { userId, now }));
  await sweepPhotos(context);
};

export const purgeOverdueAccounts = async context => {
  const cutOff = context.clock.now() - ACCOUNT.purgeDays * DAY;
  for (const { id } of await listRequestedUntil(context.db, cutOff))
    await purgeAccount(context, id);
};
