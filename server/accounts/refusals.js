import { conflict } from '../platform/errors.js';

/** A 409 that a form can show beside `field`. */
export const fieldConflict = (field, code) => conflict(code, { [field]: code });
