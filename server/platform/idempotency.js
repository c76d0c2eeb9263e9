import { DAY } from '@feria/domain/time';
import { sql } from './sql.js';

// A draft can wait on a phone for weeks before its save is tried again.
const KEPT_MS = 90 * DAY;

export const idempotencyHeader = {
  type: 'object',
  properties: {
    'idempotency-key': {
      type: 'string',
      minLength: 1,
      maxLength: 200,
      description:
        'Repeating a create with the same key returns the first result.',
    },
  },
};

/**
 * Calls `create`, which returns the new row's id, unless this user already did so with this key; returns the id
 * either way. A request that races the first one waits on the key's row.
 */
export const createOnce = async (tx, { userId, scope, key, now }, create) => {
  if (!key) return create();
  const claim = await tx.get(sql`
    INSERT INTO idempotency_keys (user_id, scope, key, created_at) VALUES (${userId}, ${scope}, ${key}, ${now})
    ON CONFLICT (user_id, scope, key) DO UPDATE SET key = excluded.key
    RETURNING result_id`);
  if (claim.resultId) return claim.resultId;
  const id = await create();
  await tx.run(sql`
    UPDATE idempotency_keys SET result_id = ${id} WHERE user_id = ${userId} AND scope = ${scope} AND key = ${key}`);
  return id;
};

export const sweepIdempotencyKeys = ({ db, clock }) =>
  db.run(
    sql`DELETE FROM idempotency_keys WHERE created_at < ${clock.now() - KEPT_MS}`,
  );
