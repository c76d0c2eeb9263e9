import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { ApiError } from '../platform/errors.js';

// Node has four worker threads, and photos, compression and file reads need the others.
const lane = pLimit(1);
const MAX_WAITING = 200;
const RETRY_MS = 5000;

const inTurn = async work => {
  if (lane.pendingCount >= MAX_WAITING)
    throw new ApiError(503, 'unavailable', { retryAfterMs: RETRY_MS });
  return lane(work);
};

// The same ñ or á reaches us as one code point or as two, depending on the keyboard.
const normalized = password => password.normalize('NFKC');

/** argon2id with 19 MiB and two passes, the library's defaults. */
export const hashPassword = password =>
  inTurn(() => hash(normalized(password)));

/** With no hash to compare with, this takes as long as with one, so the time does not show who has an account. */
export const passwordMatches = (passwordHash, password) =>
  passwordHash
    ? inTurn(() => verify(passwordHash, normalized(password)))
    : hashPassword(password).then(() => false);
