import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FARM_GATE, readPrices } from '../../testing/prices.js';
import { workbook } from '../../testing/workbooks.js';

test('SIPA farm gate: a price per pack, dated on the last day of its month', async () => {
  const { prices } = await readPrices([
    FARM_GATE,
    '2024,Febrero,Los Rios,Cacao Ccn51 Almendra Seca,Quintal,100,Libra,200,9',
    '2024,Marzo,Carchi,Papa Súper Chola,Malla,25,Kilogramo,12.5,9',
    '2024,Marzo,Esmeraldas,Palma de Aceite,Tonelada Métrica,2200,Libra,170,9',
    '2024,Marzo,Azuay,Brócoli,Kilogramo,2.2,Libra,0.3,9',
  ]);
  assert.deepEqual(prices, [
    'brocoli.mag.farm_gate.azuay 2024-03-31 0.3 kilogramo 1',
    'cacao-ccn51.mag.farm_gate.losrios 2024-02-29 200 quintal 45.36',
    'palma-de-aceite.mag.farm_gate.esmeraldas 2024-03-31 170 tonelada 1000',
    'papa-superchola.mag.farm_gate.carchi 2024-03-31 12.5 malla 25',
  ]);
});

test('SIPA wholesale: a workbook with titles, several sheets and shifting spellings', async () => {
  const header = (market = 'Mercado') =>
    `,Año,Mes,${market},Provincia,Producto,Pres.,Cant.,Unidad Medida,Promedio de Precio (USD)`.split(
      ',',
    );
  const row = (month, market, product, price) => [
    ...['', 2026, month, market, 'Pichincha', product],
    ...['Quintal', 100, 'Libra', price],
  ];
  const title = [[], ['', 'Precios de mercados'], ['', 'Corte:', 2026], []];
  const { prices, sheets, refused } = await readPrices(
    workbook({
      Índice: [['Contenido']],
      Mercados: [
        ...title,
        header(),
        row('Enero', 'Quito  MMQ-EP', 'Papa Superchola', 20.125),
        row('Febrero', 'Quito  Mmq-Ep', 'Papa Súper Chola', 21),
        ['', 'Fuente: Ministerio de Agricultura'],
      ],
      Bodegas: [
        ...title,
        header('Bodega'),
        row('Enero', 'Bodegas comerciales - Pichincha', 'Lenteja', 60),
        row('Febrero', 'Bodegas comerciales - Pichincha', 'Lenteja', 0),
      ],
    }),
  );
  assert.deepEqual(prices, [
    'lenteja.mag.wholesale.17-bodegasdequito 2026-01-31 60 quintal 45.36',
    'papa-superchola.mag.wholesale.17-quito 2026-01-31 20.125 quintal 45.36',
    'papa-superchola.mag.wholesale.17-quito 2026-02-28 21 quintal 45.36',
  ]);
  assert.deepEqual(
    sheets.map(sheet => sheet.layout),
    [undefined, 'SIPA wholesale', 'SIPA wholesale'],
  );
  const [{ sheet, line }] = refused.listed;
  assert.deepEqual([sheet, line], ['Bodegas', 7]);
});

test('open data: the weight is in the pack, and a province is optional', async () => {
  const header = '\ufeffPP_ANIO;PP_MES;PP_PRODUCTO;PP_UNIDAD;PP_PONDERADO_USD';
  const nationwide = await readPrices([
    header,
    '2020;Enero;Arroz Cáscara ;Saca aprox. 200 lb;30.00',
    '2020;Enero;Soya;Quintal ;25.00',
    '2020;Febrero;Soya;Quintal;-',
    '2020;Enero;Leche Cruda;Litro;0.40',
  ]);
  assert.deepEqual(nationwide.prices, [
    'arroz-cascara.mag.farm_gate.ecuador 2020-01-31 30 saca 90.72',
    'soya.mag.farm_gate.ecuador 2020-01-31 25 quintal 45.36',
  ]);
  assert.deepEqual(nationwide.skipped, {
    notCrop: 1,
    noPrice: 1,
    otherMeasure: 0,
    unknown: 0,
  });

  const byProvince = await readPrices([
    `${header};DPA_PROVINCIA`,
    '2026;Enero;Soya;Quintal;25.00;9',
  ]);
  assert.deepEqual(byProvince.prices, [
    'soya.mag.farm_gate.guayas 2026-01-31 25 quintal 45.36',
  ]);
});

