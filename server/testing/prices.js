import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { collectPrices } from '../prices/import/collect.js';
import { importFile } from '../prices/import/importFile.js';
import { loadAllSeries, loadPoints } from '../prices/store.js';

export const FARM_GATE =
  'Año,Mes,Provincia,Producto,Presentación,Equivalencia,Unidad de Medida,Precio Promedio (USD),Precio Promedio (USD/KG)';

/** Runs `work(file)` on a temporary file that holds `content`: text, bytes or a stream. */
export const withFile = async (content, work) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'feria-prices-'));
  try {
    const file = path.join(folder, 'prices');
    await writeFile(file, content);
    return await work(file);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};

const importContent = (context, content, options) =>
  withFile(content, file => importFile(context, file, options));

const typedRow = ({
  cropId,
  month,
  price,
  province = 'Nacional',
  market = '',
  pack = 'quintal',
  pounds,
}) =>
  [
    ...month.split('-'),
    cropId,
    province,
    market,
    price.toFixed(4),
    pounds ? `${pack} de ${pounds} lb` : pack,
  ].join(',');

/** A file in the typed-in layout. A price's `month` is YYYY-MM, and its `province` a code or a name. */
export const typedFile = prices =>
  ['Año,Mes,Cultivo,Provincia,Mercado,Precio,Presentación']
    .concat(prices.map(typedRow), '')
    .join('\n');

export const importPrices = (context, prices, options) =>
  importContent(context, typedFile(prices), options);

/** What the importer reads from a file, or from a list of its lines, with each price as a line of text. */
export const readPrices = async content => {
  const { crops, ...rest } = await withFile(
    Array.isArray(content) ? `${content.join('\n')}\n` : content,
    file => collectPrices(file, { today: '2027-01-06', onProgress: () => {} }),
  );
  const prices = [...crops.values()]
    .flatMap(ofCrop => [...ofCrop.values()])
    .flatMap(({ id, rows }) =>
      rows.map(row =>
        [id, row.date, row.price, row.pack, row.packKg].join(' '),
      ),
    );
  return { prices: prices.sort(), ...rest };
};

/** Every series' shown points, by its id. */
export const shownPoints = async db => {
  const points = {};
  for (const series of await loadAllSeries(db))
    points[series.id] = await loadPoints(db, series);
  return points;
};
