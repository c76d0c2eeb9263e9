import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {
  needsSharedFiles,
  readSharedCsv,
} from '../server/testing/sharedFiles.js';
import { formatPhone, maskPhones, parsePhone } from './phones.js';

const CODES = {
  required: 'required',
  landline: 'phone_landline',
  too_short: 'phone_too_short',
  not_a_mobile: 'phone_not_mobile',
  foreign: 'phone_foreign',
};

const nineDigits = fc.integer({ min: 100_000_000, max: 999_999_999 });

test('every row of phones.csv', needsSharedFiles, () => {
  const rows = readSharedCsv('ecuador/phones.csv');
  assert.ok(rows.length > 50);
  for (const row of rows) {
    const typed = JSON.parse(`"${row.typed}"`);
    const { phone, error } = parsePhone(typed);
    assert.equal(
      phone ?? error,
      row.stored || CODES[row.refused_because],
      row.typed,
    );
    if (phone) assert.doesNotMatch(maskPhones(typed), /\d/, row.typed);
  }
});

test('a mobile is read however it was typed or pasted', () => {
  const forms = [
    '0900000042',
    '90 000 0042',
    '+593 (0)90-000-0042',
    'Telf. 00593 900000042',
    '\u202a593900000042\u202c',
    '＋５９３ ９００－０００－０４２',
  ];
  for (const typed of forms)
    assert.deepEqual(
      parsePhone(typed),
      { phone: '+593900000042', isMobile: true },
      typed,
    );
});

test('each kind of wrong number has its own error', () => {
  const cases = {
    ' ': 'required',
    '0900 000': 'phone_too_short',
    '03 200 0000': 'phone_landline',
    '+56 9 0000 0000': 'phone_foreign',
    '090000004200': 'phone_not_mobile',
    '09OOOOOO42': 'phone_not_mobile',
  };
  for (const [typed, error] of Object.entries(cases))
    assert.deepEqual(parsePhone(typed), { error }, typed);
});

test('the full form of a number that is no mobile is accepted, and flagged', () => {
  assert.deepEqual(parsePhone('+593 100 000 000'), {
    phone: '+593100000000',
    isMobile: false,
  });
});

test('a stored number reads back from its display form', () => {
  assert.equal(formatPhone('+593900000042'), '090 000 0042');
  fc.assert(
    fc.property(
      nineDigits,
      digits =>
        parsePhone(formatPhone(`+593${digits}`)).phone === `+593${digits}`,
    ),
    { seed: 1 },
  );
});

test('a mobile is masked wherever it stands and however it is spaced', () => {
  const gaps = fc.array(
    fc.constantFrom('', '', ' ', '-', '.', ' - ', '\u200b'),
    { minLength: 9, maxLength: 9 },
  );
  const prefix = fc.constantFrom('0', '+593', '593', '+593 0');
  const before = fc.constantFrom(
    'Llame al ',
    '20 qq ',
    'a $25 ',
    'desde el 09-01-2027 ',
    'wa.me/',
    '$ 1.250 ',
    'a 95 ',
    'lote 9 ',
    'son 900 ',
  );
  fc.assert(
    fc.property(
      before,
      prefix,
      fc.integer({ min: 9e8, max: 1e9 - 1 }),
      gaps,
      (words, start, digits, between) => {
        const typed =
          start +
          [...String(digits)].map((digit, i) => between[i] + digit).join('');
        assert.equal(
          maskPhones(`${words}${typed}, 50 sacos`),
          `${words}••••••••••, 50 sacos`,
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('landlines, foreign numbers and a second number are masked too', () => {
  const texts = [
    '(03) 200-0000',
    '+57 300 000 0000',
    '0900000041/0900000042',
    '0900000041 0900000042',
    '09000000410900000042',
    '900 000 042',
    '090/000/0042',
    '090_000_0042',
  ];
  for (const text of texts) assert.doesNotMatch(maskPhones(text), /\d/, text);
});

test('prices, quantities and dates stay', () => {
  const texts = [
    '100 quintales a $25,50, total $2.550,00',
    'Finca en $1.000.000 o $ 950 000 000',
    '2500000 kg, o 12.500.000 libras',
    'Desde el 09-01-2027 10:30 hasta 2027-03-09 07:00',
    '05/03/2027 08:00 y 02.03.2027 1500 cajas',
    'Sacos de 90 95 98 100 libras',
    '0.95 1.05 1.15 1.25 el kilo',
    'Cosecha 2026-2027, CCN-51, abono 10-30-10',
    '1.050.000 120 sacos, el 09/01/27 1500 más',
    'Horario 07.00 - 12.00 - 14.00',
    'Novillos de 900 950 980 kg, o 912-934-987 Libras',
    'Salieron 95 100 80 60 cajas y 950/875/800 qq',
    'Precios por saco: 95 100 90 85',
    'Ferias el 9 10 11 12 13 de marzo',
    '① １００ quintales ② ２５００００ kg',
  ];
  for (const text of texts) assert.equal(maskPhones(text), text);
});

test('a phone is masked in keycaps or with odd marks, and an ISO date before figures stays', () => {
  const keycaps = '0991234567'.replace(/\d/g, '$&\ufe0f\u20e3');
  for (const text of [
    keycaps,
    '099,123,4567',
    '099·123·4567',
    '099−123−4567',
    '099|123|4567',
    '099    123    4567',
  ])
    assert.doesNotMatch(maskPhones(text), /\d/);
  assert.equal(maskPhones('2027-01-09 1500 2000'), '2027-01-09 1500 2000');
});

test('a phone is masked in full-width, bold or circled digits', () => {
  for (const phone of [
    '０９９－１２３－４５６７',
    '𝟎𝟗𝟗 𝟏𝟐𝟑 𝟒𝟓𝟔𝟕',
    '⓪⑨⑨①②③④⑤⑥⑦',
    '099１２３4567',
  ])
    assert.equal(maskPhones(`50 m² al ${phone}…`), '50 m² al ••••••••••…');
});

test('a circled bullet is no digit of the phone or the figure beside it', () => {
  assert.equal(
    maskPhones('①50 qq al ②099 123 4567③'),
    '①50 qq al ②••••••••••③',
  );
});

test('a mobile without its 0 is masked in each usual grouping, even before a unit', () => {
  const phones = [
    '99 123 45 67',
    '991-23-45-67',
    '99 123 4567',
    '9 9123 4567',
    '991 234 567',
    '991 250 345',
    '900950980',
    '0900 950 980',
    '+593 900 950 980',
  ];
  for (const phone of phones)
    assert.equal(maskPhones(`Al ${phone} cajas`), 'Al •••••••••• cajas');
  assert.equal(maskPhones('900 950 980 Cajabamba'), '•••••••••• Cajabamba');
});
