import assert from 'node:assert/strict';
import test from 'node:test';
import { round } from './format.js';
import {
  kgToPounds,
  orderTotal,
  poundsToKg,
  priceIn,
  pricePerKg,
  quantityInKg,
} from './units.js';

test('3 t at $20 a quintal is $1,322.75, or $0.44 a kg', () => {
  const order = { quantity: 3, unit: 't', price: 20, priceUnit: 'quintal' };
  assert.equal(orderTotal(order), 1322.75);
  assert.equal(round(pricePerKg(order), 2), 0.44);
});

test('a quintal is 100 pounds', () => {
  assert.equal(quantityInKg({ quantity: 100, unit: 'quintal' }), 4536);
  assert.equal(poundsToKg(100), 45.36);
  assert.equal(kgToPounds(poundsToKg(43)), 43);
});

test('a pack converts only with a stated weight', () => {
  const boxes = { quantity: 10, unit: 'caja', price: 0.5, priceUnit: 'kg' };
  assert.deepEqual(
    [quantityInKg(boxes), orderTotal(boxes), priceIn(2, 'caja')],
    [null, null, null],
  );
  const weighed = { ...boxes, packKg: 20 };
  assert.deepEqual(
    [quantityInKg(weighed), orderTotal(weighed), priceIn(2, 'caja', 20)],
    [200, 100, 40],
  );
  assert.equal(orderTotal({ ...boxes, priceUnit: 'caja' }), 5);
});

test('a rent, and a price yet to be agreed, have no total', () => {
  assert.equal(
    orderTotal({ quantity: 5, unit: 'ha', price: 900, priceUnit: 'year' }),
    null,
  );
  assert.equal(
    orderTotal({ quantity: null, unit: null, price: 40, priceUnit: 'ha' }),
    null,
  );
  assert.equal(
    orderTotal({ quantity: 5, unit: 't', price: null, priceUnit: 't' }),
    null,
  );
});
