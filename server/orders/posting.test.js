import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, HOUR } from '@feria/domain/time';
import { statusesOf } from '../testing/client.js';
import { uploadPhoto } from '../testing/photos.js';
import { startMarket, titlesAt } from '../testing/market.js';
import { CACAO_ORDER, postOrder } from '../testing/orders.js';

test('acceptance check 3: an empty marketplace lists nothing', async t => {
  const { guest } = await startMarket(t);

  assert.deepEqual((await guest.get('/orders')).body, {
    items: [],
    next: null,
  });
});

test('acceptance check 4: 100 quintals at $25 are open on Home and under their crop', async t => {
  const { guest, rosa } = await startMarket(t);

  const { id, createdAt, expiresAt } = await postOrder(rosa);

  assert.equal(Date.parse(expiresAt) - Date.parse(createdAt), 60 * DAY);
  for (const url of ['/feed', '/orders?cropId=cacao-ccn51']) {
    const [order] = (await guest.get(url)).body.items;
    assert.deepEqual(
      [
        order.id,
        order.status,
        order.quantity,
        order.unit,
        order.price,
        order.owner.username,
        order.owner.trustScore,
      ],
      [id, 'open', 100, 'quintal', 25, 'rosa', 10],
    );
  }
});

test('acceptance check 5: price 0 and phone 123 get field errors, and nothing is saved', async t => {
  const { rosa } = await startMarket(t);

  const { status, body } = await rosa.post('/orders', {
    ...CACAO_ORDER,
    price: 0,
    contactPhone: '123',
    cropId: 'oro',
  });

  assert.equal(status, 400);
  assert.deepEqual(body.error.fields, {
    price: 'amount_not_positive',
    contactPhone: 'phone_too_short',
    cropId: 'crop_not_listed',
  });
  assert.deepEqual(await titlesAt(rosa, 'owner=rosa'), []);
});

test('a job keeps its own fields, a rounded pin, and nothing that the server decides', async t => {
  const { rosa, luis } = await startMarket(t);
  const geo = { lat: -1.028_76, lng: -79.463_21 };

  const job = await postOrder(rosa, {
    kind: 'job',
    payRate: 20.5,
    startDate: '2027-02-01',
    geo,
    status: 'completed',
    ownerId: luis.id,
  });

  assert.deepEqual(
    [
      job.payRate,
      job.priceUnit,
      job.startDate,
      job.price,
      job.quantity,
      job.geo,
      job.status,
      job.ownerId,
    ],
    [
      20.5,
      'day',
      '2027-02-01',
      null,
      null,
      { lat: -1.03, lng: -79.46 },
      'open',
      rosa.id,
    ],
  );
});

test('fifty orders at once make exactly ten, and the next ten come at midnight in Ecuador', async t => {
  const { rosa, luis, clock } = await startMarket(t);

  const answers = await Promise.all(
    Array.from({ length: 50 }, () => rosa.post('/orders', CACAO_ORDER)),
  );

  assert.deepEqual(statusesOf(answers), [
    ...Array(10).fill(201),
    ...Array(40).fill(429),
  ]);
  assert.equal((await titlesAt(rosa, '')).length, 10);
  const refusal = answers.find(answer => answer.status === 429);
  assert.deepEqual(
    [refusal.body.error.code, refusal.headers['retry-after']],
    ['order_limit', String(12 * 3600)],
  );
  await postOrder(luis);
  clock.advance(12 * HOUR - 1);
  assert.equal((await rosa.post('/orders', CACAO_ORDER)).status, 429);
  clock.advance(1);
  await postOrder(rosa);
});

test('a retried save makes one order and uses one of the ten; deleted orders count and refused ones do not', async t => {
  const { rosa, luis } = await startMarket(t);
  const save = user =>
    user.post('/orders', CACAO_ORDER, { 'idempotency-key': 'draft-1' });

  const saves = await Promise.all([save(rosa), save(rosa), save(rosa)]);
  const { url } = await uploadPhoto(luis);
  assert.equal(
    (await rosa.post('/orders', { ...CACAO_ORDER, photos: [url] })).body.error
      .fields.photos,
    'photo_not_yours',
  );
  for (let i = 0; i < 9; i++)
    await rosa.delete(`/orders/${(await postOrder(rosa)).id}`);

  assert.equal((await rosa.post('/orders', CACAO_ORDER)).status, 429);
  const [first, ...repeats] = [...saves, await save(rosa)];
  for (const repeat of repeats)
    assert.deepEqual([repeat.status, repeat.body], [201, first.body]);
  assert.notEqual((await save(luis)).body.id, first.body.id);
});

