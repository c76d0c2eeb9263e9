// How an order appears in a list. A card never has the phone, and leaves the description to Order detail.
import { fromCents } from '@feria/domain/amounts';
import { KINDS } from '@feria/domain/orderKinds';
import { ORDER_STATUSES, statusAt } from '@feria/domain/orderStates';
import { toIso } from '@feria/domain/time';
import {
  personColumns,
  personSchema,
  presentPerson,
} from '../accounts/people.js';
import { textFor } from '../accounts/viewer.js';
import {
  arrayOf,
  date,
  id,
  instant,
  integer,
  nullable,
  number,
  object,
  oneOf,
  string,
} from '../platform/http/schemas.js';
import { sql } from '../platform/sql.js';

/** For a query that joins `orders o` and its owner, `users u`. */
export const cardColumns = sql`
  o.id, o.kind, o.status, o.title, o.crop_id, o.quantity, o.unit, o.pack_kg, o.price_cents, o.price_unit,
  o.pay_rate_cents, o.start_date, o.province, o.canton, o.lat, o.lng, o.photos, o.comment_count,
  o.created_at, o.expires_at, ${personColumns}`;

export const pinOf = ({ lat, lng }) => (lat === null ? null : { lat, lng });

export const presentCard = (row, { viewer, now, distanceKm }) => ({
  id: row.id,
  ownerId: row.personId,
  owner: presentPerson(row, now),
  kind: row.kind,
  status: statusAt(row, now),
  title: textFor(viewer, row.title),
  cropId: row.cropId,
  quantity: row.quantity,
  unit: row.unit,
  packKg: row.packKg,
  price: fromCents(row.priceCents),
  priceUnit: row.priceUnit,
  payRate: fromCents(row.payRateCents),
  startDate: row.startDate,
  province: row.province,
  canton: row.canton,
  geo: pinOf(row),
  photos: JSON.parse(row.photos),
  commentCount: row.commentCount,
  createdAt: toIso(row.createdAt),
  expiresAt: toIso(row.expiresAt),
  distanceKm,
});

export const cardSchema = object({
  id,
  ownerId: id,
  owner: personSchema,
  kind: oneOf(KINDS),
  status: oneOf(ORDER_STATUSES),
  title: string,
  cropId: nullable(string),
  quantity: nullable(number),
  unit: nullable(string),
  packKg: nullable(number),
  price: nullable(number),
  priceUnit: string,
  payRate: nullable(number),
  startDate: nullable(date),
  province: string,
  canton: string,
  geo: nullable(object({ lat: number, lng: number })),
  photos: arrayOf(string),
  commentCount: integer,
  createdAt: instant,
  expiresAt: instant,
  distanceKm: { ...integer, description: 'Given a position' },
});
