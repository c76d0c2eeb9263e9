import { insertion, sql } from '../platform/sql.js';

const WATCHES = sql`
  SELECT user_id, crop_id, alert_pct, coalesce(watches.province, users.province) AS province
  FROM watches JOIN users ON users.id = user_id`;

export const watchesOfUser = (db, userId) =>
  db.all(sql`${WATCHES} WHERE user_id = ${userId} ORDER BY crop_id`);

/** A page of the watches that ask for alerts on a crop, by user. */
export const alertWatches = (db, { cropId, afterUserId, limit }) =>
  db.all(sql`${WATCHES}
    WHERE crop_id = ${cropId} AND alert_pct IS NOT NULL AND user_id > ${afterUserId}
    ORDER BY user_id LIMIT ${limit}`);

export const saveWatch = (db, watch) =>
  db.run(sql`
    INSERT INTO watches ${insertion(watch)}
    ON CONFLICT (user_id, crop_id) DO UPDATE SET alert_pct = excluded.alert_pct, province = excluded.province`);

export const deleteWatch = (db, { userId, cropId }) =>
  db.run(
    sql`DELETE FROM watches WHERE user_id = ${userId} AND crop_id = ${cropId}`,
  );

/** A map from each series' id to the latest month whose alerts it has sent. */
export const alertedMonths = async db => {
  const rows = await db.all(sql`SELECT series_id, month FROM alerted_series`);
  return new Map(rows.map(({ seriesId, month }) => [seriesId, month]));
};

export const markAlerted = (tx, mark) =>
  tx.run(sql`
    INSERT INTO alerted_series ${insertion(mark)}
    ON CONFLICT (series_id) DO UPDATE SET month = excluded.month WHERE alerted_series.month < excluded.month`);
