import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importFile } from '../prices/import/importFile.js';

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

export const importContent = (context, content, options) =>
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
