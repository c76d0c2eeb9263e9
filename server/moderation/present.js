import { toIso } from '@feria/domain/time';
import { presentPerson } from '../accounts/people.js';
import { findPerson } from './queries.js';

export const presentReport = report => ({
  ...report,
  createdAt: toIso(report.createdAt),
});

/** Null when there is nobody: the account has been purged. */
export const readPerson = async ({ db, clock }, id) => {
  const row = id && (await findPerson(db, id));
  return row ? presentPerson(row, clock.now()) : null;
};
