/** A refusal the client can act on. `code` and the values of `fields` are keys of `domain/errors`. */
export class ApiError extends Error {
  constructor(status, code, { fields, retryAfterMs } = {}) {
    super(code);
    Object.assign(this, { status, code, fields, retryAfterMs });
  }
}

export const invalid = fields => new ApiError(400, 'invalid', { fields });
export const unauthorized = (code = 'unauthorized') => new ApiError(401, code);
export const forbidden = (code = 'forbidden') => new ApiError(403, code);
export const notFound = () => new ApiError(404, 'not_found');
export const conflict = (code, fields) => new ApiError(409, code, { fields });
export const tooMany = (code, retryAfterMs) =>
  new ApiError(429, code, { retryAfterMs });

/** Throws when a domain validator found any field errors. */
export const refuseInvalid = fields => {
  if (Object.keys(fields).length > 0) throw invalid(fields);
};

/** Returns the row, or throws a 404 when a look-up found none. */
export const found = row => {
  if (!row) throw notFound();
  return row;
};
