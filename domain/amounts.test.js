import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {
  needsSharedFiles,
  readSharedCsv,
} from '../server/testing/sharedFiles.js';
import {
  amountText,
  fromCents,
  parseAmount,
  QUANTITY,
  toCents,
} from './amounts.js';
import { formatMoney } from './format.js';

test('every row of amounts.csv', needsSharedFiles, () => {
  const rows = readSharedCsv('ecuador/amounts.csv');
  assert.ok(rows.length > 25);
  for (const row of rows) {
    const { value, error } = parseAmount(row.typed_price);
    const expected = row.value ? Number(row.value) : row.refused_because;
    assert.equal(
      value ?? error.replace(/^(amount|price)_/, ''),
      expected,
      row.typed_price,
    );
  }
});

test('a decimal comma and a decimal point mean the same', () => {
  const cases = {
    '18,5': 18.5,
    18.5: 18.5,
    '$ 3.400,25': 3400.25,
    '3,400.25 usd': 3400.25,
    '12 500,5': 12500.5,
    '0,500': 0.5,
  };
  for (const [typed, value] of Object.entries(cases))
    assert.deepEqual(parseAmount(typed), { value }, typed);
});

test('a mark before three digits is asked about, with the readings that could be saved', () => {
  const error = 'amount_ambiguous';
  assert.deepEqual(parseAmount('2.000', QUANTITY), {
    error,
    readings: [2000, 2],
  });
  assert.deepEqual(parseAmount('$1,750'), { error, readings: [1750, 1.75] });
  assert.deepEqual(parseAmount('1.755'), { error, readings: [1755] });
});

test('blank is no amount, and each wrong amount has its own error', () => {
  for (const blank of ['', '  ', null, undefined])
    assert.deepEqual(parseAmount(blank), { value: null });
  const cases = [
    [0, 'amount_not_positive'],
    ['-0,5', 'amount_not_positive'],
    [1_000_000.01, 'price_too_large'],
    [Infinity, 'price_too_large'],
    [0.001, 'amount_too_many_decimals'],
    ['3.400.25', 'amount_not_a_number'],
    ['20 30', 'amount_not_a_number'],
    [',', 'amount_not_a_number'],
  ];
  for (const [typed, error] of cases)
    assert.deepEqual(parseAmount(typed), { error }, String(typed));
});

test('any stored amount survives its field, its display form and the database, in both languages', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000_000 }),
      fc.constantFrom('es', 'en'),
      (cents, language) => {
        const value = fromCents(cents);
        for (const typed of [
          value,
          amountText(value, language),
          formatMoney(value, language),
        ])
          assert.deepEqual(parseAmount(typed), { value });
        assert.equal(toCents(value), cents);
      },
    ),
    {
      seed: 1,
      numRuns: 2000,
      examples: [
        [125_050, 'es'],
        [125_050, 'en'],
        [200_000, 'es'],
      ],
    },
  );
});
