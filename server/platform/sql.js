import sql, { bulk, join, raw } from 'sql-template-tag';

export { join, raw, sql };

/** Joins the conditions that are present, so that optional filters read `value && sql\`…\``. */
export const allOf = conditions => join(conditions.filter(Boolean), ' AND ');

const toColumn = key => raw(key.replace(/[A-Z]/g, c => `_${c.toLowerCase()}`));

/** `(owner_id, title) VALUES (…), (…)` from objects that share their keys. Keys never come from a request. */
export const insertion = rowOrRows => {
  const rows = [rowOrRows].flat();
  const keys = Object.keys(rows[0]);
  const values = bulk(rows.map(row => keys.map(key => row[key])));
  return sql`(${join(keys.map(toColumn))}) VALUES ${values}`;
};

/** `title = …, price = …` from an object. Keys never come from a request. */
export const assignments = changes =>
  join(
    Object.entries(changes).map(
      ([key, value]) => sql`${toColumn(key)} = ${value}`,
    ),
  );

/** The rows that belong to one order, post, comment or user. */
export const onTarget = ({ targetType, targetId }) =>
  sql`target_type = ${targetType} AND target_id = ${targetId}`;
