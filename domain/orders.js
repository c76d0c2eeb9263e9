import { parseAmount, PRICE, QUANTITY } from './amounts.js';
import { KINDS, ORDER_KINDS } from './orderKinds.js';
import { parsePhone } from './phones.js';
import { cantonByCode, provinceByCode } from './places.js';
import { isInEcuador, roundPosition } from './positions.js';
import { characterCount } from './text.js';
import { isCalendarDate } from './time.js';
import { isPack, poundsToKg } from './units.js';

export const ORDER_LIMITS = {
  title: 100,
  description: 2000,
  photos: 6,
  packKg: 1000,
  perDay: 10,
  contactsPerDay: 60,
};

const accept = value => ({ value });
const refuse = error => ({ error });
const NONE = accept(null);

const readText = (text, max, tooLong) =>
  characterCount(text) > max ? refuse(tooLong) : accept(text);

const readChoice = (choice, choices, code) =>
  choices.includes(choice)
    ? accept(choice)
    : refuse(choice ? code : 'required');

const readPackKg = (typed, packUnit) => {
  // A stored weight is exact, where a typed one has two decimals.
  const isExact = typeof typed === 'number' && typed > 0;
  const { value, error } = isExact
    ? accept(typed)
    : parseAmount(typed, QUANTITY);
  if (!value) return { value, error };
  const kg = packUnit === 'lb' ? poundsToKg(value) : value;
  return kg > ORDER_LIMITS.packKg ? refuse('pack_too_heavy') : accept(kg);
};

// Each reader gets the input and the fields read before it, and gives `{ value }` or `{ error }`.
const READERS = {
  title: ({ title }) => {
    const line = (title ?? '').trim().replace(/\s+/g, ' ');
    if (line === '') return refuse('required');
    return readText(line, ORDER_LIMITS.title, 'title_too_long');
  },
  cropId: ({ cropId }) => accept(cropId || null),
  quantity: ({ quantity }) => parseAmount(quantity, QUANTITY),
  unit: ({ kind, unit }) => {
    const { units } = ORDER_KINDS[kind];
    if (units.length === 0) return NONE;
    const only = units.length === 1 && units[0];
    return readChoice(unit || only, units, 'unit_not_allowed');
  },
  price: ({ price }) => parseAmount(price, PRICE),
  payRate: ({ payRate }) => parseAmount(payRate, PRICE),
  priceUnit: ({ kind, priceUnit, unit: sentUnit }, { unit }) => {
    const { priceUnits } = ORDER_KINDS[kind];
    const usual = priceUnits.includes(sentUnit) ? sentUnit : priceUnits[0];
    // An order states one pack weight, so it cannot count in boxes and charge by the sack.
    if (isPack(unit) && isPack(priceUnit) && unit !== priceUnit)
      return refuse('two_packs');
    return readChoice(priceUnit || usual, priceUnits, 'unit_not_allowed');
  },
  packKg: ({ packKg, packUnit }, { unit, priceUnit }) =>
    isPack(unit) || isPack(priceUnit) ? readPackKg(packKg, packUnit) : NONE,
  startDate: ({ startDate }) => {
    if (!startDate) return NONE;
    return isCalendarDate(startDate)
      ? accept(startDate)
      : refuse('date_invalid');
  },
  province: ({ province }) => {
    if (provinceByCode(province)) return accept(province);
    return refuse(province ? 'province_unknown' : 'required');
  },
  canton: ({ canton, province }) => {
    if (!canton) return refuse('required');
    const belongs = province && cantonByCode(canton)?.province === province;
    return belongs ? accept(canton) : refuse('canton_not_in_province');
  },
  geo: ({ geo }) => {
    if (!geo) return NONE;
    const pin = roundPosition(geo);
    return isInEcuador(pin) ? accept(pin) : refuse('pin_outside_ecuador');
  },
  photos: ({ photos }) =>
    photos?.length > ORDER_LIMITS.photos
      ? refuse('order_too_many_photos')
      : accept(photos ?? []),
  description: ({ description }) =>
    readText(
      (description ?? '').trim(),
      ORDER_LIMITS.description,
      'description_too_long',
    ),
  contactPhone: ({ contactPhone }) => {
    const { phone, error } = parsePhone(contactPhone);
    return { value: phone, error };
  },
};

const OF_SOME_KINDS = new Set(
  KINDS.flatMap(kind => Object.keys(ORDER_KINDS[kind].fields)),
);

const readField = (field, input, order) => {
  const need = ORDER_KINDS[input.kind].fields[field];
  if (!need && OF_SOME_KINDS.has(field)) return NONE;
  const result = READERS[field](input, order);
  return need === 'required' && result.value === null
    ? refuse('required')
    : result;
};

/**
 * Reads a request or a form, whose amounts may be typed text and whose pack weight may be in pounds
 * (`packUnit: 'lb'`). Gives the `order` as understood, with null for what is blank, wrong or another kind's, and
 * the `errors` by field.
 */
export const readOrder = input => {
  const kind = readChoice(input.kind, KINDS, 'invalid');
  if (kind.error) return { order: {}, errors: { kind: kind.error } };
  const order = { kind: kind.value };
  const errors = {};
  for (const field of Object.keys(READERS)) {
    const { value = null, error } = readField(field, input, order);
    order[field] = value;
    if (error) errors[field] = error;
  }
  return { order, errors };
};
