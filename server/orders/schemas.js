import { KIND_FILTERS, KINDS } from '@feria/domain/orderKinds';
import { ORDER_STATUSES } from '@feria/domain/orderStates';
import { personSchema } from '../accounts/people.js';
import { orderCompletionSchema } from '../deals/reading.js';
import {
  arrayOf,
  id,
  integer,
  nullable,
  number,
  object,
  oneOf,
  pageQuery,
  string,
  text,
} from '../platform/http/schemas.js';
import { referenceSchema } from '../prices/reference.js';
import { cardSchema } from './cards.js';

const latitude = { ...number, minimum: -90, maximum: 90 };
const longitude = { ...number, minimum: -180, maximum: 180 };
const code = nullable(text(100));

// Nothing is required here, so that the rules can report every wrong field at once.
export const orderBody = object({
  kind: oneOf(KINDS),
  title: nullable(string),
  cropId: code,
  quantity: nullable(number),
  unit: code,
  packKg: nullable(number),
  price: nullable(number),
  priceUnit: code,
  payRate: nullable(number),
  startDate: code,
  province: code,
  canton: code,
  geo: nullable(object({ lat: latitude, lng: longitude }, ['lat', 'lng'])),
  photos: nullable(arrayOf(text(200))),
  description: nullable(string),
  contactPhone: code,
});

export const orderSchema = object({
  ...cardSchema.properties,
  owner: object({
    ...personSchema.properties,
    completedCount: integer,
    partners: integer,
  }),
  description: string,
  contactPhone: { ...string, description: 'For the owner alone' },
  reference: nullable(
    object({
      ...referenceSchema.properties,
      price: { ...number, description: "In the order's own price unit" },
      priceUnit: string,
    }),
  ),
  completion: orderCompletionSchema,
});

export const FILTERS = {
  kind: oneOf([...new Set([...KIND_FILTERS, ...KINDS])]),
  cropId: text(100),
  family: text(100),
  province: text(2),
  canton: text(4),
  minKg: { ...number, minimum: 0 },
  q: text(100),
  lat: latitude,
  lng: longitude,
  radiusKm: { ...number, exclusiveMinimum: 0 },
};

export const listQuery = object({
  ...FILTERS,
  sort: { ...oneOf(['newest', 'nearest']), default: 'newest' },
  owner: {
    ...text(20),
    description:
      "A username: that person's orders of every status. Takes no filter but `status`",
  },
  status: oneOf(ORDER_STATUSES),
  ...pageQuery,
});

export const mapSchema = object({
  total: integer,
  cantons: arrayOf(object({ canton: string, count: integer, newestId: id })),
  pins: arrayOf(object({ id, lat: number, lng: number })),
});
