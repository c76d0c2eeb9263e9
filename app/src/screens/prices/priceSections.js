import { isEcuadorian, isLocal } from '@feria/domain/priceSeries';

// Ecuador's leading crops. Without them the list would open on whatever begins with an A.
const MAIN_CROPS = [
  'arroz-cascara-largo',
  'banano-cavendish-spot',
  'cacao-ccn51',
  'maiz-duro',
  'palma-de-aceite',
  'papa-superchola',
  'platano-barraganete',
];

// A crop goes under the first heading that takes it.
const SECTIONS = {
  localFarms: (crop, province) =>
    isLocal(crop, province) && crop.level === 'farm_gate',
  localMarkets: isLocal,
  main: crop => MAIN_CROPS.includes(crop.id),
  national: crop => crop.source === 'national',
  yearly: isEcuadorian,
  abroad: () => true,
};

const NAMES = Object.keys(SECTIONS);

/** The crops that have a price, as `{ id, members }` from the nearest to the farthest from a province. */
export const sectionsOf = (crops, province) => {
  const priced = crops.filter(crop => crop.sourceSeries);
  const sectionOf = crop => NAMES.find(name => SECTIONS[name](crop, province));
  return NAMES.map(id => ({
    id,
    members: priced.filter(crop => sectionOf(crop) === id),
  }));
};
