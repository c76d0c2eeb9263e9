import { closest, distance } from 'fastest-levenshtein';
import { CROPS } from '../catalogue.js';
import { readTable, splitList } from '../tables.js';
import { byNames, keyOf } from './cells.js';

const byName = products => byNames(products, each => [each.product]);

const productsOf = publisher =>
  readTable(`import/names/${publisher}`).map(({ crops, ...product }) => ({
    ...product,
    cropIds: splitList(crops),
  }));

const catalogueNames = CROPS.flatMap(({ id, nameEn, nameEs }) =>
  [id, nameEn, nameEs].map(product => ({ product, cropIds: [id] })),
);

const PRODUCTS = {
  mag: byName([...catalogueNames, ...productsOf('mag')]),
  world_bank: byName(productsOf('world_bank')),
  fao: byName(productsOf('fao')),
};

/** What a publisher's product name stands for: `{ cropIds }` and the rest of its row in `names/`. */
export const findProduct = (publisher, name) =>
  PRODUCTS[publisher].get(keyOf(name));

/** The known name that a misspelt or shortened one of the ministry's most likely means, if any is near. */
export const nearMatch = name => {
  const key = keyOf(name);
  const known = [...PRODUCTS.mag.keys()];
  const nearest = closest(key, known);
  const overlaps = other =>
    Math.min(key.length, other.length) > 3 &&
    (other.startsWith(key) || key.startsWith(other));
  const match =
    distance(key, nearest) <= key.length / 3 ? nearest : known.find(overlaps);
  return PRODUCTS.mag.get(match)?.product;
};
