import { sql } from '../platform/sql.js';

/** Every photo's row. One with no owner is about to be swept, and one with no `clearAt` is in use. */
export const listPhotos = db =>
  db.all(sql`SELECT name, owner_id, clear_at FROM photos`);

export const isPhotoInUse = async (db, name) =>
  Boolean(
    await db.get(
      sql`SELECT name FROM photos WHERE name = ${name} AND owner_id IS NOT NULL AND clear_at IS NULL`,
    ),
  );
