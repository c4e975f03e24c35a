import { expect, test } from '@jest/globals';

import { createCachedEntitlement, isProActive } from './entitlement';

const getTime = (day) => Date.UTC(2027, 0, 1 + day);

function createCache(expiryDay, willAutoRenew) {
  const expiresAt = expiryDay === null ? null : new Date(getTime(expiryDay)).toISOString();
  return createCachedEntitlement(
    { isPro: true, inTrial: false, expiresAt, willAutoRenew },
    new Date(getTime(0)),
  );
}

test('an unexpired cache is valid after a failed check', () => {
  expect(isProActive(createCache(7, false), getTime(6), getTime(6))).toBe(true);
});

test('a cancelled subscription lapses at its expiry', () => {
  expect(isProActive(createCache(7, false), getTime(7), null)).toBe(false);
});

test('an expired renewing subscription is valid while no check has failed since the expiry', () => {
  expect(isProActive(createCache(7, true), getTime(8), getTime(6))).toBe(true);
});

test('an expired renewing subscription lapses once a check fails', () => {
  expect(isProActive(createCache(7, true), getTime(8), getTime(8))).toBe(false);
});

test.each([
  [29, true],
  [30, false],
])('a cache without an expiry date, offline on day %i, gives %s', (day, expected) => {
  expect(isProActive(createCache(null, true), getTime(day), getTime(day))).toBe(expected);
});

test.each([true, false])(
  'Pro reported with a past expiry date and willAutoRenew %s is active only if it renews',
  (willAutoRenew) => {
    expect(isProActive(createCache(-2, willAutoRenew), getTime(1), getTime(1))).toBe(willAutoRenew);
  },
);
