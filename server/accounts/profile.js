import { maskPhones } from '@feria/domain/phones';
import { countFollows } from '../community/followQueries.js';
import { trustBreakdown } from '../deals/trust.js';
import { found } from '../platform/errors.js';
import { presentProfile } from './present.js';
import { accountByUsername } from './queries.js';

export const readProfile = async ({ db, clock }, { username, viewerId }) => {
  const account = found(await accountByUsername(db, username));
  const now = clock.now();
  const [trust, follows] = await Promise.all([
    trustBreakdown(db, account.id, now),
    countFollows(db, { userId: account.id, viewerId }),
  ]);
  return {
    ...presentProfile(account, now),
    ...(!viewerId && { displayName: maskPhones(account.displayName) }),
    ...follows,
    trust,
  };
};
