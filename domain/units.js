import { round } from './format.js';

export const KG_PER_POUND = 0.4536;

/** A quintal is 100 pounds, not 100 kg. */
export const KG_PER_UNIT = { kg: 1, quintal: 45.36, t: 1000 };

export const WEIGHT_UNITS = Object.keys(KG_PER_UNIT);

/** These have no fixed weight, and convert only with a stated one. */
export const PACK_UNITS = ['caja', 'saco', 'racimo'];

export const isPack = unit => PACK_UNITS.includes(unit);

export const poundsToKg = pounds => round(pounds * KG_PER_POUND, 6);
export const kgToPounds = kg => round(kg / KG_PER_POUND, 2);

/** The weight of one unit, or null where it has none. */
export const kgPer = (unit, packKg) =>
  (isPack(unit) ? packKg : KG_PER_UNIT[unit]) ?? null;

/** An order's volume in kg, or null. */
export const quantityInKg = ({ quantity, unit, packKg }) => {
  const kg = kgPer(unit, packKg);
  return quantity && kg ? round(quantity * kg, 6) : null;
};

/** An order's price in dollars per kg, or null. */
export const pricePerKg = ({ price, priceUnit, packKg }) => {
  const kg = kgPer(priceUnit, packKg);
  return price && kg ? price / kg : null;
};

/** A price per kg as a price per `unit`, or null. */
export const priceIn = (usdPerKg, unit, packKg) => {
  const kg = kgPer(unit, packKg);
  return usdPerKg && kg ? usdPerKg * kg : null;
};

/** What the whole quantity costs, to the cent; null for a rent or a job, and where the units do not convert. */
export const orderTotal = order => {
  const { quantity, unit, price, priceUnit } = order;
  const total =
    unit === priceUnit
      ? quantity * price
      : quantityInKg(order) * pricePerKg(order);
  return total ? round(total, 2) : null;
};
