import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { DAY_MS, getTimestamp, START_TIME } from '../../../test/time';
import {
  addUsage,
  getChinaDayKey,
  getRemainingCount,
  resetDailyUsage,
  UNUSED_ALLOWANCE,
} from '../allowance';
import { FREE_ENTITLEMENT, isProActive } from '../entitlement';

const SPENT_ALLOWANCE = { dayKey: '2027-03-10', textUsed: 20, voiceUsed: 50, freeScanUsed: true };

describe('getChinaDayKey', () => {
  test('changes at 16:00 UTC', () => {
    expect(getChinaDayKey(Date.parse('2027-12-31T15:59:59.999Z'))).toBe('2027-12-31');
    expect(getChinaDayKey(Date.parse('2027-12-31T16:00:00.000Z'))).toBe('2028-01-01');
  });

  test('agrees with the time zone database', () => {
    const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Shanghai' });
    const timestamps = fc.integer({ min: START_TIME, max: START_TIME + 3650 * DAY_MS });
    assertProperty(
      fc.property(timestamps, (timestamp) => {
        expect(getChinaDayKey(timestamp)).toBe(formatter.format(timestamp));
      }),
    );
  });
});

describe('resetDailyUsage', () => {
  test('keeps the usage on the same day', () => {
    expect(resetDailyUsage(SPENT_ALLOWANCE, START_TIME)).toEqual(SPENT_ALLOWANCE);
  });

  test('resets text and voice on another day, but not the free scan', () => {
    expect(resetDailyUsage(SPENT_ALLOWANCE, START_TIME + DAY_MS)).toEqual({
      dayKey: '2027-03-11',
      textUsed: 0,
      voiceUsed: 0,
      freeScanUsed: true,
    });
  });
});

test.each([
  ['text', [19, 50, 1]],
  ['voice', [20, 49, 1]],
  ['scan', [20, 50, 0]],
])('one use of %s lowers only its own remaining count', (usedKind, expectedCounts) => {
  const allowance = addUsage(UNUSED_ALLOWANCE, usedKind);

  const counts = ['text', 'voice', 'scan'].map((kind) => getRemainingCount(allowance, kind));

  expect(counts).toEqual(expectedCounts);
});

test('the remaining count is never negative', () => {
  expect(getRemainingCount(addUsage(SPENT_ALLOWANCE, 'text'), 'text')).toBe(0);
});

describe('isProActive', () => {
  const entitlement = { isPro: true, expiresAt: null, lastCheckedAt: getTimestamp() };

  test('is false before any check', () => {
    expect(isProActive(FREE_ENTITLEMENT, START_TIME)).toBe(false);
  });

  test('trusts a check that is less than 7 days old', () => {
    expect(isProActive(entitlement, START_TIME + 7 * DAY_MS - 1)).toBe(true);
    expect(isProActive(entitlement, START_TIME + 7 * DAY_MS)).toBe(false);
  });

  test('ends at expiresAt, also inside the 7 days', () => {
    const expiring = { ...entitlement, expiresAt: getTimestamp(DAY_MS) };

    expect(isProActive(expiring, START_TIME + DAY_MS - 1)).toBe(true);
    expect(isProActive(expiring, START_TIME + DAY_MS)).toBe(false);
  });
});
