import { validateDeletion } from '@feria/domain/accounts';
import { refuseInvalid } from '../platform/errors.js';
import { confirmPassword } from './attempts.js';
import { lockAccount, updateAccount } from './queries.js';
import { revokeSessions } from './sessions.js';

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
    if (!(await lockAccount(tx, userId))) return;
    await updateAccount(tx, userId, {
      deletionRequestedAt: now,
      pressRequestedAt: null,
    });
    await revokeSessions(tx, { userId });
  });
};
