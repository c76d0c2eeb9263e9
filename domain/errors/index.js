import { accountErrors } from './accounts.js';
import { commonErrors } from './common.js';
import { communityErrors } from './community.js';
import { dealErrors } from './deals.js';
import { mediaErrors } from './media.js';
import { moderationErrors } from './moderation.js';
import { orderErrors } from './orders.js';
import { priceErrors } from './prices.js';

/** Every error and field code with its Spanish and English text, by area. A code belongs to one area. */
export const ERROR_AREAS = [
  commonErrors,
  accountErrors,
  priceErrors,
  orderErrors,
  dealErrors,
  communityErrors,
  mediaErrors,
  moderationErrors,
];

const ERRORS = Object.assign({}, ...ERROR_AREAS);

/** An installed app can meet a code that is newer than itself, and then shows the general text. */
export const errorText = (code, language) =>
  (ERRORS[code] ?? ERRORS.invalid)[language];
