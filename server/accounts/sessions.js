import { randomBytes } from 'node:crypto';
import { recordActivity } from '../deals/trust.js';
import { digest } from './digest.js';
import {
  deleteSession,
  deleteSessionsExcept,
  insertSession,
  userOfSession,
} from './queries.js';

const TOKEN_BYTES = 32;

/** Returns the new session's token, which is stored nowhere but on the device. */
export const openSession = async (tx, { userId, now }) => {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await insertSession(tx, { tokenHash: digest(token), userId, createdAt: now });
  return token;
};

/** The user whose token this is, or null. The call counts as that user's activity. */
export const authenticate = async (context, token) => {
  const user = await userOfSession(context.db, digest(token));
  if (!user) return null;
  await recordActivity(context, user);
  return user;
};

/** Whether a token still works. Asking is no activity of its user. */
export const isSessionOpen = async ({ db }, token) =>
  Boolean(await userOfSession(db, digest(token)));

export const closeSession = ({ db }, { userId, token }) =>
  db.transaction(async tx => {
    await deleteSession(tx, digest(token));
    await tx.signal('sessions_revoked', { userId });
  });

/** Signs out every device but the one that holds `keptToken`. */
export const revokeSessions = async (tx, { userId, keptToken = '' }) => {
  await deleteSessionsExcept(tx, userId, digest(keptToken));
  await tx.signal('sessions_revoked', { userId });
};
