import { LANGUAGES, ROLES, THEMES } from '@feria/domain/accounts';
import { NOTIFICATION_GROUPS } from '@feria/domain/notifications';
import { trustSchema } from '../deals/trust.js';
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
const mutedNotifications = setOf(NOTIFICATION_GROUPS);
const preferences = { language: oneOf(LANGUAGES), theme: oneOf(THEMES) };

export const registrationBody = object(
  {
    email: string,
    password: string,
    username: string,
    roles: { ...roles, default: [] },
    province: nullable(string),
    ...preferences,
  },
  ['email', 'password', 'username'],
);

export const signInBody = object({ email: string, password: string }, [
  'email',
  'password',
]);

export const changesBody = object({
  username: string,
  displayName: string,
  avatarUrl: nullable(string),
  province: nullable(string),
  phone: nullable(string),
  roles,
  mutedNotifications,
  ...preferences,
});

export const passwordBody = object(
  { currentPassword: string, newPassword: string },
  ['currentPassword', 'newPassword'],
);

export const deletionBody = object({ password: string }, ['password']);

const publicFields = {
  ...personSchema.properties,
  displayName: string,
  province: nullable(string),
  roles,
  completedCount: integer,
  createdAt: instant,
};

export const profileSchema = object({
  ...publicFields,
  trust: trustSchema,
  followerCount: integer,
  followingCount: integer,
  isFollowed: boolean,
});

export const accountSchema = object({
  ...publicFields,
  ...preferences,
  email: string,
  phone: nullable(string),
  mutedNotifications,
  isAdmin: boolean,
  nextRenameAt: nullable(instant),
  pressRequestedAt: nullable(instant),
  deletionRequestedAt: nullable(instant),
});

export const sessionSchema = object({ token: string, user: accountSchema });
