import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const APP = fileURLToPath(new URL('..', import.meta.url));

export const FONTS = ['Regular', 'Bold', 'ExtraBold'].map(
  weight => `NunitoSans-${weight}`,
);

/** A path inside app/. */
export const inApp = (...parts) => path.resolve(APP, ...parts);

export const read = (...parts) => readFileSync(inApp(...parts), 'utf8');

export const assertExists = (...parts) =>
  assert.ok(existsSync(inApp(...parts)), `${path.join(...parts)} is missing`);

/** The first group of every match. Matching nothing fails, so that no check passes by being empty. */
export const captures = (text, pattern) => {
  const found = [...text.matchAll(pattern)].map(match => match[1]);
  assert.notEqual(found.length, 0, `nothing matches ${pattern}`);
  return found;
};
