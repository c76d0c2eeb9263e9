import { isDeepStrictEqual } from 'node:util';
import { toIso } from '@feria/domain/time';
import {
  finishedPeriods,
  periodEnd,
  sumOfTerms,
  trustScore,
  trustTerms,
} from '@feria/domain/trust';
import {
  instant,
  integer,
  nullable,
  object,
} from '../platform/http/schemas.js';
import {
  findTermsAndPartners,
  insertActivePeriod,
  listUserIds,
  lockTerms,
  recountTerms,
} from './trustQueries.js';

/** Counts a user's terms again from the facts. Call it in the transaction that changed one of them. */
export const refreshTrust = async (tx, userId) => {
  // A statement of its own: one that waited for the lock would count from before the wait.
  const before = await lockTerms(tx, userId);
  return { before, after: await recountTerms(tx, userId) };
};

/** Counts every user's terms again. Returns how many `users` there are and how many had to be `corrected`. */
export const recountAllTrust = async ({ db }) => {
  const users = await listUserIds(db);
  let corrected = 0;
  for (const { id } of users) {
    const { before, after } = await db.transaction(tx => refreshTrust(tx, id));
    if (!isDeepStrictEqual(before, after)) corrected += 1;
  }
  return { users: users.length, corrected };
};

/** Called on every signed-in request, and writes only on the first of each 30-day period. */
export const recordActivity = async ({ db, clock }, user) => {
  const now = clock.now();
  if (now < user.activeUntil) return;
  await db.transaction(async tx => {
    await insertActivePeriod(tx, {
      userId: user.id,
      endsAt: periodEnd(user.createdAt, now),
    });
    await refreshTrust(tx, user.id);
  });
};

/** The score with its working: what was counted, and the points of each term. */
export const trustBreakdown = async (db, userId, now) => {
  const facts = await findTermsAndPartners(db, userId);
  const points = trustTerms(facts, now);
  return {
    ...facts,
    score: trustScore(facts, now),
    sum: sumOfTerms(points),
    points,
    activePeriods: finishedPeriods(facts, now),
    nextActivityPointAt:
      now < facts.activeUntil ? toIso(facts.activeUntil) : null,
  };
};

export const trustSchema = object({
  score: integer,
  sum: { ...integer, description: 'Before it is held between 0 and 100' },
  points: object({
    start: integer,
    deals: integer,
    activity: integer,
    posts: integer,
    reports: integer,
  }),
  completedCount: integer,
  countedDeals: integer,
  partners: integer,
  activePeriods: integer,
  nextActivityPointAt: nullable(instant),
  likedPosts: { ...integer, description: 'Counted up to 5' },
  upheldReports: integer,
});
