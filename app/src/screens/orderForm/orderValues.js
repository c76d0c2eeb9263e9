// Between an order and the form's values, which are all text as typed.
import { amountText } from '@feria/domain/amounts';
import { cropName } from '@feria/domain/cropSearch';
import { ORDER_KINDS } from '@feria/domain/orderKinds';
import { readOrder } from '@feria/domain/orders';
import { formatPhone } from '@feria/domain/phones';
import { kgToPounds, poundsToKg } from '@feria/domain/units';

/** A kind's usual units. Produce is counted and priced in its crop's own unit. */
export const unitsFor = (kind, crop) => {
  const { units, priceUnits } = ORDER_KINDS[kind];
  const traded = crop?.unit ?? 'quintal';
  const usualOf = choices =>
    choices.includes(traded) ? traded : (choices[0] ?? '');
  return { unit: usualOf(units), priceUnit: usualOf(priceUnits) };
};

// A weight returns in the unit that gives it exactly, which is the one it was typed in.
const packValues = (packKg, language) => {
  const pounds = packKg && kgToPounds(packKg);
  const isInPounds = !packKg || poundsToKg(pounds) === packKg;
  return {
    packUnit: isInPounds ? 'lb' : 'kg',
    packKg: amountText(isInPounds ? pounds : packKg, language),
  };
};

/** The values for a whole order, or for a new one of which only some fields are known. */
export const toValues = (order, { language, crop }) => {
  const { kind = 'sell' } = order;
  const usual = unitsFor(kind, crop);
  return {
    kind,
    title: order.title ?? '',
    cropId: order.cropId ?? '',
    quantity: amountText(order.quantity, language),
    unit: order.unit ?? usual.unit,
    ...packValues(order.packKg, language),
    price: amountText(order.price, language),
    payRate: amountText(order.payRate, language),
    priceUnit: order.priceUnit ?? usual.priceUnit,
    startDate: order.startDate ?? '',
    province: order.province ?? '',
    canton: order.canton ?? '',
    geo: order.geo ?? null,
    photos: (order.photos ?? []).map(url => ({ url })),
    description: order.description ?? '',
    contactPhone: order.contactPhone ? formatPhone(order.contactPhone) : '',
  };
};

export const isProduce = kind => ORDER_KINDS[kind].fields.cropId === 'required';

/** Produce needs no title of its own: left blank, it is the crop's name. */
export const suggestedTitle = ({ kind }, { crop, language }) =>
  crop && isProduce(kind) ? cropName(crop, language) : '';

/** `{ order, errors }`, by the rules that the server applies. */
export const readValues = (values, about) => {
  const { order, errors } = readOrder({
    ...values,
    title: values.title.trim() || suggestedTitle(values, about),
  });
  // Choosing the crop that is missing will supply the title too.
  if (errors.cropId && errors.title === 'required') delete errors.title;
  return { order, errors };
};
