// What a moderator does to an account: the press badge, and the approval of its deletion.
import { purgeAccount } from '../accounts/deletion.js';
import {
  accountById,
  accountByUsername,
  lockAccount,
  updateAccount,
} from '../accounts/queries.js';
import { conflict, found } from '../platform/errors.js';
import { actAs } from './act.js';
import { lockItem } from './items.js';
import { findApproval } from './queries.js';

const profileOf = id => ({ targetType: 'user', targetId: id, authorId: id });

const lockByUsername = async (tx, username) => {
  const { id } = found(await accountByUsername(tx, username));
  return found(await lockAccount(tx, id));
};

export const setBadge = (context, moderator, { username, isPress }) =>
  actAs(context, moderator, async ({ tx, record }) => {
    const account = await lockByUsername(tx, username);
    if (account.isPress === isPress) return;
    await updateAccount(tx, account.id, { isPress, pressRequestedAt: null });
    await record(
      isPress ? 'grant_press' : 'revoke_press',
      profileOf(account.id),
    );
  });

export const refuseBadge = (context, moderator, username) =>
  actAs(context, moderator, async ({ tx, record }) => {
    const account = await lockByUsername(tx, username);
    if (!account.pressRequestedAt) throw conflict('request_answered');
    await updateAccount(tx, account.id, { pressRequestedAt: null });
    await record('refuse_press', profileOf(account.id));
  });

/** The approval is recorded first, and once: if the purge is cut short, approving again finishes it. */
export const approveDeletion = async (context, moderator, userId) => {
  const profile = profileOf(userId);
  await actAs(context, moderator, async ({ tx, record }) => {
    await lockItem(tx, profile);
    const account = await accountById(tx, userId);
    if (!account?.deletionRequestedAt) throw conflict('request_answered');
    if (!(await findApproval(tx, userId)))
      await record('approve_deletion', profile);
  });
  await purgeAccount(context, userId);
};
