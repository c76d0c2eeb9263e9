import { isFilled, keyOf, quote, refuse } from '../cells.js';

const positionsOf = (cells, names) => {
  const keys = names.map(keyOf);
  return cells.flatMap((cell, at) => (keys.includes(keyOf(cell)) ? [at] : []));
};

/**
 * A layout with one header row and a price on each row below it. `columns` gives each field's header and then its
 * other spellings; `read` turns a row, as an object with those fields, into an entry.
 */
export const columnLayout = ({ name, columns, optional = [], read }) => {
  const fields = Object.keys(columns);

  const missingFrom = cells =>
    fields
      .filter(field => !optional.includes(field))
      .filter(field => positionsOf(cells, columns[field]).length === 0)
      .map(field => columns[field][0]);

  const positionIn = (header, field) => {
    const [position, second] = positionsOf(header, columns[field]);
    if (second !== undefined)
      throw new Error(
        `the columns ${quote(header[position])} and ${quote(header[second])} mean the same: remove one`,
      );
    return position;
  };

  const recognise = header => {
    if (missingFrom(header).length > 0) return undefined;
    const positions = fields.map(field => [field, positionIn(header, field)]);
    return (cells, tools) => {
      if (cells.slice(header.length).some(isFilled))
        refuse('the row has more cells than the header');
      const row = {};
      for (const [field, position] of positions)
        row[field] = cells[position] ?? '';
      return [read(row, tools)];
    };
  };

  return { name, recognise, missingFrom };
};
