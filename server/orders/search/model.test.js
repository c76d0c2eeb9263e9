import assert from 'node:assert/strict';
import test from 'node:test';
import { CANTONS } from '@feria/domain/places';
import { pointOf } from '@feria/domain/positions';
import { DAY } from '@feria/domain/time';
import fc from 'fast-check';
import { getDistance } from 'geolib';
import { insertMany } from '../../demo/queries.js';
import { toNewRow } from '../columns.js';
import { ordersAt, startMarket } from '../../testing/market.js';
import { listNewOrders } from './listings.js';
import { SLOTS } from './slotSets.js';

const COUNT = 1500;
const KG = { kg: 1, quintal: 45.36, t: 1000 };
const FAMILIES = {
  'cacao-ccn51': 'cacao',
  'cacao-mezclado': 'cacao',
  'maiz-duro': 'maiz',
};
const WORDS = ['lindo', 'barato', 'fresco', 'urgente'];
const BUSY_CANTONS = CANTONS.filter(({ code }) =>
  ['1205', '1211', '1801', '2003'].includes(code),
);

const canton = fc.oneof(
  fc.constantFrom(...BUSY_CANTONS),
  fc.constantFrom(...CANTONS),
);
const shift = fc.integer({ min: -15, max: 15 });
const pointNear = (place, [north, east]) => ({
  lat: (Math.round(place.lat * 100) + north) / 100,
  lng: (Math.round(place.lng * 100) + east) / 100,
});
const words = fc
  .subarray(WORDS, { minLength: 1, maxLength: 2 })
  .map(some => some.join(' '));
const cropId = fc.constantFrom(...Object.keys(FAMILIES));
const maybe = arbitrary =>
  fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);

const anyOrder = fc
  .record({
    kind: fc.constantFrom('sell', 'buy'),
    title: words,
    cropId,
    quantity: fc.constantFrom(1, 64, 100, 1024),
    unit: fc.constantFrom('kg', 'quintal', 't', 'saco'),
    place: canton,
    pin: maybe(fc.tuple(shift, shift)),
  })
  .map(({ place, pin, ...rest }) => ({
    ...rest,
    province: place.province,
    canton: place.code,
    geo: pin ? pointNear(place, pin) : null,
  }));

const position = fc.oneof(
  fc.tuple(canton, fc.tuple(shift, shift)).map(pair => pointNear(...pair)),
  canton.map(({ lat, lng }) => ({ lat, lng })),
  fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  }),
);

const anyFilters = fc
  .record({
    kind: maybe(fc.constantFrom('sell', 'buy')),
    cropId: maybe(cropId),
    family: maybe(fc.constant('cacao')),
    province: maybe(canton.map(place => place.province)),
    minKg: maybe(fc.constantFrom(1, 64, 65, 4536, 100_000, 1_024_000)),
    q: maybe(words),
    radiusKm: maybe(fc.constantFrom(1, 12, 40, 150, 1500, 30_000)),
    position,
  })
  .map(({ position: at, ...filters }) =>
    JSON.parse(JSON.stringify({ ...filters, ...at })),
  );

const passes = (order, filters) =>
  ['kind', 'cropId', 'province'].every(
    key => !filters[key] || order[key] === filters[key],
  ) &&
  (!filters.family || FAMILIES[order.cropId] === filters.family) &&
  (!filters.minKg || order.quantity * KG[order.unit] >= filters.minKg) &&
  (!filters.q ||
    filters.q.split(' ').every(word => order.title.includes(word))) &&
  (!filters.radiusKm || order.metres <= filters.radiusKm * 1000);

const bruteForce = (orders, filters, sort) =>
  orders
    .map(order => ({ ...order, metres: getDistance(filters, pointOf(order)) }))
    .filter(order => passes(order, filters))
    .sort((a, b) => (sort === 'nearest' && a.metres - b.metres) || b.id - a.id);

// The ids are spread over several segments of the index, and the oldest tenth has expired.
const fillMarket = async ({ db, clock, rosa }) => {
  const orders = fc.sample(anyOrder, {
    seed: 1,
    numRuns: COUNT,
    unbiased: true,
  });
  orders.forEach(
    (order, index) =>
      (order.id = String(1 + Math.floor((index * 2.3 * SLOTS) / COUNT))),
  );
  const rest = {
    price: null,
    payRate: null,
    priceUnit: 'kg',
    photos: [],
    description: '',
    contactPhone: '',
  };
  const rowAt = index => ({
    id: orders[index].id,
    ...toNewRow(
      { ...orders[index], ...rest },
      {
        ownerId: rosa.id,
        now: clock.now() - (index < COUNT / 10 ? 60 * DAY : 0),
      },
    ),
  });
  await db.transaction(tx =>
    insertMany(tx, 'orders', {
      count: COUNT,
      rowAt,
      onSaved: rows => listNewOrders(tx, rows),
    }),
  );
  return orders.slice(COUNT / 10);
};

test('every search, page by page and on the map, agrees with checking each order in turn', async t => {
  const market = await startMarket(t);
  const { guest, rosa } = market;
  let orders = await fillMarket(market);
  let ordersCompared = 0;

  const changeOne = async (index, { kind: _kind, ...changes }) => {
    const order = orders[index % orders.length];
    const isClosing = index % 3 === 0;
    const url = `/orders/${order.id}`;
    const { status } = await (isClosing
      ? rosa.post(`${url}/close`)
      : rosa.patch(url, { ...changes, contactPhone: '0990000001' }));
    if (isClosing) orders = orders.filter(each => each !== order);
    // A pin beside the border may be refused.
    else if (status === 200) Object.assign(order, changes);
  };

  const agrees = async (filters, sort, limit, index, changes) => {
    await changeOne(index, changes);
    const expected = bruteForce(orders, filters, sort);
    const query = new URLSearchParams(filters);

    const found = await ordersAt(guest, `${query}&sort=${sort}&limit=${limit}`);
    assert.deepEqual(
      found.map(order => [order.id, order.distanceKm]),
      expected.map(order => [order.id, Math.round(order.metres / 1000)]),
    );

    const { cantons, pins, total } = (await guest.get(`/orders/map?${query}`))
      .body;
    const newest = bruteForce(orders, filters, 'newest');
    assert.equal(total, expected.length);
    assert.deepEqual(
      pins,
      newest
        .filter(order => order.geo)
        .slice(0, 50)
        .map(({ id, geo }) => ({ id, ...geo })),
    );
    for (const { canton: code, count, newestId } of cantons) {
      const there = newest.filter(order => order.canton === code);
      assert.deepEqual([count, newestId], [there.length, there[0].id]);
    }
    ordersCompared += total;
  };

  await fc.assert(
    fc.asyncProperty(
      anyFilters,
      fc.constantFrom('newest', 'nearest'),
      fc.constantFrom(7, 20, 50),
      fc.nat(),
      anyOrder,
      agrees,
    ),
    { seed: 1, numRuns: 80, endOnFailure: true },
  );
  assert.ok(ordersCompared > 5000);
});
