// The JSON Schema pieces that routes share. Request schemas check types and sizes; the rules are in `domain/`.

export const string = { type: 'string' };
export const number = { type: 'number' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };
export const id = { type: 'string', pattern: '^[1-9][0-9]{0,14}$' };
export const instant = { type: 'string', format: 'date-time' };
export const date = { type: 'string', format: 'date' };
export const noContent = { type: 'null', description: 'Done' };

export const text = maxLength => ({ type: 'string', maxLength });
export const oneOf = values => ({ type: 'string', enum: values });
export const arrayOf = (items, limits) => ({ type: 'array', items, ...limits });

export const nullable = schema => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** Keys that are not listed are dropped, from requests and from responses. */
export const object = (properties, required = []) => ({
  type: 'object',
  properties,
  additionalProperties: false,
  ...(required.length > 0 && { required }),
});

export const idParams = object({ id }, ['id']);

export const usernameParams = object({ username: text(100) }, ['username']);

export const pageQuery = {
  cursor: text(100),
  limit: { type: 'integer', minimum: 1, maximum: 50, default: 20 },
};

export const pageOf = (item, extra) =>
  object({ items: arrayOf(item), next: nullable(string), ...extra });
