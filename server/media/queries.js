import { insertion, join, onTarget, sql } from '../platform/sql.js';

export const insertPhoto = (db, photo) =>
  db.run(sql`INSERT INTO photos ${insertion(photo)}`);

/** Marks the photos as in use, which also locks them against the sweep and against another target letting them go. */
export const holdPhotos = (tx, names) =>
  tx.all(sql`
    UPDATE photos SET clear_at = NULL WHERE name IN (${join(names)}) AND owner_id IS NOT NULL
    RETURNING name, owner_id`);

export const releaseUnused = (tx, names) =>
  tx.run(sql`
    UPDATE photos SET clear_at = 0
    WHERE name IN (${join(names)}) AND NOT EXISTS (SELECT 1 FROM photo_uses WHERE name = photos.name)`);

export const deleteUses = (tx, target) =>
  tx.all(sql`DELETE FROM photo_uses WHERE ${onTarget(target)} RETURNING name`);

export const insertUses = (tx, target, names) =>
  tx.run(
    sql`INSERT INTO photo_uses ${insertion(names.map(name => ({ ...target, name })))}`,
  );

export const markUsesHidden = (tx, target, hidden) =>
  tx.run(
    sql`UPDATE photo_uses SET is_hidden = ${hidden} WHERE ${onTarget(target)}`,
  );

/** One hidden use is enough to stop a photo, or attaching it to something else would bring it back. */
export const findServable = (db, name) =>
  db.get(sql`
    SELECT p.name FROM photos p JOIN users u ON u.id = p.owner_id
    WHERE p.name = ${name} AND coalesce(p.clear_at, 1) > 0 AND u.deletion_requested_at IS NULL
      AND NOT EXISTS (SELECT 1 FROM photo_uses WHERE name = p.name AND is_hidden = 1)`);

export const disownExpired = (db, now) =>
  db.run(sql`UPDATE photos SET owner_id = NULL WHERE clear_at <= ${now}`);

export const listOwnerless = (db, limit) =>
  db.all(sql`SELECT name FROM photos WHERE owner_id IS NULL LIMIT ${limit}`);

export const deletePhotos = (db, names) =>
  db.run(sql`DELETE FROM photos WHERE name IN (${join(names)})`);
