import { expect, test } from '@jest/globals';

import { planNotifications } from './planNotifications';
import { DEFAULT_REMINDER } from './reminder';
import { createTextContext } from '../../../dev/testing/textContext';

const { t } = createTextContext();
const createPlan = (hemisphere) =>
  planNotifications(
    { ...DEFAULT_REMINDER, enabled: true, interval: '1m' },
    hemisphere,
    new Date(2026, 11, 20),
    t,
  );

test.each([
  ['north', [1, 2, 3, 10, 11, 12]],
  ['south', [4, 5, 6, 7, 8, 9]],
])('the %s gets a tip in months %j', (hemisphere, expectedMonths) => {
  const withTip = createPlan(hemisphere).filter(({ body }) => body !== t('notification.body'));
  expect(withTip.map(({ date }) => date.getMonth() + 1)).toEqual(expectedMonths);
});

test('no notification contains a number', () => {
  expect(
    createPlan('north')
      .map(({ title, body }) => title + body)
      .join(),
  ).not.toMatch(/\d/);
});

test.each([
  ['Europe/Berlin', 'reminder-2027-01-02T08:00:00.000Z'],
  ['America/New_York', 'reminder-2027-01-02T14:00:00.000Z'],
])('in %s the first id is %s', (timeZone, expectedId) => {
  globalThis.setTimeZone(timeZone);
  expect(createPlan('north')[0].id).toBe(expectedId);
});
