import AjvCompiler from '@fastify/ajv-compiler';
import { invalid } from '../errors.js';

// PostgreSQL cannot store NUL, and neither engine can store half of a surrogate pair.
const isStorable = value => {
  // A query's "1e999" is converted to Infinity, which then skips the schema's minimum and maximum.
  if (typeof value === 'number') return Number.isFinite(value);
  if (typeof value === 'string')
    return value.isWellFormed() && !value.includes('\0');
  return (
    value === null ||
    typeof value !== 'object' ||
    Object.values(value).every(isStorable)
  );
};

const refuseUnstorable = (input = {}) => {
  for (const field in input) {
    if (!isStorable(input[field])) throw invalid({ [field]: 'invalid' });
  }
};

// A path, a query and a header hold only text, which must be converted. In JSON, `true` must not become a price of 1.
const validators = AjvCompiler();
const converting = validators({}, { customOptions: {} });
const exact = validators({}, { customOptions: { coerceTypes: false } });

/** What holds for the input of every route, whatever its schema says. */
export const checkRequestInput = app => {
  app.setValidatorCompiler(route =>
    (route.httpPart === 'body' ? exact : converting)(route),
  );

  app.removeContentTypeParser('text/plain');

  // Many clients name a type even for a POST that has no body.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody =
      headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });

  app.addHook('preValidation', (request, _reply, done) => {
    if (request.routeOptions.schema?.body) request.body ??= {};
    // A form sends its blank fields too, and means nothing by them.
    const { query } = request;
    for (const name in query) if (query[name] === '') delete query[name];
    done();
  });

  // After validation, which has dropped unknown keys and so bounded the depth.
  app.addHook('preHandler', (request, _reply, done) => {
    refuseUnstorable(request.params);
    const { schema } = request.routeOptions;
    if (schema?.querystring) refuseUnstorable(request.query);
    if (schema?.body) refuseUnstorable(request.body);
    done();
  });
};
