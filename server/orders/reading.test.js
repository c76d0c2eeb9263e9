import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY } from '@feria/domain/time';
import { PASSWORD } from '../testing/client.js';
import { uploadPhoto } from '../testing/photos.js';
import { importPrices } from '../testing/prices.js';
import { hideOrder, unhideOrder } from './lifecycle.js';
import { requestDeal, startMarket, titlesAt } from '../testing/market.js';
import { postOrder } from '../testing/orders.js';

test("the reference is the order's province's, in the order's unit, and absent where units do not convert", async t => {
  const { context, rosa } = await startMarket(t);
  const cacao = { cropId: 'cacao-ccn51', month: '2026-03' };
  await importPrices(context, [
    { ...cacao, province: '12', price: 90.72 },
    { ...cacao, province: '09', price: 100 },
  ]);
  const referenceOf = async changes =>
    (await postOrder(rosa, changes)).reference;

  const { price, priceUnit, place, latestDate } = await referenceOf({
    price: null,
    priceUnit: 't',
  });

  assert.deepEqual(
    [price, priceUnit, place, latestDate],
    [2000, 't', 'Los Ríos', '2026-03-31'],
  );
  assert.equal(
    (await referenceOf({ province: '09', canton: '0901' })).price,
    100,
  );
  assert.equal((await referenceOf({ unit: 'saco', packKg: 60 })).price, 120);
  for (const changes of [
    { unit: 'saco' },
    { kind: 'job' },
    { cropId: 'maiz-duro' },
  ])
    assert.equal(await referenceOf(changes), null);
});

test('the phone reaches its owner and the contact call, and no list or detail', async t => {
  const { guest, rosa, luis, signUpModerator } = await startMarket(t);
  const { id, contactPhone } = await postOrder(rosa, {
    geo: { lat: -1, lng: -79.5 },
  });
  const lists = ['/orders', '/orders?owner=rosa', '/orders/map', '/feed'];

  assert.equal(contactPhone, '+593990000001');
  for (const client of [guest, luis, await signUpModerator('ana'), rosa]) {
    for (const url of client === rosa ? lists : [...lists, `/orders/${id}`])
      assert.doesNotMatch(
        JSON.stringify((await client.get(url)).body),
        /990000001/,
        url,
      );
  }
  assert.equal((await guest.post(`/orders/${id}/contact`)).status, 401);
  assert.deepEqual((await luis.post(`/orders/${id}/contact`)).body, {
    phone: contactPhone,
  });
});

test('a phone written in the text is masked for guests, and cannot be searched for', async t => {
  const { guest, rosa, luis } = await startMarket(t);
  const text = '100 qq a $25,50, al 0990000002';
  const { id } = await postOrder(rosa, { title: text, description: text });
  const textsSeenBy = async client => {
    const { title, description } = (await client.get(`/orders/${id}`)).body;
    return [title, description, ...(await titlesAt(client, ''))];
  };

  assert.deepEqual(
    await textsSeenBy(guest),
    Array(3).fill('100 qq a $25,50, al ••••••••••'),
  );
  assert.deepEqual(await textsSeenBy(luis), Array(3).fill(text));
  assert.deepEqual(await titlesAt(guest, 'q=0990000002'), []);
});

test('a user gets the phones of 60 different orders a day, and of those as often as they like', async t => {
  const { rosa, luis, clock } = await startMarket(t);
  const ids = [];
  for (let i = 0; i < 65; i++) {
    if (i % 10 === 0) clock.advance(DAY);
    ids.push((await postOrder(rosa)).id);
  }
  const reachedBy = async user => {
    const answers = await Promise.all(
      ids.map(id => user.post(`/orders/${id}/contact`)),
    );
    return ids.filter((_, i) => answers[i].status === 200);
  };

  const reached = await reachedBy(luis);

  assert.equal(reached.length, 60);
  assert.deepEqual(await reachedBy(luis), reached);
  const refused = ids.find(id => !reached.includes(id));
  assert.equal(
    (await luis.post(`/orders/${refused}/contact`)).body.error.code,
    'contact_limit',
  );
  assert.deepEqual(
    (await rosa.get(`/orders/${refused}/candidates`)).body.items,
    [],
  );
  assert.deepEqual(await reachedBy(rosa), ids);
  clock.advance(DAY);
  assert.equal((await reachedBy(luis)).length, 60);
});

test("a deal shows on its order to its two parties, and in the owner's record to all", async t => {
  const { guest, rosa, luis } = await startMarket(t);
  const { id } = await postOrder(rosa);
  const deal = await requestDeal(rosa, luis, id);
  const seenBy = async client => (await client.get(`/orders/${id}`)).body;

  assert.deepEqual((await seenBy(luis)).completion, {
    id: deal.id,
    status: 'requested',
  });
  await luis.post(`/completions/${deal.id}/confirm`);

  const { status, completion, owner } = await seenBy(guest);
  assert.deepEqual(
    [
      status,
      completion,
      owner.completedCount,
      owner.partners,
      owner.trustScore,
    ],
    ['completed', null, 1, 1, 18],
  );
});

test('a hidden order is seen by its owner and moderators alone, until it is restored', async t => {
  const { db, clock, guest, rosa, luis, signUpModerator } =
    await startMarket(t);
  const moderator = await signUpModerator('ana');
  const photo = await uploadPhoto(rosa);
  const { id, title } = await postOrder(rosa, { photos: [photo.url] });
  await requestDeal(rosa, luis, id);
  const change = action =>
    db.transaction(tx => action(tx, { orderId: id, now: clock.now() }));
  const seenBy = async client => [
    (await client.get(`/orders/${id}`)).body.status,
    await titlesAt(client, 'owner=rosa'),
    await titlesAt(client, ''),
  ];

  await change(hideOrder);
  await change(hideOrder);

  for (const client of [guest, luis])
    assert.deepEqual(await seenBy(client), [undefined, [], []]);
  for (const client of [rosa, moderator])
    assert.deepEqual(await seenBy(client), ['hidden', [title], []]);
  assert.equal((await luis.post(`/orders/${id}/contact`)).status, 404);
  assert.equal((await guest.get(photo.url)).status, 404);

  await change(unhideOrder);

  assert.deepEqual(await seenBy(guest), ['open', [title], [title]]);
  assert.equal((await guest.get(photo.url)).status, 200);
});

test('the orders of someone who asks for deletion are gone at once', async t => {
  const { guest, rosa, luis } = await startMarket(t);
  const { id } = await postOrder(rosa);

  await rosa.post('/me/deletion', { password: PASSWORD });

  assert.deepEqual(await titlesAt(guest, ''), []);
  assert.equal((await guest.get('/orders/map')).body.total, 0);
  for (const answer of [
    guest.get(`/orders/${id}`),
    guest.get('/orders?owner=rosa'),
    luis.post(`/orders/${id}/contact`),
  ])
    assert.equal((await answer).status, 404);
});
