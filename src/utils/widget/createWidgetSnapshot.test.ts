import { expect, test } from '@jest/globals';

import { createWidgetSnapshot } from './createWidgetSnapshot';
import { createProfiles } from '../../../dev/fixtures/profiles';
import { createTextContext } from '../../../dev/testing/textContext';
import { createRecommendation } from '../pro/recommendation';

const EXPIRES_AT = '2027-01-15T12:00:00.000Z';

test.each([
  [{ expiresAt: EXPIRES_AT, willAutoRenew: true }, null],
  [{ expiresAt: EXPIRES_AT, willAutoRenew: false }, Date.parse(EXPIRES_AT)],
  [{ expiresAt: null, willAutoRenew: false }, null],
])('the entitlement %j gives proExpiresAt %j', (entitlement, expectedTime) => {
  const recommendation = createRecommendation(createProfiles([{}])[0], true);
  expect(createWidgetSnapshot(recommendation, entitlement, createTextContext()).proExpiresAt).toBe(
    expectedTime,
  );
});
