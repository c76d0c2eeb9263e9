import fc from 'fast-check';
import { ROUNDS, SEED } from '../support/rounds.js';

const nested = (open, close) => `${open.repeat(5000)}1${close.repeat(5000)}`;

// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '%', "'; --", '\\', '__proto__', 'constructor', 'toString', 'İ\u202e👩‍🌾', 'ñ'.repeat(3000),
  '0', '-1', '1.5', '1e308', '1e999', 'NaN', '2147483648', '999999999999999', '9223372036854775808', '0000-00-00',
];

const CURSORS = ['0', '1', '999999999999999'].flatMap(part =>
  [1, 2, 3, 4].flatMap(length => [
    Array(length).fill(part).join('.'),
    [...Array(length).fill('1'), part].join('.'),
  ]),
);

// As JSON text, since no JavaScript value is written as 1e999 or as half of a surrogate pair on its own.
// prettier-ignore
const JSON_VALUES = [
  ...TEXTS.map(text => JSON.stringify(text)), '"\\ud800"', 'null', 'true', '0', '-1', '0.001', '1e-320', '2147483648',
  '1e308', '1e999', '[]', '[null]', '[[]]', '["\\u0000"]', '{}', '{"__proto__":{}}', '{"toString":1}',
  nested('[', ']'), nested('{"a":', '}'),
];

const HOLE = '"<hole>"';

const fieldPaths = (schema, path = []) => [
  path,
  ...Object.entries(schema.properties ?? {}).flatMap(([key, child]) =>
    fieldPaths(child, [...path, key]),
  ),
  ...(schema.items ? [[...path, 0]] : []),
];

const withHole = (value, [key, ...rest]) => {
  if (key === undefined) return JSON.parse(HOLE);
  if (key === 0) return [withHole(null, rest)];
  return { ...value, [key]: withHole(value?.[key], rest) };
};

/** The text of `body`, with the JSON text `json` at `path`. */
export const bodyWith = (body, path, json) =>
  JSON.stringify(withHole(body, path)).replace(HOLE, () => json);

export const bodySchemaOf = ({ operation }) =>
  operation.requestBody?.content['application/json']?.schema;

const queryWith = (query, name, values) => {
  const parameters = new URLSearchParams(query);
  parameters.delete(name);
  values.forEach(value => parameters.append(name, value));
  return String(parameters);
};

const BY_PLACE = {
  path: (_route, _name, texts) =>
    texts.map(text => ({ at: encodeURIComponent(text) })),
  header: (_route, name, texts) =>
    texts.map(text => ({ headers: { [name]: encodeURIComponent(text) } })),
  query: (route, name, texts) =>
    route.queries.flatMap(query =>
      [...texts, ...(name === 'cursor' ? CURSORS : []), ['1', '2']].map(
        value => ({ query: queryWith(query, name, [value].flat()) }),
      ),
    ),
};

/** Changes to a route's good request, each of which spoils one of the inputs that the OpenAPI document names. */
export const mutationsOf = (route, index) => {
  const sample = arbitrary =>
    fc.sample(arbitrary, { seed: SEED + index, numRuns: ROUNDS * 2 });
  const texts = [...TEXTS, ...sample(fc.string({ unit: 'binary' }))];
  const values = [...JSON_VALUES, ...sample(fc.json({ stringUnit: 'binary' }))];
  const schema = bodySchemaOf(route);
  return [
    ...(route.operation.parameters ?? []).flatMap(parameter =>
      BY_PLACE[parameter.in](route, parameter.name, texts),
    ),
    ...(schema ? fieldPaths(schema) : []).flatMap(path =>
      values.map(json => ({ body: bodyWith(route.body, path, json) })),
    ),
  ];
};
