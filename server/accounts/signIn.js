import {
  canonical,
  validateRegistration,
  validateSignIn,
} from '@feria/domain/accounts';
import { forbidden, refuseInvalid, unauthorized } from '../platform/errors.js';
import { attemptPassword, spendSignUp } from './attempts.js';
import { hashPassword } from './passwords.js';
import { presentAccount } from './present.js';
import { accountByEmail, insertAccount, lockAccount } from './queries.js';
import { fieldConflict } from './refusals.js';
import { openSession } from './sessions.js';

const admit = async (tx, account, now) => ({
  token: await openSession(tx, { userId: account.id, now }),
  user: presentAccount(account, now),
});

export const register = async (context, { address, ...form }) => {
  refuseInvalid(validateRegistration(form));
  await spendSignUp(context, address);
  const { password, roles, province, ...preferences } = form;
  const [username, email] = [canonical(form.username), canonical(form.email)];
  const passwordHash = await hashPassword(password);
  const now = context.clock.now();
  return context.db.transaction(async tx => {
    const account = await insertAccount(tx, {
      ...preferences,
      username,
      email,
      passwordHash,
      displayName: username,
      roles: JSON.stringify(roles),
      province: province || null,
      createdAt: now,
    });
    if (account) return admit(tx, account, now);
    throw (await accountByEmail(tx, email))
      ? fieldConflict('email', 'email_taken')
      : fieldConflict('username', 'username_taken');
  });
};

export const signIn = async (context, { address, ...form }) => {
  refuseInvalid(validateSignIn(form));
  const { db, clock } = context;
  const email = canonical(form.email);
  const account = await accountByEmail(db, email);
  if (!(await attemptPassword(context, { ...form, account, email, address })))
    throw unauthorized('wrong_credentials');
  return db.transaction(async tx => {
    const current = await lockAccount(tx, account.id);
    if (!current) throw forbidden('account_being_deleted');
    // A password that changed during the check must not leave a session behind.
    if (current.passwordHash !== account.passwordHash)
      throw unauthorized('wrong_credentials');
    return admit(tx, current, clock.now());
  });
};
