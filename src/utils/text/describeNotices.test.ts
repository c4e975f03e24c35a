import { expect, test } from '@jest/globals';

import { describeNotices } from './describeNotices';
import { createProfiles, FAT_BIKE, RACE_BIKE } from '../../../dev/fixtures/profiles';
import { createTextContext } from '../../../dev/testing/textContext';
import { createRecommendation } from '../pro/recommendation';

function getNoticeText(bike, { isPro = true, pressureUnit = 'bar' } = {}) {
  const notices = describeNotices(
    createRecommendation(createProfiles([bike])[0], isPro),
    createTextContext({ pressureUnit }),
  );
  return notices
    .map(({ title = '', message }) => `${title} ${message}`)
    .join('\n')
    .replaceAll('\u00A0', ' ');
}

test('one notice covers both wheels', () => {
  expect(getNoticeText({ rimType: 'hookless', totalWeightKg: 100 })).toContain(
    'Front and rear held at the hookless limit Your load calls for 5.2 / 7.9 bar, but the limit is 5.0 bar.',
  );
});

test('the suggested tire stays under its own hookless cap', () => {
  // At 86 kg a 30 mm tire needs 4.7 bar: below the 28 mm cap of 5.0, but above its own 4.5.
  expect(getNoticeText({ ...RACE_BIKE, totalWeightKg: 86 })).toContain('try 32 mm at the rear');
});

test('the suggested tire fits the rim', () => {
  // A 35 mm tire would be under the limit, but needs a rim of at least 17 mm.
  const bike = {
    frontWidthMm: 32,
    rearWidthMm: 32,
    totalWeightKg: 95,
    printedMaxBar: 5,
    rimInnerWidthMm: 16,
  };
  expect(getNoticeText(bike)).toContain('No wider size solves it on this rim. Carry less');
});

test('the required pressure reads higher than the limit even when it barely exceeds it', () => {
  expect(getNoticeText({ totalWeightKg: 106 })).toContain(
    'calls for 8.4 bar, but the limit is 8.3 bar',
  );
});

test('a limit below the minimum is not attributed to the load', () => {
  const text = getNoticeText({ totalWeightKg: 40, printedMaxBar: 3.5 });
  expect(text).toContain('The limit of 3.5 bar is below this bike type’s usual minimum');
  expect(text).not.toMatch(/calls for|raised/);
});

test('the hookless line gives the cap rounded down', () => {
  expect(getNoticeText({}, { isPro: false, pressureUnit: 'psi' })).toContain(
    'Do not exceed 72 PSI',
  );
});

test.each([{ totalWeightKg: 60 }, { tireSystem: 'tubular' }])(
  'there is no hookless line for %j',
  (bike) => {
    expect(getNoticeText(bike)).not.toContain('Hookless');
  },
);

test('there is no rim warning for a rim width that the rider cannot set', () => {
  expect(getNoticeText(FAT_BIKE, { isPro: false })).not.toContain('do not match');
});

test('a limit that only the temperature correction exceeds is attributed to the cold', () => {
  expect(getNoticeText({ totalWeightKg: 100, pumpTempC: 20, rideTempC: 0 })).toContain(
    'To offset the cold you would pump 8.5 bar, but the limit is 8.3 bar.',
  );
});

test('after a lapse, the suggested tire must still fit the stored rim', () => {
  const bike = { totalWeightKg: 112, frontWidthMm: 23, rearWidthMm: 23, rimInnerWidthMm: 15 };
  expect(getNoticeText(bike, { isPro: false })).toContain('No wider size solves it on this rim.');
});
