// An order as the rules read it, and as the orders table holds it.
import { fromCents, toCents } from '@feria/domain/amounts';
import { ORDER_LIFE_MS } from '@feria/domain/orderStates';
import { pinOf } from './cards.js';

export const toColumns = ({ price, payRate, geo, photos, ...rest }) => ({
  ...rest,
  priceCents: toCents(price),
  payRateCents: toCents(payRate),
  lat: geo?.lat ?? null,
  lng: geo?.lng ?? null,
  photos: JSON.stringify(photos),
});

export const toNewRow = (order, { ownerId, now }) => ({
  ...toColumns(order),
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
