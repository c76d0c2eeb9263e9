import { insertion, join, sql } from '../../platform/sql.js';
import { decodeFigures } from '../figures.js';
import { IS_CURRENT } from '../store.js';

/** One crop's published series, with all their figures. `stored` is their text, to tell later whether they changed. */
export const loadCrop = async (db, cropId) => {
  const rows = await db.all(sql`
    SELECT id, crop_id, publisher, level, place, province, figures FROM price_series
    WHERE crop_id = ${cropId} AND ${IS_CURRENT}`);
  return rows.map(row => ({
    ...row,
    figures: decodeFigures(row.figures),
    stored: { place: row.place, figures: row.figures },
  }));
};

export const createEdition = (db, now) =>
  db.transaction(async tx => {
    const { id } = await tx.get(
      sql`INSERT INTO price_editions (created_at) VALUES (${now}) RETURNING id`,
    );
    return Number(id);
  });

export const insertSeries = (db, rows) =>
  db.run(sql`INSERT INTO price_series ${insertion(rows)}`);

export const markPublished = (tx, edition) =>
  tx.run(sql`UPDATE price_editions SET is_published = 1 WHERE id = ${edition}`);

/** Rows that a later edition replaced, or whose own edition was overtaken and can no longer be published. */
export const obsoleteSeries = (db, version) =>
  db.all(sql`
    SELECT id, edition, point_count FROM price_series
    WHERE edition < ${version} AND NOT (${IS_CURRENT})`);

export const deleteSeries = (db, rows) => {
  const keys = rows.map(
    ({ id, edition }) => sql`(id = ${id} AND edition = ${edition})`,
  );
  return db.run(sql`DELETE FROM price_series WHERE ${join(keys, ' OR ')}`);
};

export const lastDownload = (db, url) =>
  db.get(
    sql`SELECT etag, last_modified FROM price_downloads WHERE url = ${url}`,
  );

export const saveDownload = (db, download) =>
  db.run(sql`
    INSERT INTO price_downloads ${insertion(download)}
    ON CONFLICT (url) DO UPDATE SET etag = excluded.etag, last_modified = excluded.last_modified`);
