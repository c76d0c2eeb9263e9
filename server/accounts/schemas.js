import { LANGUAGES, ROLES, THEMES } from '@feria/domain/accounts';
import {
  arrayOf,
  boolean,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  string,
} from '../platform/http/schemas.js';
import { personSchema } from './people.js';

const setOf = values =>
  arrayOf(oneOf(values), { uniqueItems: true, maxItems: values.length });

const roles = setOf(ROLES);
const preferences = { language: oneOf(LANGUAGES), theme: oneOf(THEMES) };

export const registrationBody = object(
  {
    email: string,
    password: string,
    username: string,
    roles: { ...roles, default: [] },
    ...preferences,
  },
  ['email', 'password', 'username'],
);

export const signInBody = object({ email: string, password: string }, [
  'email',
  'password',
]);

const publicFields = {
  ...personSchema.properties,
  displayName: string,
  province: nullable(string),
  roles,
  completedCount: integer,
  createdAt: instant,
};

export const accountSchema = object({
  ...publicFields,
  ...preferences,
  email: string,
  phone: nullable(string),
  mutedNotifications: arrayOf(string),
  isAdmin: boolean,
  nextRenameAt: nullable(instant),
  pressRequestedAt: nullable(instant),
  deletionRequestedAt: nullable(instant),
});

export const sessionSchema = object({ token: string, user: accountSchema });
