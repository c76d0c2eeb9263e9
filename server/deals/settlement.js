import { pairStanding, ROLES } from '@feria/domain/deals';
import { trustScore } from '@feria/domain/trust';
import { findPair, updateDeal } from './queries.js';
import { refreshTrust } from './trust.js';
import { lockTerms } from './trustQueries.js';

/** Decides whether a deal just confirmed counts, and records what it did to each score. */
export const settleScores = async (tx, deal, now) => {
  const roles = ROLES.toSorted((a, b) => deal[`${a}Id`] - deal[`${b}Id`]);
  // With both users held, a second deal of the same pair waits here and then sees this one.
  for (const role of roles) await lockTerms(tx, deal[`${role}Id`]);
  const pair = await findPair(tx, deal);
  const standing = pairStanding(pair.countsAgainAt, now);
  await updateDeal(tx, deal.id, {
    ...standing,
    pairId: pair.pairId ?? deal.id,
  });

  for (const role of roles) {
    const { before, after } = await refreshTrust(tx, deal[`${role}Id`]);
    await updateDeal(tx, deal.id, {
      [`${role}ScoreBefore`]: trustScore(before, now),
      [`${role}ScoreAfter`]: trustScore(after, now),
    });
  }
  return { ...deal, ...standing };
};
