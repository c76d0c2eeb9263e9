import { PACK_UNITS, WEIGHT_UNITS } from './units.js';

const PRODUCE_UNITS = [...WEIGHT_UNITS, ...PACK_UNITS];

const PRODUCE = {
  fields: { cropId: 'required', quantity: 'required', price: 'optional' },
  units: PRODUCE_UNITS,
  priceUnits: PRODUCE_UNITS,
};

/**
 * What each kind has beyond a title, place, photos, description and phone. `priceUnit` is what its price or pay
 * rate is per: by default the quantity's unit for produce, and otherwise the first one listed.
 */
export const ORDER_KINDS = {
  sell: { filter: 'sell', ...PRODUCE },
  buy: { filter: 'buy', ...PRODUCE },
  rent_land: {
    filter: 'rent',
    fields: { cropId: 'optional', quantity: 'optional', price: 'optional' },
    units: ['ha'],
    priceUnits: ['month', 'year'],
  },
  rent_equipment: {
    filter: 'rent',
    fields: { price: 'optional' },
    units: [],
    priceUnits: ['hour', 'day', 'ha'],
  },
  job: {
    filter: 'job',
    fields: { cropId: 'optional', payRate: 'optional', startDate: 'optional' },
    units: [],
    priceUnits: ['day', 'hour', 'week', 'month', 'task'],
  },
};

export const KINDS = Object.keys(ORDER_KINDS);

/** The marketplace's filters: sell, buy, rent and job. */
export const KIND_FILTERS = [
  ...new Set(KINDS.map(kind => ORDER_KINDS[kind].filter)),
];
