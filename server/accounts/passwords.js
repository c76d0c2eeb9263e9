import { hash, verify } from '@node-rs/argon2';

// The same ñ or á reaches us as one code point or as two, depending on the keyboard.
const normalized = password => password.normalize('NFKC');

/** argon2id with 19 MiB and two passes, the library's defaults. */
export const hashPassword = password => hash(normalized(password));

/** With no hash to compare with, this takes as long as with one, so the time does not show who has an account. */
export const passwordMatches = (passwordHash, password) =>
  passwordHash
    ? verify(passwordHash, normalized(password))
    : hashPassword(password).then(() => false);
