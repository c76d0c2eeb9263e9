import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import sharp from 'sharp';
import { PASSWORD } from '../../server/testing/client.js';
import { readEveryRow } from '../../server/testing/everyRow.js';
import { photoWithMetadata, SECRETS } from '../../server/testing/scene.js';
import { ROLES } from './routeTable.js';
import { assertWellFormed, setStage, urlOf } from './stage.js';

const stage = await setStage();
const { server, scene, routes } = stage;
after(stage.close);

const walk = async () => {
  const visits = [];
  const untouched = await readEveryRow(server.db);
  for (const route of routes)
    for (const query of route.queries)
      for (const role of ROLES) {
        const url = urlOf({ ...route, query });
        const answer = await scene[role][route.method](url, route.body);
        const rows = await readEveryRow(server.db);
        const hasWritten = !isDeepStrictEqual(rows, untouched);
        const about = `${route.name} ${query} as ${role}`;
        visits.push({ route, role, answer, hasWritten, about });
        if (hasWritten) await stage.reset();
      }
  return visits;
};
const visits = await walk();

// A number's last digits are in every way of writing it, and those of a position only when it is not rounded.
const traceOf = phone => new RegExp([...phone.slice(2)].join('\\D?'));
const EXACT_POSITION = /1\.028|79\.463/;

/** The routes whose answer to one of `roles` holds `pattern`. */
const routesShowing = (pattern, roles) => [
  ...new Set(
    visits
      .filter(({ role }) => roles.includes(role))
      .filter(({ answer }) => pattern.test(JSON.stringify(answer)))
      .map(({ route }) => route.name),
  ),
];
const OTHERS = ROLES.filter(role => role !== 'owner');

test('the table, the OpenAPI document and docs/api.md list the same routes', async () => {
  const names = routes.map(route => route.name).sort();
  const page = await readFile(
    new URL('../../docs/api.md', import.meta.url),
    'utf8',
  );
  assert.deepEqual(Object.keys(stage.table).sort(), names);
  assert.deepEqual(page.match(/(?<=^\| `)[A-Z]+ [^`]+/gm).sort(), names);
});

test('each route answers a guest, a user, a partner, the owner and a moderator as the table says', () =>
  assert.deepEqual(
    visits
      .filter(
        ({ route, role, answer }) => answer.status !== route.statuses[role],
      )
      .map(({ about, answer }) => `${about}: ${answer.status}`),
    [],
  ));

test('neither a refused request nor a read changes any row', () =>
  assert.deepEqual(
    visits
      .filter(
        ({ route, answer }) => route.method === 'get' || answer.status >= 400,
      )
      .filter(({ hasWritten }) => hasWritten)
      .map(({ about }) => about),
    [],
  ));

test('every answer has the security headers, and a status that the document describes', () => {
  for (const { route, answer, about } of visits) {
    assertWellFormed(answer, about);
    const { responses, tags, summary } = route.operation;
    assert.ok(responses[answer.status < 400 ? answer.status : '4XX'], about);
    assert.ok(summary && tags.length === 1, about);
  }
});

test("an order's phone comes from the signed-in contact call alone", () => {
  const phone = traceOf(SECRETS.orderPhone);
  assert.deepEqual(routesShowing(phone, ['guest']), []);
  assert.deepEqual(routesShowing(phone, OTHERS), ['POST /orders/{id}/contact']);
  for (const name of routesShowing(phone, ['owner']))
    assert.match(name, /\/orders\/\{id\}/, 'it is in no list, even her own');
});

test("a user's own phone and email are shown to nobody else", () => {
  for (const secret of [traceOf(SECRETS.profilePhone), /ana@example/]) {
    assert.deepEqual(routesShowing(secret, OTHERS), []);
    assert.ok(routesShowing(secret, ['owner']).includes('GET /me'));
  }
  assert.deepEqual(
    routesShowing(/beto@example|luis@example/, ['owner', 'moderator']),
    [],
  );
  assert.deepEqual(routesShowing(/argon2|passwordHash|tokenHash/, ROLES), []);
});

test('a phone typed into a text is masked for guests', () => {
  const phone = traceOf(SECRETS.typedPhone);
  assert.deepEqual(routesShowing(phone, ['guest']), []);
  assert.ok(routesShowing(phone, ['user']).includes('GET /feed'));
});

test('an exact position is neither shown nor stored', async () => {
  assert.deepEqual(routesShowing(EXACT_POSITION, ROLES), []);
  assert.ok(routesShowing(/-79\.46\b/, ['guest']).includes('GET /orders/map'));
  assert.doesNotMatch(
    JSON.stringify(await readEveryRow(server.db)),
    EXACT_POSITION,
  );
});

test('a photo and its thumbnail are served without the metadata they came with', async () => {
  assert.ok((await sharp(await photoWithMetadata()).metadata()).exif);
  for (const url of Object.values(scene.photo)) {
    const { exif, xmp, iptc } = await sharp(
      (await scene.guest.get(url)).body,
    ).metadata();
    assert.equal(exif ?? xmp ?? iptc, undefined);
  }
});

test('the log at its most talkative holds no token, password, email, phone or position', async () => {
  const { owner, order } = scene;
  await owner.get(`/nowhere/${owner.token}?lat=-1.234567`);
  await owner.get('/orders/%zz?lat=-1.234567');
  await owner.post('/auth/login', `{"password":"${PASSWORD}"`, {
    'content-type': 'application/json',
  });
  // PostgreSQL quotes the whole row, phone included, in the error of a failed check.
  await server.db.transaction(tx =>
    tx.exec(
      'ALTER TABLE orders ADD spoiled INTEGER CHECK (price_cents <> 100)',
    ),
  );
  assert.equal(
    (await owner.patch(`/orders/${order.id}`, { price: 1 })).status,
    500,
  );

  const log = stage.logged.join('');
  assert.match(log, /"route":"\/orders\/map"/);
  assert.match(log, /request failed/);
  const { orderPhone, profilePhone, typedPhone } = SECRETS;
  const tokens = [scene, ...visits.map(({ answer }) => [answer.body])]
    .flatMap(Object.values)
    .flatMap(each => each.token ?? []);
  for (const secret of [
    ...tokens,
    PASSWORD,
    '@example',
    'lat=',
    '-1.23',
    '-79.',
  ])
    assert.ok(!log.includes(secret), secret);
  for (const phone of [orderPhone, profilePhone, typedPhone])
    assert.ok(!log.includes(phone.slice(1)), phone);
});
