import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bodySchemaOf, bodyWith, mutationsOf } from './mutations.js';
import { assertWellFormed, setStage, urlOf } from './stage.js';

const stage = await setStage();
const { scene, routes } = stage;
after(stage.close);

/** Sends a route's good request with `changes`, as a role that is let in. A string body is sent as it is. */
const send = async (route, changes) => {
  const role = ['owner', 'partner', 'moderator'].find(
    each => route.statuses[each] < 300,
  );
  const request = { ...route, query: route.queries[0], ...changes };
  const answer = await scene[role][route.method](urlOf(request), request.body, {
    ...(typeof request.body === 'string' && {
      'content-type': 'application/json',
    }),
    ...request.headers,
  });
  assertWellFormed(
    answer,
    `${route.name} ${JSON.stringify(changes).slice(0, 400)}`,
  );
  // A wrong password is refused, and also counted.
  const hasWritten =
    answer.status < 300 || /wrong_/.test(JSON.stringify(answer.body));
  if (route.method !== 'get' && hasWritten) await stage.reset();
  return answer;
};

routes.forEach((route, index) =>
  test(`malformed input to ${route.name} never gives a 500`, async () => {
    assert.ok((await send(route, {})).status < 300);
    for (const changes of mutationsOf(route, index)) await send(route, changes);
    const authorization = `Bearer ${'x'.repeat(4000)}`;
    assert.equal(
      (await send(route, { headers: { authorization } })).status,
      401,
    );
  }),
);

const WRONG_TYPES = {
  string: ['1', 'true', '["a"]'],
  number: ['"1"', 'true', '[1]'],
  boolean: ['"true"', '1'],
  array: ['"a"', '{}'],
  object: ['[]', '"a"'],
};

test('a value of the wrong JSON type is refused, never converted', async () => {
  for (const route of routes.filter(bodySchemaOf))
    for (const [field, { type }] of Object.entries(
      bodySchemaOf(route).properties,
    ))
      for (const json of WRONG_TYPES[type]) {
        const body = bodyWith(route.body, [field], json);
        const { error } = (await send(route, { body })).body;
        assert.deepEqual(error?.fields, { [field]: 'invalid' }, body);
      }
});

test('a body that is too large, cut short or of another type is refused by every route that takes one', async () => {
  const refusals = [
    [413, { body: JSON.stringify({ text: 'x'.repeat(70_000) }) }],
    [400, { body: '{"text":' }],
    [415, { body: '<a/>', headers: { 'content-type': 'text/xml' } }],
  ];
  for (const route of routes.filter(({ method }) => method !== 'get'))
    for (const [status, changes] of refusals)
      assert.equal((await send(route, changes)).status, status, route.name);
});

test('a broken upload form is refused', async () => {
  const upload = routes.find(({ name }) => name === 'POST /media');
  const part = '--b\r\ncontent-disposition: form-data; name="file"';
  const bodies = [
    'no form',
    '--b--',
    `${part}\r\n\r\ntext\r\n--b--`,
    `${part}; filename="a.jpg"\r\n\r\ncut short`,
    `${part}; filename="a.jpg"\r\n\r\n\r\n--b--`,
    `${part}; filename="a.\0/../b"\r\n\r\nx\r\n--b--`,
    `${part}; filename="a.${'j'.repeat(400)}"\r\n\r\nx\r\n--b--`,
    `${`${part}; filename="a.jpg"\r\n\r\nx\r\n`.repeat(3)}--b--`,
  ];
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=b'])
    for (const body of bodies) {
      const headers = { 'content-type': type };
      assert.ok((await send(upload, { body, headers })).status >= 400, body);
    }
});
