import {
  answerDeadline,
  otherRole,
  pairStanding,
  roleIn,
} from '@feria/domain/deals';
import { toIso } from '@feria/domain/time';
import { presentPerson } from '../accounts/people.js';

/** Null unless a deal confirmed at that moment has to wait for the pair's 30 days. */
export const presentPairWait = (countsAgainAt, moment) =>
  pairStanding(countsAgainAt, moment).isCounted ? null : toIso(countsAgainAt);

const scoreChange = (row, role) =>
  row[`${role}ScoreAfter`] === null
    ? null
    : { before: row[`${role}ScoreBefore`], after: row[`${role}ScoreAfter`] };

const pairWaitOf = (row, now) => {
  if (row.status === 'requested')
    return presentPairWait(row.countsAgainAt, now);
  return row.isCounted ? null : toIso(row.pairCountsAgainAt);
};

/** A deal as one of its two parties sees it. */
export const presentDeal = (row, { userId, now }) => {
  const role = roleIn(row, userId);
  return {
    ...row,
    role,
    partner: presentPerson(row, now),
    createdAt: toIso(row.createdAt),
    answerBy: toIso(answerDeadline(row)),
    resolvedAt: toIso(row.resolvedAt),
    pairCountsAgainAt: pairWaitOf(row, now),
    score: scoreChange(row, role),
    partnerScore: scoreChange(row, otherRole(role)),
  };
};
