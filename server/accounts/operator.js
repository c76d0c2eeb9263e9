// What the `feria user` commands do. Each returns the line to print.
import { randomInt } from 'node:crypto';
import { canonical } from '@feria/domain/accounts';
import { recountAllTrust } from '../deals/trust.js';
import { setPassword } from './passwordChange.js';
import { accountByEmail, accountByUsername, updateAccount } from './queries.js';

// Lower case and without look-alikes, because it is read out over the phone.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const PASSWORD_LENGTH = 12;

const randomPassword = () =>
  Array.from(
    { length: PASSWORD_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');

const accountNamed = async (db, name) => {
  const account = name.includes('@')
    ? await accountByEmail(db, canonical(name))
    : await accountByUsername(db, name);
  if (!account || account.deletionRequestedAt)
    throw new Error(`there is no user named "${name}"`);
  return account;
};

const settingAdmin =
  isAdmin =>
  async ({ db }, name) => {
    const { id, username } = await accountNamed(db, name);
    await db.transaction(tx => updateAccount(tx, id, { isAdmin }));
    return `${username} is ${isAdmin ? 'now' : 'no longer'} a moderator.`;
  };

export const grantAdmin = settingAdmin(true);
export const revokeAdmin = settingAdmin(false);

export const resetPassword = async (context, name) => {
  const { id, username } = await accountNamed(context.db, name);
  const password = randomPassword();
  await setPassword(context, { userId: id, password });
  return `New password for ${username}: ${password}`;
};

export const recountTrust = async context => {
  const { users, corrected } = await recountAllTrust(context);
  return `Accounts recounted: ${users}. Corrected: ${corrected}.`;
};
