import { insertion, onTarget, sql } from '../platform/sql.js';

export const insertReport = (tx, report) =>
  tx.get(sql`INSERT INTO reports ${insertion(report)} RETURNING *`);

export const findReport = (db, id) =>
  db.get(sql`SELECT * FROM reports WHERE id = ${id}`);

export const findOpenReportBy = (tx, reporterId, target) =>
  tx.get(sql`
    SELECT * FROM reports WHERE ${onTarget(target)} AND reporter_id = ${reporterId} AND status = 'open'`);

export const hasUpheldReport = async (db, target) =>
  Boolean(
    await db.get(
      sql`SELECT id FROM reports WHERE ${onTarget(target)} AND outcome = 'upheld'`,
    ),
  );

export const setOutcome = (tx, id, outcome) =>
  tx.get(sql`
    UPDATE reports SET status = 'resolved', outcome = ${outcome} WHERE id = ${id} RETURNING *`);

export const closeAsDuplicates = (tx, target) =>
  tx.run(sql`
    UPDATE reports SET status = 'resolved', outcome = 'duplicate' WHERE ${onTarget(target)} AND status = 'open'`);

/** For the purge of an account: its reports stand, without its words. */
export const forgetReportsBy = (tx, userId) =>
  tx.run(sql`UPDATE reports SET reason = '' WHERE reporter_id = ${userId}`);