test('Pink Sheet: mixed units and missing months, with no oils', async () => {
  const { prices, refused } = await readPrices(
    workbook({
      Hidden: [],
      'Monthly Prices': [
        ['Commodity price data'],
        ['', 'Palm oil', 'Coffee, Arabica', 'Maize'],
        [],
        ['', '($/mt)', '($/kg)', '($/mt)'],
        ['', 'PALM_OIL', 'COFFEE_ARABIC', 'MAIZE'],
        ['2026M03', 1000, 7.5, '…'],
        ['2026M04', 1000, 0, 210],
      ],
    }),
  );
  assert.deepEqual(prices, [
    'cafe-arabigo-oro.world_bank.world.nuevayorkyhamburgo 2026-03-31 7.5 kilogramo 1',
    'maiz-duro.world_bank.world.estadosunidos 2026-04-30 210 tonelada 1000',
  ]);
  assert.match(refused.listed[0].reason, /price of "Coffee, Arabica" "0"/);
});

test('FAOSTAT: only annual dollar prices of single crops', async () => {
  const row = (area, element, item, months = 'Annual value') =>
    `"PP","${area}","Producer Price (${element})","${item}","2021","${months}","900","A"`;
  const { prices, skipped } = await readPrices([
    'Domain Code,Area,Element,Item,Year,Months,Value,Flag',
    row('Peru', 'USD/tonne', 'Ginger, raw'),
    row('Peru', 'LCU/tonne', 'Asparagus'),
    row('Peru', 'USD/tonne', 'Asparagus', 'March'),
    row('Peru', 'USD/tonne', 'Carrots and turnips'),
    row('Ecuador', 'USD/tonne', 'Tea leaves'),
    row('Colombia', 'USD/tonne', 'Sugar cane'),
  ]);
  assert.deepEqual(prices, [
    'jengibre.fao.farm_gate.peru 2021-12-31 900 tonelada 1000',
  ]);
  assert.deepEqual([skipped.otherMeasure, skipped.noPrice], [2, 0]);
});

test('typed-in: by name or id, and a month under way is dated today', async () => {
  const { prices } = await readPrices([
    'Año,Mes,Cultivo,Provincia,Mercado,Precio,Presentación',
    '2027,1,Cacao CCN-51 seco,Los Ríos,,$142.50,qq',
    '2026,dic,yuca,Santo Domingo,,30,saco de 130 lb',
    '2026,12,Papa superchola,Pichincha,Quito,21,Saco 50kg',
    '2026,12,maiz-duro,Nacional,,16.35,quintal',
  ]);
  assert.deepEqual(prices, [
    'cacao-ccn51.mag.farm_gate.losrios 2027-01-06 142.5 quintal 45.36',
    'maiz-duro.mag.farm_gate.ecuador 2026-12-31 16.35 quintal 45.36',
    'papa-superchola.mag.wholesale.17-quito 2026-12-31 21 saco 50',
    'yuca.mag.farm_gate.santodomingodelostsachilas 2026-12-31 30 saco 58.968',
  ]);
});

test('a row that cannot be right is refused with its line and reason', async () => {
  const cases = [
    ['2026,Enero,Loja,Yuca,Saco,100,Libra,0,0', /price "0" must be above 0/],
    ['2026,Enero,Loja,Yuca,Saco,100,Libra,-4,0', /must be above 0/],
    ['2026,Enero,Loja,Yuca,Saco,100,Libra,,0', /price is empty/],
    ['2026,Enero,Loja,Yuca,Saco,100,Libra,#DIV/0!,0', /not a number/],
    ['2026,Enero,Loja,Yuca,Saco,100,Libra,18,5,0,4', /more cells/],
    ['2026,Enero,Loja,Yuca,Saco,,Libra,9,0', /"Saco" has no weight/],
    ['2026,Enero,Loja,Yuca,Saco,4,Litro,9,0', /not in pounds or kilograms/],
    ['2026,Enero,Peru,Yuca,Saco,100,Libra,9,0', /"Peru" is not a province/],
    ['2026,13,Loja,Yuca,Saco,100,Libra,9,0', /"13" is not a month/],
    ['26,Enero,Loja,Yuca,Saco,100,Libra,9,0', /"26" is not a year/],
    ['2027,Febrero,Loja,Yuca,Saco,100,Libra,9,0', /2027-02 is in the future/],
  ];
  const { prices, refused } = await readPrices([
    '"A title\non two lines"',
    FARM_GATE,
    ...cases.map(([row]) => row),
  ]);
  assert.deepEqual(prices, []);
  cases.forEach(([, reason], at) => {
    assert.equal(refused.listed[at].line, at + 4);
    assert.match(refused.listed[at].reason, reason);
  });
});
