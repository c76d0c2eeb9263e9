import { fold } from '@feria/domain/text';
import { KG_PER_POUND, KG_PER_UNIT, poundsToKg } from '@feria/domain/units';
import { keyOf, quote, refuse, remembering } from './cells.js';

const MAX_NAME_LENGTH = 30;

const SPELLINGS = new Map([
  ['carton', 'cartón'],
  ['kg', 'kilogramo'],
  ['kilo', 'kilogramo'],
  ['kilos', 'kilogramo'],
  ['kilogramos', 'kilogramo'],
  ['lb', 'libra'],
  ['lbs', 'libra'],
  ['libras', 'libra'],
  ['metros cubicos', 'metro cúbico'],
  ['qq', 'quintal'],
  ['t', 'tonelada'],
  ['tm', 'tonelada'],
  ['tallos', 'tallo'],
  ['tonelada metrica', 'tonelada'],
]);

export const KILOGRAM = { pack: 'kilogramo', packKg: KG_PER_UNIT.kg };
export const TONNE = { pack: 'tonelada', packKg: KG_PER_UNIT.t };

// The ministry prints 2.2 and 2,200 pounds beside these, which would put their prices 0.2% out.
const METRIC = new Map([KILOGRAM, TONNE].map(each => [each.pack, each]));

const USUAL_KG = new Map([
  ['quintal', KG_PER_UNIT.quintal],
  ['libra', KG_PER_POUND],
]);

const packName = remembering(cell => {
  const name = fold(String(cell));
  return SPELLINGS.get(name) ?? name;
});

const cachedPoundsToKg = remembering(poundsToKg);

const toKg = (weight, unit) => {
  if (packName(unit) === 'libra') return cachedPoundsToKg(weight);
  if (packName(unit) === 'kilogramo') return weight;
  return refuse(`the weight is in ${quote(unit)}, not in pounds or kilograms`);
};

/** `{ pack, packKg }` from the cells that hold a pack's name, its weight and the weight's unit. */
export const readPack = ({ pack: printed, weight, unit }, numbers) => {
  const pack = packName(printed);
  if (METRIC.has(pack)) return METRIC.get(pack);
  if (keyOf(printed) === '' || pack.length > MAX_NAME_LENGTH)
    refuse(`${quote(printed)} is not the name of a pack`);
  const packKg =
    weight === ''
      ? USUAL_KG.get(pack)
      : toKg(numbers.positive(weight, 'weight'), unit);
  return packKg
    ? { pack, packKg }
    : refuse(`the pack ${quote(printed)} has no weight`);
};

/** The same three cells, from one text such as "Saca aprox. 200 lb". */
export const splitPackText = remembering(cell => {
  const [, pack = cell, weight = '', unit] =
    /^(\D+?) (?:aprox\.? ?|de )?(\d[\d.,]*) ?(\p{L}+)\.?$/iu.exec(
      String(cell).replace(/\s+/g, ' '),
    ) ?? [];
  return { pack, weight, unit };
});
