import { endOfEcuadorDay } from '@feria/domain/time';
import { tooMany } from './errors.js';
import { sql } from './sql.js';

/**
 * Counts one use of `key`, or throws a 429 named `code` once `limit` uses fall in the window. The count lives in the
 * database and takes a row lock, so it is exact across requests and processes; it is undone if `tx` is.
 */
export const spend = async (
  tx,
  { key, userId = null, limit, now, windowEnd, code },
) => {
  const counter = await tx.get(sql`
    INSERT INTO counters (key, user_id, used, ends_at) VALUES (${key}, ${userId}, 1, ${windowEnd})
    ON CONFLICT (key) DO UPDATE SET
      used = CASE WHEN counters.ends_at <= ${now} THEN 1 ELSE counters.used + 1 END,
      ends_at = CASE WHEN counters.ends_at <= ${now} THEN excluded.ends_at ELSE counters.ends_at END
    RETURNING used, ends_at`);
  if (counter.used > limit) throw tooMany(code, counter.endsAt - now);
};

/** One of a user's `limit` uses for the calendar day in Ecuador. */
export const spendDaily = (tx, { code, userId, limit, now }) =>
  spend(tx, {
    key: `${code}:${userId}`,
    userId,
    limit,
    now,
    windowEnd: endOfEcuadorDay(now),
    code,
  });

export const resetCounter = (tx, key) =>
  tx.run(sql`DELETE FROM counters WHERE key = ${key}`);

export const sweepCounters = ({ db, clock }) =>
  db.run(sql`DELETE FROM counters WHERE ends_at <= ${clock.now()}`);
