// How a user appears beside what they wrote: an order's owner, a post's author, a party to a deal.
import { trustScore } from '@feria/domain/trust';
import {
  boolean,
  id,
  integer,
  nullable,
  object,
  string,
} from '../platform/http/schemas.js';
import { sql } from '../platform/sql.js';

/** For a query that joins `users u`. */
export const personColumns = sql`
  u.id AS person_id, u.username, u.avatar_url, u.is_press,
  u.counted_deals, u.liked_posts, u.upheld_reports, u.active_periods, u.active_until`;

/** Null when a LEFT JOIN found nobody: the account is gone. */
export const presentPerson = (row, now) =>
  row.personId && {
    id: row.personId,
    username: row.username,
    avatarUrl: row.avatarUrl,
    isPress: row.isPress,
    trustScore: trustScore(row, now),
  };

export const personSchema = object({
  id,
  username: string,
  avatarUrl: nullable(string),
  isPress: boolean,
  trustScore: integer,
});