test('an edit changes only what it names, and null clears a field', async t => {
  const { rosa, clock } = await startMarket(t);
  const order = await postOrder(rosa, {
    price: 1250.5,
    unit: 'caja',
    packKg: 19.5048,
    geo: { lat: -1, lng: -79.5 },
  });
  const edit = async changes =>
    (await rosa.patch(`/orders/${order.id}`, changes)).body;
  clock.advance(DAY);

  assert.deepEqual(await edit(order), order);
  const changes = { title: 'Cacao fermentado', price: null, geo: null };
  assert.deepEqual(
    await edit({ ...changes, expiresAt: '2030-01-01T00:00:00Z' }),
    { ...order, ...changes },
  );
  assert.deepEqual((await edit({ kind: 'buy' })).error.fields, {
    kind: 'kind_is_fixed',
  });
  assert.deepEqual((await edit({ province: '17' })).error.fields, {
    canton: 'canton_not_in_province',
  });
});

test('an amount sent as text is refused, so that "2.000" is never taken for 2', async t => {
  const { rosa } = await startMarket(t);

  const { body } = await rosa.post('/orders', {
    ...CACAO_ORDER,
    quantity: '2.000',
  });

  assert.deepEqual(body.error.fields, { quantity: 'invalid' });
});

test('two edits at once both hold', async t => {
  const { rosa } = await startMarket(t);
  const url = `/orders/${(await postOrder(rosa)).id}`;

  await Promise.all([
    rosa.patch(url, { price: 30 }),
    rosa.patch(url, { quantity: 7 }),
  ]);

  const { price, quantity } = (await rosa.get(url)).body;
  assert.deepEqual([price, quantity], [30, 7]);
});

test("nobody can change another's order, not even a moderator", async t => {
  const { guest, rosa, luis, signUpModerator } = await startMarket(t);
  const order = await postOrder(rosa);
  const url = `/orders/${order.id}`;

  for (const [client, status] of [
    [guest, 401],
    [luis, 403],
    [await signUpModerator('ana'), 403],
  ]) {
    const answers = await Promise.all([
      client.patch(url, { price: 1 }),
      client.post(`${url}/close`),
      client.delete(url),
    ]);
    assert.deepEqual(statusesOf(answers), [status, status, status]);
  }
  assert.deepEqual((await rosa.get(url)).body, order);
});

test('a closed order leaves the lists and stays by link and on the profile, with no edit or contact', async t => {
  const { guest, rosa, luis } = await startMarket(t);
  const url = `/orders/${(await postOrder(rosa, { title: 'cerrado' })).id}`;
  await postOrder(rosa, { title: 'abierto' });

  assert.deepEqual(
    statusesOf(
      await Promise.all([rosa.post(`${url}/close`), rosa.post(`${url}/close`)]),
    ),
    [200, 409],
  );

  assert.equal((await guest.get(url)).body.status, 'closed');
  assert.deepEqual(await titlesAt(guest, ''), ['abierto']);
  assert.deepEqual(await titlesAt(guest, 'owner=Rosa&limit=1'), [
    'abierto',
    'cerrado',
  ]);
  assert.deepEqual(await titlesAt(guest, 'owner=rosa&status=closed'), [
    'cerrado',
  ]);
  assert.deepEqual(
    statusesOf([
      await rosa.patch(url, { price: 1 }),
      await luis.post(`${url}/contact`),
    ]),
    [409, 409],
  );
});

test('deleting an order takes its photo and comments with it', async t => {
  const { guest, rosa, luis } = await startMarket(t);
  const photo = await uploadPhoto(rosa);
  const { id, photos } = await postOrder(rosa, { photos: [photo.url] });
  await luis.post('/comments', {
    targetType: 'order',
    targetId: id,
    text: 'Me interesa',
  });
  assert.deepEqual(photos, [photo.url]);

  assert.equal((await rosa.delete(`/orders/${id}`)).status, 204);

  for (const url of [
    `/orders/${id}`,
    photo.url,
    `/comments?targetType=order&targetId=${id}`,
  ])
    assert.equal((await guest.get(url)).status, 404, url);
  assert.deepEqual((await rosa.get('/notifications')).body.items, []);
});
