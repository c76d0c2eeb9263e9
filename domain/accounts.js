import { parsePhone } from './phones.js';
import { provinceByCode } from './places.js';
import { characterCount, fold } from './text.js';
import { DAY } from './time.js';

export const ROLES = ['producer', 'buyer', 'worker'];
export const LANGUAGES = ['es', 'en'];
export const THEMES = ['system', 'light', 'dark'];

export const ACCOUNT = {
  minUsername: 3,
  maxUsername: 20,
  minPassword: 8,
  maxPassword: 200,
  maxEmail: 254,
  maxDisplayName: 50,
  renameDays: 30,
  purgeDays: 14,
  passwordAttempts: 10,
  attemptMinutes: 15,
  signUpsPerHour: 100,
};

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** How a username or an email is stored and compared. Phone keyboards add capitals and spaces by themselves. */
export const canonical = text => text.trim().toLowerCase();

const usernameError = typed => {
  const username = canonical(typed);
  if (!username) return 'required';
  if (!/^[a-z0-9_]+$/.test(username)) return 'username_characters';
  const { length } = username;
  if (length < ACCOUNT.minUsername || length > ACCOUNT.maxUsername)
    return 'username_length';
};

/** For a name typed with spaces or accents, the username closest to it: "Doña Marlene" gives dona_marlene. */
export const suggestUsername = typed => {
  if (usernameError(typed) !== 'username_characters') return null;
  const username = fold(typed)
    .slice(0, ACCOUNT.maxUsername)
    .trim()
    .replace(/ /g, '_');
  return usernameError(username) ? null : username;
};

const emailError = typed => {
  const email = canonical(typed);
  if (!email) return 'required';
  if (email.length > ACCOUNT.maxEmail || !EMAIL.test(email))
    return 'email_invalid';
};

const missing = text => (text ? undefined : 'required');

const newPasswordError = password => {
  const length = characterCount(password);
  if (length < ACCOUNT.minPassword) return 'password_short';
  if (length > ACCOUNT.maxPassword) return 'password_long';
};

/** A name as it is stored: on one line, with single spaces. */
export const tidyName = typed => typed.trim().replace(/\s+/g, ' ');

const displayNameError = typed => {
  const name = tidyName(typed);
  if (characterCount(name) > ACCOUNT.maxDisplayName) return 'display_name_long';
  return missing(name);
};

const provinceError = code =>
  code && !provinceByCode(code) && 'province_unknown';

/** Makes a validator, `values => ({ field: code })`, that judges the fields that are present. */
const validator = rules => values =>
  Object.fromEntries(
    Object.entries(rules)
      .filter(([field]) => values[field] !== undefined)
      .map(([field, rule]) => [field, rule(values[field])])
      .filter(([, code]) => code),
  );

export const validateRegistration = validator({
  username: usernameError,
  email: emailError,
  password: newPasswordError,
  province: provinceError,
});

export const validateSignIn = validator({
  email: emailError,
  password: missing,
});

export const validateProfile = validator({
  username: usernameError,
  displayName: displayNameError,
  province: provinceError,
  phone: typed => typed?.trim() && parsePhone(typed).error,
});

export const validatePasswordChange = validator({
  currentPassword: missing,
  newPassword: newPasswordError,
});

export const validateDeletion = validator({ password: missing });

/** When the username may change again, or null if it may now. The first change is free. */
export const nextRenameAt = (usernameChangedAt, now) => {
  if (usernameChangedAt === null) return null;
  const allowedAt = usernameChangedAt + ACCOUNT.renameDays * DAY;
  return now < allowedAt ? allowedAt : null;
};
