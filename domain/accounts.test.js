import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  canonical,
  validateProfile,
  validateRegistration,
} from './accounts.js';

const SEEDED = { seed: 31 };

test('a username is accepted exactly when it is stored as 3 to 20 of a–z, 0–9 and _', () => {
  const typed = fc.string({
    unit: fc.constantFrom(...'abcXYZ019__ ñ-'),
    maxLength: 24,
    size: 'max',
  });
  const agrees = username =>
    !validateProfile({ username }).username ===
    /^[a-z0-9_]{3,20}$/.test(canonical(username));
  fc.assert(fc.property(typed, agrees), { ...SEEDED, numRuns: 2000 });
});

test('every well-formed email is accepted', () => {
  const isAccepted = email => !validateRegistration({ email }).email;
  fc.assert(fc.property(fc.emailAddress(), isAccepted), SEEDED);
});

test('each mistake has its own code', () => {
  for (const [field, typed, code] of [
    ['username', ' ', 'required'],
    ['username', 'ab', 'username_length'],
    ['username', 'a'.repeat(21), 'username_length'],
    ['username', 'peña', 'username_characters'],
    ['email', 'rosa@example', 'email_invalid'],
    ['email', 'rosa @example.com', 'email_invalid'],
    ['email', 'rosa@example..com', 'email_invalid'],
    ['password', '🌽🌽🌽🌽', 'password_short'],
    ['password', 'a'.repeat(201), 'password_long'],
  ])
    assert.deepEqual(validateRegistration({ [field]: typed }), {
      [field]: code,
    });
});

test('a profile needs a name, but no phone or province', () => {
  assert.deepEqual(
    validateProfile({ displayName: ' ', phone: '', province: null }),
    { displayName: 'required' },
  );
});
