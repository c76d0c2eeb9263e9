// Both engines give the same rows: camelCase keys, ids as strings, `is_…` columns as booleans.

const toKey = column => column.replace(/_([a-z])/g, (_, c) => c.toUpperCase());

const converterFor = column => {
  if (column === 'id' || column.endsWith('_id')) return String;
  return column.startsWith('is_') ? Boolean : null;
};

/** Returns the function that turns one array of column values into a row. */
export const rowReader = columns => {
  const keys = columns.map(toKey);
  const converters = columns.map(converterFor);
  // Copying a template gives every row one shape, which is several times faster than adding keys.
  const template = Object.fromEntries(keys.map(key => [key, null]));
  return values => {
    const row = { ...template };
    for (let i = 0; i < keys.length; i++) {
      const value = values[i];
      if (value !== null)
        row[keys[i]] = converters[i] ? converters[i](value) : value;
    }
    return row;
  };
};

export const bindable = values =>
  values.map(value =>
    typeof value === 'boolean' ? Number(value) : (value ?? null),
  );
