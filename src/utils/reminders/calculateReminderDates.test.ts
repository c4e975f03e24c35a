import { beforeEach, describe, expect, test } from '@jest/globals';

import { calculateReminderDates } from './calculateReminderDates';
import { formatLocalDate, formatTimeHHMM } from './localDates';

const SATURDAY_REMINDER = {
  enabled: true,
  interval: '1w',
  weekday: 6,
  timeHHMM: '18:30',
  anchorDate: '2027-01-09',
};

function calculateDates(changes, localNow) {
  return calculateReminderDates({ ...SATURDAY_REMINDER, ...changes }, new Date(localNow));
}

function getFirstDays(changes, localNow) {
  return calculateDates(changes, localNow).slice(0, 3).map(formatLocalDate);
}

beforeEach(() => globalThis.setTimeZone('Europe/Berlin'));

test('a disabled reminder has no dates', () => {
  expect(calculateDates({ enabled: false }, '2027-01-08T12:00')).toEqual([]);
});

test.each([
  ['18:29', '2027-01-09'],
  ['18:30', '2027-01-16'],
])('at %s on the weekday, the first date is %s', (time, expectedDay) => {
  expect(getFirstDays({}, `2027-01-09T${time}`)[0]).toBe(expectedDay);
});

test('weekday 7 is Sunday', () => {
  expect(getFirstDays({ weekday: 7 }, '2027-01-08T12:00')[0]).toBe('2027-01-10');
});

test.each([
  ['1w', ['2027-12-25', '2028-01-01', '2028-01-08']],
  ['2w', ['2027-12-25', '2028-01-08', '2028-01-22']],
  ['1m', ['2028-01-01', '2028-02-05', '2028-03-04']],
])('interval %s continues across a year end', (interval, expectedDays) => {
  expect(getFirstDays({ interval }, '2027-12-20T12:00')).toEqual(expectedDays);
});

test('the two-week cycle keeps its anchor in an off week', () => {
  expect(getFirstDays({ interval: '2w' }, '2027-01-12T12:00')[0]).toBe('2027-01-23');
});

test.each([
  ['1w', 53],
  ['2w', 27],
  ['1m', 12],
])('interval %s covers a year with %i dates', (interval, expectedCount) => {
  expect(calculateDates({ interval }, '2027-01-09T12:00')).toHaveLength(expectedCount);
});

test('a time that daylight saving skips moves forward on that day only', () => {
  const dates = calculateDates({ weekday: 7, timeHHMM: '02:30' }, '2027-03-20T12:00');
  expect(dates.slice(0, 3).map(formatTimeHHMM)).toEqual(['02:30', '03:30', '02:30']);
});

describe.each(['Europe/Berlin', 'America/New_York', 'Australia/Sydney', 'America/Santiago'])(
  'in %s',
  (timeZone) => {
    test.each(['1w', '2w', '1m'])(
      'interval %s keeps its weekday and time across daylight saving',
      (interval) => {
        globalThis.setTimeZone(timeZone);
        const dates = calculateDates({ interval }, '2027-01-08T12:00');

        expect(new Set(dates.map((date) => date.getTimezoneOffset())).size).toBe(2);
        expect(new Set(dates.map((date) => `${date.getDay()} ${formatTimeHHMM(date)}`))).toEqual(
          new Set(['6 18:30']),
        );
      },
    );
  },
);
