import { expect, test } from '@jest/globals';
import { assert, constantFrom, property } from 'fast-check';

import { areFieldsInRange } from './fieldRanges';
import { applySetupChanges, DEFAULT_SETUP } from './setup';
import { BIKE_TYPES } from './types';
import { profileArbitrary, PROPERTY_OPTIONS } from '../../../dev/testing/arbitraries';

test('a bike type change sets the reference rim width', () => {
  expect(applySetupChanges(DEFAULT_SETUP, { bikeType: 'mtb' }).rimInnerWidthMm).toBe(30);
});

test('a bike type change resets only the invalid widths', () => {
  const setup = applySetupChanges({ ...DEFAULT_SETUP, rearWidthMm: 35 }, { bikeType: 'gravel' });
  expect(setup).toMatchObject({ frontWidthMm: 40, rearWidthMm: 35 });
});

test.each([
  [1.5, null],
  [2, 2],
])('a change to road turns a printed maximum of %d bar into %j', (printedMaxBar, expectedBar) => {
  const setup = { ...DEFAULT_SETUP, bikeType: 'fat', printedMaxBar };
  expect(applySetupChanges(setup, { bikeType: 'road' }).printedMaxBar).toBe(expectedBar);
});

test('every bike type change gives a valid profile', () => {
  assert(
    property(profileArbitrary, constantFrom(...BIKE_TYPES), (profile, bikeType) => {
      expect(areFieldsInRange(applySetupChanges(profile, { bikeType }))).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
