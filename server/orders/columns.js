// An order as the rules read it, and as the orders table holds it.
import { fromCents, toCents } from '@feria/domain/amounts';
import { ORDER_LIFE_MS } from '@feria/domain/orderStates';
import { pinOf } from './cards.js';

export const toColumns = order => ({
  kind: order.kind,
  title: order.title,
  cropId: order.cropId,
  quantity: order.quantity,
  unit: order.unit,
  packKg: order.packKg,
  priceCents: toCents(order.price),
  priceUnit: order.priceUnit,
  payRateCents: toCents(order.payRate),
  startDate: order.startDate,
  province: order.province,
  canton: order.canton,
  lat: order.geo?.lat ?? null,
  lng: order.geo?.lng ?? null,
  photos: JSON.stringify(order.photos),
  description: order.description,
  contactPhone: order.contactPhone,
});

export const toNewRow = (order, { ownerId, now }) =>
  Object.assign(toColumns(order), {
    ownerId,
    status: 'open',
    createdAt: now,
    expiresAt: now + ORDER_LIFE_MS,
  });

export const fromColumns = row => ({
  ...row,
  price: fromCents(row.priceCents),
  payRate: fromCents(row.payRateCents),
  geo: pinOf(row),
  photos: JSON.parse(row.photos),
});
