import { DAY } from './time.js';

export const TRUST = {
  start: 10,
  perDeal: 8,
  perPeriod: 1,
  maxActivity: 20,
  perLikedPost: 2,
  maxLikedPosts: 10,
  perUpheldReport: -15,
  max: 100,
  periodMs: 30 * DAY,
};

/** Liked posts beyond this many add nothing, so they are not counted. */
export const LIKED_POSTS_COUNTED = TRUST.maxLikedPosts / TRUST.perLikedPost;

/** The end of the 30-day period since sign-up that holds `now`. */
export const periodEnd = (joinedAt, now) =>
  joinedAt +
  (Math.floor((now - joinedAt) / TRUST.periodMs) + 1) * TRUST.periodMs;

/** A period earns its point when it ends, so the latest active one counts only from `activeUntil`. */
export const finishedPeriods = ({ activePeriods, activeUntil }, now) =>
  activePeriods - (now < activeUntil ? 1 : 0);

/** The points of each of the score's five terms. */
export const trustTerms = (facts, now) => ({
  start: TRUST.start,
  deals: TRUST.perDeal * facts.countedDeals,
  activity: Math.min(
    TRUST.maxActivity,
    TRUST.perPeriod * finishedPeriods(facts, now),
  ),
  posts: Math.min(TRUST.maxLikedPosts, TRUST.perLikedPost * facts.likedPosts),
  reports: TRUST.perUpheldReport * facts.upheldReports || 0,
});

export const sumOfTerms = ({ start, deals, activity, posts, reports }) =>
  start + deals + activity + posts + reports;

/** The sum is held between 0 and 100 once, at the end. */
export const trustScore = (facts, now) =>
  Math.max(0, Math.min(TRUST.max, sumOfTerms(trustTerms(facts, now))));

/** The terms that can still raise a score, given each term's points. */
export const termsToRaise = points =>
  sumOfTerms(points) >= TRUST.max
    ? []
    : [
        'deals',
        points.activity < TRUST.maxActivity && 'activity',
        points.posts < TRUST.maxLikedPosts && 'posts',
      ].filter(Boolean);
