import { refuse } from '../cells.js';
import { isMissing } from '../numbers.js';
import { readPack, splitPackText } from '../packs.js';
import { dateOfMonth, readMonth, readYear } from '../periods.js';
import { farmGateIn, NATIONWIDE, wholesaleAt } from '../places.js';
import { findProduct } from '../products.js';
import { columnLayout } from './columns.js';

const PIECES = ['unidad', 'tallo'];

/** The ministry's layouts differ only in their columns, and in how those give the place and the pack. */
const ministryLayout = ({ placeOf, packCellsOf = row => row, ...layout }) =>
  columnLayout({
    ...layout,
    read: (row, { numbers, today }) => {
      if (row.product === '') refuse('the product is empty');
      const product = findProduct('mag', row.product);
      if (!product) return { unknown: String(row.product) };
      if (product.cropIds.length === 0) return { skipped: 'notCrop' };
      // A dash is the ministry's way to say that there is no price; an empty cell is a slip.
      if (row.price !== '' && isMissing(row.price))
        return { skipped: 'noPrice' };
      const entry = {
        publisher: 'mag',
        where: placeOf(row),
        date: dateOfMonth(readYear(row.year), readMonth(row.month), today),
        price: numbers.positive(row.price, 'price'),
        packed: readPack(packCellsOf(row), numbers),
      };
      const isPiece = product.byThePiece && PIECES.includes(entry.packed.pack);
      entry.cropIds = isPiece ? [product.byThePiece] : product.cropIds;
      return entry;
    },
  });

const PERIOD_AND_PROVINCE = {
  year: ['Año', 'Anio', 'Year'],
  month: ['Mes', 'Month'],
  province: ['Provincia', 'Province'],
};

const SIPA_COLUMNS = {
  ...PERIOD_AND_PROVINCE,
  product: ['Producto'],
  pack: ['Presentación', 'Pres.'],
  unit: ['Unidad de Medida', 'Unidad Medida'],
  price: [
    'Precio Promedio (USD)',
    'Promedio de Precio (USD)',
    'Precio Ponderado (USD)',
    'Precio Promedio Ponderado (USD)',
    'Precio (USD)',
  ],
};

export const sipaWholesale = ministryLayout({
  name: 'SIPA wholesale',
  columns: {
    ...SIPA_COLUMNS,
    market: ['Mercado', 'Bodega', 'Bodega Comercial'],
    weight: ['Cant.', 'Cantidad', 'Equivalencia'],
  },
  placeOf: row => wholesaleAt(row.market, row.province),
});

// Only this layout says "Equivalencia", so a wholesale file that lost its market column is not taken for it.
export const sipaFarmGate = ministryLayout({
  name: 'SIPA farm gate',
  columns: { ...SIPA_COLUMNS, weight: ['Equivalencia'] },
  placeOf: row => farmGateIn(row.province),
});

export const openData = ministryLayout({
  name: 'ministry open data',
  columns: {
    year: ['PP_ANIO'],
    month: ['PP_MES'],
    province: ['DPA_PROVINCIA'],
    product: ['PP_PRODUCTO'],
    pack: ['PP_UNIDAD'],
    price: ['PP_PONDERADO_USD'],
  },
  optional: ['province'],
  placeOf: row => (row.province === '' ? NATIONWIDE : farmGateIn(row.province)),
  packCellsOf: row => splitPackText(row.pack),
});

export const typedIn = ministryLayout({
  name: 'typed-in',
  columns: {
    ...PERIOD_AND_PROVINCE,
    market: ['Mercado', 'Market'],
    product: ['Cultivo', 'Crop'],
    price: ['Precio', 'Price'],
    pack: ['Presentación', 'Pack'],
  },
  placeOf: ({ market, province }) =>
    market === '' ? farmGateIn(province) : wholesaleAt(market, province),
  packCellsOf: row => splitPackText(row.pack),
});
