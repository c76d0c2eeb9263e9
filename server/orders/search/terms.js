// An order is filed under terms: its words, and tags such as `crop:maiz-duro`. A search is a list of clauses, each
// a list of terms of which an order must have one.
import { KINDS, ORDER_KINDS } from '@feria/domain/orderKinds';
import { maskPhones } from '@feria/domain/phones';
import { CANTONS, namesOf, PROVINCES } from '@feria/domain/places';
import { squash } from '@feria/domain/text';
import { CROPS } from '../../prices/catalogue.js';
import { stem, wordsOf } from './words.js';

const kindTerm = kind => `kind:${kind}`;
const cropTerm = id => `crop:${id}`;
const placeTerm = code => `in:${code}`;

// Volumes are filed by powers of two, so a minimum leaves only one band to check order by order.
const TOP_BAND = 37;
const bandOf = kg => Math.max(0, Math.floor(Math.log2(kg)));
const bandTerm = band => `kg:${band}`;

export const termsOf = (order, kg) => [
  kindTerm(order.kind),
  placeTerm(order.province),
  placeTerm(order.canton),
  ...(order.cropId ? [cropTerm(order.cropId)] : []),
  ...(kg ? [bandTerm(bandOf(kg))] : []),
  // A guest who could search for a phone could test guesses against a masked one.
  ...new Set(
    wordsOf(maskPhones(`${order.title} / ${order.description}`)).map(stem),
  ),
];

const groupTerms = entries => {
  const groups = new Map();
  for (const [keys, term] of entries)
    for (const key of new Set(keys))
      groups.set(key, [...(groups.get(key) ?? []), term]);
  return key => groups.get(key) ?? [];
};

const keysOf = names => names.flatMap(name => [...wordsOf(name), squash(name)]);

const kindsOf = groupTerms(
  KINDS.map(kind => [[kind, ORDER_KINDS[kind].filter], kindTerm(kind)]),
);
const cropsOf = groupTerms(
  CROPS.map(crop => [[crop.family], cropTerm(crop.id)]),
);
const cropsNamed = groupTerms(
  CROPS.map(crop => [
    keysOf([crop.nameEs, crop.nameEn, ...crop.aliases]).map(stem),
    cropTerm(crop.id),
  ]),
);
// Place names have no plural: "piña" must not find everything in Piñas.
const placesNamed = groupTerms(
  [...PROVINCES, ...CANTONS].map(place => [
    keysOf(namesOf(place)),
    placeTerm(place.code),
  ]),
);

const wordClauses = q => {
  const words = [...new Set(wordsOf(q))];
  // Text with nothing to look for finds nothing.
  if (words.length === 0) return [[]];
  return words.map(word => [
    stem(word),
    ...cropsNamed(stem(word)),
    ...placesNamed(word),
  ]);
};

const bandsFrom = minKg =>
  Array.from({ length: TOP_BAND - bandOf(minKg) }, (_, i) =>
    bandTerm(bandOf(minKg) + i),
  );

/** The narrowest clauses come first, since a search stops at one that leaves nothing. */
export const clausesFor = ({
  kind,
  cropId,
  family,
  province,
  canton,
  minKg,
  q,
}) =>
  [
    canton && [placeTerm(canton)],
    cropId && [cropTerm(cropId)],
    family && cropsOf(family),
    province && [placeTerm(province)],
    kind && kindsOf(kind),
    ...(q?.trim() ? wordClauses(q) : []),
    minKg && bandsFrom(minKg),
  ].filter(Boolean);
