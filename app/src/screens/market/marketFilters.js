import { parseAmount, QUANTITY } from '@feria/domain/amounts';
import { cantonByCode } from '@feria/domain/places';
import { quantityInKg } from '@feria/domain/units';

/** A `crop` filter is a crop's id, or this and a family's. */
export const FAMILY = 'family:';

/** `place` is the code of a province or of a canton, and `minimum` is as typed. */
export const NO_FILTERS = {
  kind: '',
  crop: '',
  place: '',
  minimum: '',
  minimumUnit: 'quintal',
  radiusKm: '',
};

export const minimumOf = ({ minimum, minimumUnit }) => ({
  quantity: parseAmount(minimum, QUANTITY).value,
  unit: minimumUnit,
});

const minimumKg = filters => quantityInKg(minimumOf(filters));

/** How many of the sheet's filters narrow the list. */
export const countFilters = (filters, position) =>
  [
    filters.crop,
    filters.place,
    minimumKg(filters),
    position && filters.radiusKm,
  ].filter(Boolean).length;

/** The filters as the server takes them. Her position goes with them only to sort or to limit by distance. */
export const toQuery = (filters, { words, position, sort }) => {
  const { kind, crop, place, radiusKm } = filters;
  const chosen = {
    kind,
    q: words.trim(),
    minKg: minimumKg(filters),
    radiusKm: position && radiusKm,
    sort: position && sort === 'nearest' && sort,
    [cantonByCode(place) ? 'canton' : 'province']: place,
    [crop.startsWith(FAMILY) ? 'family' : 'cropId']: crop.replace(FAMILY, ''),
  };
  return {
    ...Object.fromEntries(Object.entries(chosen).filter(([, value]) => value)),
    ...((chosen.sort || chosen.radiusKm) && position),
  };
};
