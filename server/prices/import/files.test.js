import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { FARM_GATE, readPrices, withFile } from '../../testing/prices.js';
import { workbook } from '../../testing/workbooks.js';
import { MAX_FILE_BYTES, readRows } from './rows.js';

const HEADER = FARM_GATE.split(',');
const ROWS = [
  [
    2026,
    'Enero',
    'Manabí',
    'Piña Nacional',
    'Docena',
    65,
    'Libra',
    9.125,
    0.31,
  ],
  [2026, 'Enero', 'Cañar', 'Melón', 'Camión', 1470, 'Libra', 1250.5, 1.875],
];
const PRICES = [
  'melon.mag.farm_gate.canar 2026-01-31 1250.5 camion 666.792',
  'pina-nacional.mag.farm_gate.manabi 2026-01-31 9.125 docena 29.484',
];
const CLEAN = [HEADER, ...ROWS].map(cells => `${cells.join(',')}\n`).join('');

const savedAs = style => {
  const { separator, locale, useGrouping, lineEnd, recase, order } = style;
  const write = cell => {
    const text =
      typeof cell === 'number'
        ? cell.toLocaleString(locale, { useGrouping })
        : recase(cell);
    const isQuoted = style.quoteAll || text.includes(separator);
    return isQuoted ? `"${text}"` : text;
  };
  const [header, ...rows] = [HEADER, ...ROWS].map(cells =>
    order.map(at => write(cells[at])).join(separator),
  );
  const lines = [...style.title, header, ...style.blanks, ...rows];
  return style.bom + lines.join(lineEnd) + (style.endsLine ? lineEnd : '');
};

test('a file gives the same prices however a spreadsheet saved it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        separator: fc.constantFrom(',', ';', '\t', '|'),
        locale: fc.constantFrom('en', 'de', 'fr'),
        useGrouping: fc.boolean(),
        lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
        recase: fc.constantFrom(
          text => text.toUpperCase(),
          text => ` ${text.toLowerCase().normalize('NFD')} `,
        ),
        order: fc.shuffledSubarray([...HEADER.keys()], { minLength: 9 }),
        title: fc.subarray(['Precios al productor, 2026', '', 'Corte: enero']),
        blanks: fc.subarray(['', '  ']),
        bom: fc.constantFrom('', '\ufeff'),
        quoteAll: fc.boolean(),
        endsLine: fc.boolean(),
      }),
      async style => {
        const { prices, refused } = await readPrices(savedAs(style));
        assert.deepEqual([prices, refused.listed], [PRICES, []]);
      },
    ),
    { seed: 3, numRuns: 120 },
  ));

test('a workbook, and two files joined end to end, are read like the plain file', async () => {
  const sheets = { Nacional: [HEADER, ...ROWS] };
  assert.deepEqual((await readPrices(workbook(sheets))).prices, PRICES);
  const { prices, unknown } = await readPrices(CLEAN + CLEAN);
  assert.deepEqual([[...new Set(prices)], unknown], [PRICES, []]);
});

const readTyped = (...prices) =>
  readPrices([
    'Año;Mes;Cultivo;Provincia;Mercado;Precio;Presentación',
    ...prices.map((price, at) => `2026;${at + 1};soya;Loja;;${price};t`),
  ]);

test('a space or an apostrophe is a thousands mark only before three digits', async () => {
  for (const typed of ['1 250,5', "$ 1'250.50", '1\u202f250,50 USD', "'1250.5"])
    assert.match((await readTyped(typed)).prices[0], / 1250.5 tonelada/, typed);
  for (const typed of ["18'50", '25 30'])
    assert.equal(
      (await readTyped(typed)).refused.listed[0].reason,
      `the price "${typed}" is not a number`,
    );
});

test('1.250 is refused unless the other numbers settle the decimal mark', async () => {
  assert.match((await readTyped('1.250', '900,5')).prices[0], / 1250 tonelada/);
  assert.match((await readTyped('1.250', '0.9')).prices[0], / 1.25 tonelada/);
  for (const others of [['900'], ['900,5', '900.5']]) {
    const { refused } = await readTyped('1.250', ...others);
    assert.match(refused.listed[0].reason, /"1.250" can be 1.25 or 1250/);
  }
});

test('accented letters survive wherever the chunks of a long file fall', async () => {
  const names = Array.from({ length: 4000 }, (_, at) => `ñáéíóúñáéíóú${at}`);
  const rows = names.map(name => [name]);
  for (const content of [workbook({ rows }), `${names.join('\n')}\n`]) {
    const read = [];
    await withFile(content, async file => {
      for await (const batch of readRows(file))
        read.push(...batch.rows.map(row => row.cells[0]));
    });
    assert.deepEqual(read, names);
  }
});

test('a file that cannot be read is refused with the cause', async () => {
  const xlsx = await buffer(workbook({ Nacional: [HEADER, ...ROWS] }));
  const damaged = Buffer.from(xlsx);
  damaged[xlsx.indexOf('xl/s0.xml') + 60] += 1;
  const cases = [
    [Buffer.from(CLEAN, 'latin1'), /save it as CSV UTF-8/],
    [Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /save it as CSV UTF-8/],
    [CLEAN.slice(0, -9), /cut off: line 3 ends after 8 of 9 cells/],
    [`${CLEAN}\n2026,Enero,Los `, /cut off: line 5/],
    [CLEAN.slice(0, -6), /cut off: line 3 ends in an unfinished cell/],
    [CLEAN.slice(0, -4), /cut off: line 3 ends in an unfinished cell/],
    [`${CLEAN}2026,"Ene`, /cut off/],
    [xlsx.subarray(0, -40), /cut off, damaged/],
    [damaged, /cut off, damaged/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old .xls/],
    ['<!DOCTYPE html>\n<p>Error</p>\n', /web page/],
    ['', /empty/],
    [[FARM_GATE], /no rows/],
    [['nombre,edad', 'Ana,40'], /no known price layout/],
    [CLEAN.replace('Provincia', 'Zona'), /farm gate.*no column "Provincia"/],
    [CLEAN.replace('(USD/KG)', '(USD)'), /mean the same/],
    [`${CLEAN}${'x'.repeat(70_000)}\n`, /longer than 64 KB/],
  ];
  for (const [content, cause] of cases)
    await assert.rejects(readPrices(content), cause);
});

test('a file past the size limit is refused unread', () =>
  withFile(CLEAN, async file => {
    await truncate(file, MAX_FILE_BYTES + 1);
    await assert.rejects(readRows(file).next(), /larger than 100 MB/);
  }));
