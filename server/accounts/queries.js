import { canonical } from '@feria/domain/accounts';
import { assignments, insertion, sql } from '../platform/sql.js';

export const accountById = (db, id) =>
  db.get(sql`SELECT * FROM users WHERE id = ${id}`);

export const accountByEmail = (db, email) =>
  db.get(sql`SELECT * FROM users WHERE email = ${email}`);

export const accountByUsername = (db, username) =>
  db.get(sql`
    SELECT * FROM users WHERE username = ${canonical(username)} AND deletion_requested_at IS NULL`);

/** Nothing when the username or the email is taken. */
export const insertAccount = (tx, account) =>
  tx.get(
    sql`INSERT INTO users ${insertion(account)} ON CONFLICT DO NOTHING RETURNING *`,
  );

/** The account as it is now, held until the end of `tx`. Nothing once its deletion is requested. */
export const lockAccount = (tx, id) =>
  tx.get(sql`
    UPDATE users SET created_at = created_at WHERE id = ${id} AND deletion_requested_at IS NULL RETURNING *`);

export const updateAccount = (tx, id, changes) =>
  tx.get(
    sql`UPDATE users SET ${assignments(changes)} WHERE id = ${id} RETURNING *`,
  );

export const insertSession = (tx, session) =>
  tx.run(sql`INSERT INTO sessions ${insertion(session)}`);

export const userOfSession = (db, tokenHash) =>
  db.get(sql`
    SELECT u.id, u.username, u.province, u.is_admin, u.is_press, u.created_at, u.active_until
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.token_hash = ${tokenHash}`);

export const deleteSession = (tx, tokenHash) =>
  tx.run(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);

export const deleteSessionsExcept = (tx, userId, tokenHash) =>
  tx.run(
    sql`DELETE FROM sessions WHERE user_id = ${userId} AND token_hash <> ${tokenHash}`,
  );

export const deletePasswordAttempts = (tx, userId) =>
  tx.run(
    sql`DELETE FROM counters WHERE user_id = ${userId} AND key LIKE 'password:%'`,
  );
