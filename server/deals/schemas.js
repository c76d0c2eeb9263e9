import { DEAL_STATUSES, EXPIRY_REASONS, ROLES } from '@feria/domain/deals';
import { personSchema } from '../accounts/people.js';
import {
  boolean,
  id,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  string,
} from '../platform/http/schemas.js';

const scoreChange = nullable(object({ before: integer, after: integer }));

const pairCountsAgainAt = {
  ...nullable(instant),
  description:
    'Set when the deal adds no points because the pair had one counted in the 30 days before',
};

/** What anyone may know of a confirmed deal. `partner` is null once that account is gone. */
export const publicDealSchema = object({
  id,
  orderKind: string,
  cropId: nullable(string),
  role: oneOf(ROLES),
  partner: nullable(personSchema),
  resolvedAt: nullable(instant),
  isCounted: boolean,
  pairCountsAgainAt,
  score: scoreChange,
  partnerScore: scoreChange,
});

export const dealSchema = object({
  ...publicDealSchema.properties,
  orderId: nullable(id),
  orderTitle: {
    ...nullable(string),
    description: 'Null once the order is hidden or deleted',
  },
  ownerId: nullable(id),
  counterpartyId: nullable(id),
  status: oneOf(DEAL_STATUSES),
  expiryReason: nullable(oneOf(EXPIRY_REASONS)),
  createdAt: instant,
  answerBy: instant,
});

export const candidateSchema = object({
  ...personSchema.properties,
  commentedAt: nullable(instant),
  contactedAt: nullable(instant),
  pairCountsAgainAt,
});
