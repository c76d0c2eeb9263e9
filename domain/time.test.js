import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  DAY,
  ecuadorDate,
  endOfEcuadorDay,
  isCalendarDate,
  toIso,
} from './time.js';

test('an instant is written as Date writes it', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e13, max: 1e13 }), ms =>
      assert.equal(toIso(ms), new Date(ms).toISOString()),
    ),
    { seed: 593 },
  );
});

test("Ecuador's day, and its quotas, change at 05:00 UTC", () => {
  const midnight = Date.parse('2026-03-01T05:00:00Z');
  assert.deepEqual(
    [ecuadorDate(midnight - 1), ecuadorDate(midnight)],
    ['2026-02-28', '2026-03-01'],
  );
  assert.deepEqual(
    [endOfEcuadorDay(midnight - 1), endOfEcuadorDay(midnight)],
    [midnight, midnight + DAY],
  );
});

test('only a day that exists is a calendar date', () => {
  assert.deepEqual(
    ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1'].map(isCalendarDate),
    [true, false, false, false],
  );
});
