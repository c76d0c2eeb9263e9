import { CROP_CATEGORIES } from '@feria/domain/cropCategories';
import { kgPer, poundsToKg } from '@feria/domain/units';
import { readTable, splitList } from './tables.js';

/** Every crop: `{ id, nameEs, nameEn, category, family, unit, kgPerUnit, aliases }`. */
export const CROPS = CROP_CATEGORIES.flatMap(category =>
  readTable(`catalogue/${category}`).map(({ boxLb, aliases, ...crop }) => ({
    ...crop,
    category,
    kgPerUnit: kgPer(crop.unit, poundsToKg(Number(boxLb))),
    aliases: splitList(aliases),
  })),
);

const BY_ID = new Map(CROPS.map(crop => [crop.id, crop]));

export const cropById = id => BY_ID.get(id);
