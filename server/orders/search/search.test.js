import assert from 'node:assert/strict';
import test from 'node:test';
import { buildApp } from '../../app.js';
import { openContext } from '../../platform/context.js';
import { createClient, sendByInjection } from '../../testing/client.js';
import { ordersAt, startMarket, titlesAt } from '../../testing/market.js';
import { postOrder } from '../../testing/orders.js';

const AMBATO = { province: '18', canton: '1801' };
const IN_QUEVEDO = 'lat=-1.03&lng=-79.46';

const ORDERS = [
  { title: 'Grano seco', description: 'Secado al sol' },
  {
    title: 'Limones y maíces',
    cropId: 'limon-sutil',
    quantity: 5,
    unit: 't',
    province: '07',
    canton: '0710',
  },
  {
    title: 'De primera',
    kind: 'buy',
    cropId: 'papa-superchola',
    quantity: 300,
    unit: 'saco',
    ...AMBATO,
  },
  {
    title: 'Fruta dulce',
    cropId: 'papaya-nacional',
    quantity: 200,
    unit: 'caja',
    packKg: 20,
    geo: { lat: -1.1, lng: -79.46 },
  },
  {
    title: 'Para exportar',
    cropId: 'banano-cavendish',
    quantity: 10,
    unit: 'kg',
    province: '20',
    canton: '2003',
  },
  {
    title: 'Lote con riego',
    kind: 'rent_land',
    cropId: null,
    unit: 'ha',
    province: '17',
    canton: '1705',
  },
  { title: 'Tractor', kind: 'rent_equipment', ...AMBATO },
];

test('searching a small market', async t => {
  const { guest, rosa } = await startMarket(t);
  for (const order of ORDERS) await postOrder(rosa, order);
  const finds = async cases => {
    for (const [query, indexes] of Object.entries(cases))
      assert.deepEqual(
        await titlesAt(guest, query),
        indexes.map(index => ORDERS[index].title),
        query,
      );
  };

  await t.test('by kind, crop, family and place', () =>
    finds({
      'kind=rent': [6, 5],
      'kind=rent_land': [5],
      'family=papa': [2],
      'family=oro': [],
      'cropId=cacao-ccn51': [0],
      'province=18&kind=buy': [2],
      'canton=1205': [3, 0],
    }),
  );

  await t.test(
    'by volume across units, leaving out packs of no stated weight',
    () =>
      finds({
        'minKg=4000': [3, 1, 0],
        'minKg=4536': [1, 0],
        'minKg=4536.01': [1],
        'minKg=0.5': [4, 3, 1, 0],
        'minKg=1e30': [],
      }),
  );

  await t.test('by whole words, whatever their accents, case and number', () =>
    finds({
      'q=MAIZ': [1],
      'q=tractores': [6],
      'q=sol de secado': [0],
      'q=sol riego': [],
      'q=papas': [2],
      'q=%25': [],
      'q=%20&kind=buy': [2],
    }),
  );

  await t.test('by the names of the crop and the place', () =>
    finds({
      'q=ccn51': [0],
      'q=cocoa': [0],
      'q=guineos': [4],
      'q=potatoes ambato': [2],
      'q=sangolquí': [5],
      'q=los ríos': [3, 0],
      'q=piñas': [1],
      'q=piña': [],
    }),
  );

  await t.test('by distance, from a pin or else from the canton', async () => {
    const orders = await ordersAt(guest, `${IN_QUEVEDO}&sort=nearest&limit=1`);
    assert.deepEqual(
      orders.map(order => order.distanceKm),
      [0, 8, 97, 97, 136, 296, 1209],
    );
    await finds({
      [`${IN_QUEVEDO}&radiusKm=5`]: [0],
      [`${IN_QUEVEDO}&radiusKm=100`]: [6, 3, 2, 0],
    });
  });

  await t.test('a blank field is no filter', () =>
    finds({
      'kind=&minKg=&lat=&lng=&radiusKm=&sort=&limit=&canton=1205': [3, 0],
      'owner=rosa&q=&status=': [6, 5, 4, 3, 2, 1, 0],
    }),
  );

  await t.test('on the map', async () => {
    assert.deepEqual((await guest.get('/orders/map?province=12')).body, {
      total: 2,
      cantons: [{ canton: '1205', count: 2, newestId: '4' }],
      pins: [{ id: '4', lat: -1.1, lng: -79.46 }],
    });
  });

  await t.test('a query that cannot be answered names its field', async () => {
    const cases = {
      'sort=nearest': 'lat',
      'radiusKm=5': 'lat',
      'lat=1': 'lng',
      'lat=91&lng=0': 'lat',
      'kind=gift': 'kind',
      'cursor=1.2': 'cursor',
      'status=closed': 'status',
      'owner=rosa&q=sol': 'q',
    };
    for (const [query, field] of Object.entries(cases)) {
      const { status, body } = await guest.get(`/orders?${query}`);
      assert.deepEqual(
        [status, Object.keys(body.error.fields)],
        [400, [field]],
        query,
      );
    }
  });
});

test('posting, editing and closing between pages repeats and misses nothing', async t => {
  const { guest, rosa, luis } = await startMarket(t);
  const ids = [];
  for (const title of ['a', 'b', 'c', 'd', 'e'])
    ids.push((await postOrder(rosa, { title })).id);
  const queries = ['limit=2', `limit=2&sort=nearest&${IN_QUEVEDO}`];
  const firstPages = await Promise.all(
    queries.map(query => guest.get(`/orders?${query}`)),
  );

  await postOrder(luis);
  await rosa.delete(`/orders/${ids[3]}`);
  await rosa.post(`/orders/${ids[2]}/close`);
  await rosa.patch(`/orders/${ids[0]}`, { price: 30 });

  for (const [i, { body }] of firstPages.entries()) {
    const rest = await ordersAt(guest, queries[i], body.next);
    assert.deepEqual(
      [...body.items, ...rest].map(order => order.title),
      ['e', 'd', 'b', 'a'],
    );
  }
});

test('a second server finds each change as soon as the first has answered', async t => {
  const { config, clock, signUp } = await startMarket(t);
  const users = await Promise.all(
    ['ana', 'eva', 'ida', 'noe', 'leo'].map(signUp),
  );
  const context = await openContext({ config, clock });
  const app = await buildApp(context);
  const other = createClient(sendByInjection(app));

  const trade = async user => {
    const found = word => titlesAt(other, `q=${user.username} ${word}`);
    for (let i = 0; i < 8; i++) {
      const { id } = await postOrder(user, { title: `${user.username} antes` });
      assert.equal((await found('antes')).length, 1);
      await user.patch(`/orders/${id}`, { title: `${user.username} después` });
      assert.deepEqual(
        [(await found('antes')).length, (await found('después')).length],
        [0, i + 1],
      );
    }
  };

  await Promise.all(users.map(trade)).finally(() => context.db.close());
});
