import {
  canonical,
  nextRenameAt,
  tidyName,
  validateProfile,
} from '@feria/domain/accounts';
import { parsePhone } from '@feria/domain/phones';
import { setPhotos } from '../media/attachments.js';
import { isUniqueViolation } from '../platform/database/failures.js';
import { conflict, found, refuseInvalid } from '../platform/errors.js';
import { presentAccount } from './present.js';
import { accountById, lockAccount, updateAccount } from './queries.js';
import { fieldConflict } from './refusals.js';

export const readAccount = async ({ db, clock }, userId) =>
  presentAccount(found(await accountById(db, userId)), clock.now());

/** Stores the changes that `decide(tx, account, now)` returns, with the account locked meanwhile. */
const changeAccount = ({ db, clock }, userId, decide) =>
  db.transaction(async tx => {
    const now = clock.now();
    const account = found(await lockAccount(tx, userId));
    const changes = await decide(tx, account, now);
    const isChanged = Object.keys(changes).length > 0;
    return presentAccount(
      isChanged ? await updateAccount(tx, userId, changes) : account,
      now,
    );
  });

const STORED_AS = {
  displayName: tidyName,
  avatarUrl: url => url || null,
  province: code => code || null,
  phone: typed => (typed?.trim() ? parsePhone(typed).phone : null),
  roles: JSON.stringify,
  mutedNotifications: JSON.stringify,
};

const toStored = form =>
  Object.fromEntries(
    Object.entries(form).map(([field, value]) => [
      field,
      field in STORED_AS ? STORED_AS[field](value) : value,
    ]),
  );

const renaming = (account, username, now) => {
  if (username === account.username) return {};
  if (nextRenameAt(account.usernameChangedAt, now))
    throw fieldConflict('username', 'rename_too_soon');
  return {
    username,
    usernameChangedAt: now,
    // A display name that was never chosen would keep showing the old username.
    ...(account.displayName === account.username && { displayName: username }),
  };
};

export const editAccount = async (context, userId, form) => {
  refuseInvalid(validateProfile(form));
  const { username, ...changes } = toStored(form);
  try {
    return await changeAccount(context, userId, async (tx, account, now) => {
      if ('avatarUrl' in changes)
        await setPhotos(tx, {
          userId,
          targetType: 'user',
          targetId: userId,
          urls: changes.avatarUrl ? [changes.avatarUrl] : [],
          field: 'avatarUrl',
        });
      return {
        ...(username && renaming(account, canonical(username), now)),
        ...changes,
      };
    });
  } catch (error) {
    throw isUniqueViolation(error)
      ? fieldConflict('username', 'username_taken')
      : error;
  }
};

/** Asking again keeps the request's place in the queue. */
export const requestPressBadge = (context, userId) =>
  changeAccount(context, userId, (_tx, account, now) => {
    if (account.isPress) throw conflict('already_press');
    return { pressRequestedAt: account.pressRequestedAt ?? now };
  });
