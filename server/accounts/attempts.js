import { ACCOUNT } from '@feria/domain/accounts';
import { HOUR, MINUTE } from '@feria/domain/time';
import { found, invalid } from '../platform/errors.js';
import { resetCounter, spend } from '../platform/limits.js';
import { digest } from './digest.js';
import { passwordMatches } from './passwords.js';
import { accountById } from './queries.js';

export const spendSignUp = ({ db, clock }, address) => {
  const now = clock.now();
  return db.transaction(tx =>
    spend(tx, {
      key: `sign_up:${digest(address)}`,
      code: 'too_many_sign_ups',
      limit: ACCOUNT.signUpsPerHour,
      now,
      windowEnd: now + HOUR,
    }),
  );
};

/**
 * Whether `password` is that of `account`, which is missing for an unknown email. Attempts count by email and address
 * together, so a stranger elsewhere cannot lock the owner out, and before the check, so a burst gets no extra guesses.
 */
export const attemptPassword = async (
  { db, clock },
  { account, email = account.email, address, password },
) => {
  const now = clock.now();
  const key = `password:${digest(`${address} ${email}`)}`;
  await db.transaction(tx =>
    spend(tx, {
      key,
      userId: account?.id,
      code: 'too_many_attempts',
      limit: ACCOUNT.passwordAttempts,
      now,
      windowEnd: now + ACCOUNT.attemptMinutes * MINUTE,
    }),
  );
  const matches = await passwordMatches(account?.passwordHash, password);
  if (matches) await db.transaction(tx => resetCounter(tx, key));
  return matches;
};

/** Before a grave change. A wrong password is an error of `field`, since a 401 would sign the user out. */
export const confirmPassword = async (
  context,
  { userId, field, ...attempt },
) => {
  const account = found(await accountById(context.db, userId));
  if (!(await attemptPassword(context, { ...attempt, account })))
    throw invalid({ [field]: 'wrong_password' });
};
