import { sql } from '../platform/sql.js';
import { decodeFigures, isShown, PUBLISHERS, usdPerKg } from './figures.js';

/** True of the row of `price_series` that readers see: the series in its latest published edition. */
export const IS_CURRENT = sql`price_series.edition = (
  SELECT coalesce(max(other.edition), 0) FROM price_series other
  JOIN price_editions ON price_editions.id = other.edition AND is_published = 1
  WHERE other.id = price_series.id)`;

/** A number that grows whenever prices change, and is 0 while there are none. */
export const pricesVersion = async db => {
  const edition = await db.get(
    sql`SELECT id FROM price_editions WHERE is_published = 1 ORDER BY id DESC LIMIT 1`,
  );
  return Number(edition?.id ?? 0);
};

/** Every series, with its latest and previous point. Each has at least one. */
export const loadAllSeries = async db => {
  const rows = await db.all(sql`
    SELECT id, crop_id, publisher, level, place, province, point_count,
      latest_date, latest_usd_per_kg, previous_date, previous_usd_per_kg
    FROM price_series WHERE ${IS_CURRENT}`);
  return rows.map(row => ({ ...row, ...PUBLISHERS[row.publisher] }));
};

/** A series' points, oldest first: `{ date, usdPerKg }` and, as they were printed, `{ price, pack, packKg }`. */
export const loadPoints = async (db, { id }) => {
  const { figures } = await db.get(
    sql`SELECT figures FROM price_series WHERE id = ${id} AND ${IS_CURRENT}`,
  );
  return decodeFigures(figures)
    .filter(isShown)
    .map(({ date, price, pack, packKg }) => ({
      date,
      usdPerKg: usdPerKg({ price, packKg }),
      price,
      pack,
      packKg,
    }));
};
