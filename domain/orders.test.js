import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { errorText } from './errors/index.js';
import { KINDS } from './orderKinds.js';
import { readOrder } from './orders.js';
import { actionsFor, statusAt } from './orderStates.js';

const FORM = {
  kind: 'sell',
  title: '  Cacao\n seco ',
  cropId: 'cacao-ccn51',
  quantity: '100',
  unit: 'quintal',
  price: '25,5',
  province: '12',
  canton: '1205',
  contactPhone: '090 000 0001',
};

const read = changes => readOrder({ ...FORM, ...changes }).order;
const pick = (order, ...keys) => keys.map(key => order[key]);

test('a form is read as its writer meant it', () => {
  assert.deepEqual(readOrder(FORM).errors, {});
  assert.deepEqual(
    pick(
      read(),
      'title',
      'quantity',
      'price',
      'priceUnit',
      'contactPhone',
      'geo',
    ),
    ['Cacao seco', 100, 25.5, 'quintal', '+593900000001', null],
  );
  assert.equal(read({ price: '' }).price, null);
  assert.equal(
    read({ unit: 'caja', packKg: '43', packUnit: 'lb' }).packKg,
    19.5048,
  );
  assert.equal(read({ packKg: '43' }).packKg, null);
});

test('each kind keeps only its own fields, and has its own default unit', () => {
  const filled = { unit: '', payRate: '20', startDate: '2027-02-01' };
  const ownFields = kind =>
    pick(
      read({ ...filled, kind }),
      'quantity',
      'unit',
      'price',
      'payRate',
      'priceUnit',
      'startDate',
    );
  assert.deepEqual(ownFields('rent_land'), [
    100,
    'ha',
    25.5,
    null,
    'month',
    null,
  ]);
  assert.deepEqual(ownFields('rent_equipment'), [
    null,
    null,
    25.5,
    null,
    'hour',
    null,
  ]);
  assert.deepEqual(ownFields('job'), [
    null,
    null,
    null,
    20,
    'day',
    '2027-02-01',
  ]);
});

test('each wrong field gets its own error, with a text', () => {
  const cases = [
    [{ kind: undefined }, { kind: 'required' }],
    [
      { cropId: '', quantity: '', title: ' ' },
      { cropId: 'required', quantity: 'required', title: 'required' },
    ],
    [
      { price: '0', contactPhone: '123' },
      { price: 'amount_not_positive', contactPhone: 'phone_too_short' },
    ],
    [{ quantity: '2.000' }, { quantity: 'amount_ambiguous' }],
    [{ unit: 'ha' }, { unit: 'unit_not_allowed' }],
    [
      { kind: 'job', priceUnit: 'kg', startDate: '2027-02-30' },
      { priceUnit: 'unit_not_allowed', startDate: 'date_invalid' },
    ],
    [{ unit: 'caja', priceUnit: 'saco' }, { priceUnit: 'two_packs' }],
    [{ unit: 'saco', packKg: 4536 }, { packKg: 'pack_too_heavy' }],
    [{ canton: '1701' }, { canton: 'canton_not_in_province' }],
    [{ geo: { lat: 0, lng: 0 } }, { geo: 'pin_outside_ecuador' }],
    [{ photos: Array(7).fill('x') }, { photos: 'order_too_many_photos' }],
    [
      { title: 'a'.repeat(101), description: 'a'.repeat(2001) },
      { title: 'title_too_long', description: 'description_too_long' },
    ],
  ];
  for (const [changes, errors] of cases) {
    assert.deepEqual(readOrder({ ...FORM, ...changes }).errors, errors);
    for (const code of Object.values(errors))
      assert.notEqual(errorText(code, 'es'), errorText('invalid', 'es'));
  }
  assert.deepEqual(readOrder({ ...FORM, title: '🌽'.repeat(100) }).errors, {});
});

test('what the form accepts, the server accepts unchanged', () => {
  const amount = fc.constantFrom('', '7', '1.250,50', '0,29', '999');
  const unit = fc.constantFrom('', 'kg', 't', 'caja', 'ha', 'day');
  const form = fc.record({
    kind: fc.constantFrom(...KINDS),
    quantity: amount,
    price: amount,
    payRate: amount,
    packKg: amount,
    packUnit: fc.constantFrom('kg', 'lb'),
    unit,
    priceUnit: unit,
    geo: fc.constantFrom(null, { lat: -0.745_55, lng: -90.315 }),
  });
  fc.assert(
    fc.property(form, changes => {
      const { order, errors } = readOrder({ ...FORM, ...changes });
      fc.pre(Object.keys(errors).length === 0);
      assert.deepEqual(readOrder(order), { order, errors });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the table of states gives each person their buttons', () => {
  assert.deepEqual(actionsFor('open', 'owner'), [
    'edit',
    'request',
    'close',
    'delete',
  ]);
  assert.deepEqual(actionsFor('pending_completion', 'counterparty'), [
    'confirm',
    'decline',
  ]);
  assert.deepEqual(actionsFor('closed', 'owner'), ['repost', 'delete']);
  assert.deepEqual(actionsFor('closed', 'visitor'), []);
});

test('only an open order expires', () => {
  const at = (status, now) => statusAt({ status, expiresAt: 100 }, now);
  assert.deepEqual(
    [at('open', 99), at('open', 100), at('pending_completion', 100)],
    ['open', 'closed', 'pending_completion'],
  );
});

test('equipment sent with a unit and no price unit is priced per that unit', () => {
  const { order } = readOrder({
    kind: 'rent_equipment',
    price: 80,
    unit: 'day',
  });
  assert.deepEqual([order.unit, order.priceUnit], [null, 'day']);
});
