import { validatePasswordChange } from '@feria/domain/accounts';
import { refuseInvalid, unauthorized } from '../platform/errors.js';
import { confirmPassword } from './attempts.js';
import { digest } from './digest.js';
import { hashPassword } from './passwords.js';
import {
  deletePasswordAttempts,
  updateAccount,
  userOfSession,
} from './queries.js';
import { revokeSessions } from './sessions.js';

/** Also signs out every device but the one that holds `keptToken`, and ends any lock-out. */
export const setPassword = async ({ db }, { userId, password, keptToken }) => {
  const passwordHash = await hashPassword(password);
  await db.transaction(async tx => {
    await updateAccount(tx, userId, { passwordHash });
    // Of two devices that change it at once, the first has signed out the second.
    if (keptToken && !(await userOfSession(tx, digest(keptToken))))
      throw unauthorized();
    await revokeSessions(tx, { userId, keptToken });
    await deletePasswordAttempts(tx, userId);
  });
};

export const changePassword = async (
  context,
  { userId, token, address },
  form,
) => {
  refuseInvalid(validatePasswordChange(form));
  await confirmPassword(context, {
    userId,
    address,
    password: form.currentPassword,
    field: 'currentPassword',
  });
  await setPassword(context, {
    userId,
    password: form.newPassword,
    keptToken: token,
  });
};
