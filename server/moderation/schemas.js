import { REPORTABLE_TYPES } from '@feria/domain/reports';
import { personSchema } from '../accounts/people.js';
import {
  arrayOf,
  boolean,
  id,
  instant,
  nullable,
  object,
  oneOf,
  string,
} from '../platform/http/schemas.js';

const person = nullable(personSchema);

export const target = { targetType: oneOf(REPORTABLE_TYPES), targetId: id };

const report = {
  id,
  reporterId: nullable(id),
  ...target,
  reason: string,
  status: oneOf(['open', 'resolved']),
  outcome: nullable(oneOf(['upheld', 'dismissed', 'duplicate', 'reversed'])),
  createdAt: instant,
};

const reportForModerators = {
  ...report,
  excerpt: { ...string, description: 'The item as it read when reported' },
};

const item = {
  ...nullable(
    object({
      excerpt: string,
      photos: arrayOf(string),
      isHidden: boolean,
      parent: nullable(object({ type: string, id })),
    }),
  ),
  description: 'The item as it is now, or null once it has been deleted',
};

export const reportSchema = object(report);

export const queueEntrySchema = object({
  type: oneOf(['report', 'press_request', 'deletion_request']),
  user: { ...person, description: "Who asked, or the reported item's author" },
  ...reportForModerators,
  id: { ...id, description: "A report's id, or the id of the user who asked" },
  reporter: person,
  item,
  isPenalised: { ...boolean, description: 'The item has an upheld report' },
});

export const actionSchema = object({
  id,
  action: oneOf([
    'uphold',
    'dismiss',
    'reverse',
    'hide',
    'unhide',
    'grant_press',
    'refuse_press',
    'revoke_press',
    'approve_deletion',
  ]),
  moderator: person,
  createdAt: instant,
  targetType: target.targetType,
  targetId: { ...nullable(id), description: 'Null for a profile: see `user`' },
  user: { ...person, description: "The item's author" },
  item,
  report: nullable(object(reportForModerators)),
  canUndo: {
    ...boolean,
    description: 'The penalty, the hiding or the badge still holds',
  },
});
