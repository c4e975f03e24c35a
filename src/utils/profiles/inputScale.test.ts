import { expect, test } from '@jest/globals';
import { assert, constantFrom, property } from 'fast-check';

import { areFieldsInRange } from './fieldRanges';
import {
  convertToInputValue,
  convertToStoredValue,
  getInputScale,
  stepStoredValue,
} from './inputScale';
import { DEFAULT_SETUP } from './setup';
import { profileArbitrary, PROPERTY_OPTIONS } from '../../../dev/testing/arbitraries';

const METRIC_UNITS = { pressureUnit: 'bar', weightUnit: 'kg', tempUnit: 'C' };
const US_UNITS = { pressureUnit: 'psi', weightUnit: 'lb', tempUnit: 'F' };

test.each([
  ['totalWeightKg', 88, 330],
  ['rideTempC', -4, 113],
  ['fineTuneFrontBar', -7, 7],
  ['printedMaxBar', 29, 174],
])('%s accepts %d to %d in US units', (field, min, max) => {
  expect(getInputScale(field, DEFAULT_SETUP, US_UNITS)).toMatchObject({ min, max });
});

test.each([
  [40, 88],
  [75, 165.3],
  [150, 330],
])('%d kg displays as %d lb', (weightKg, expectedLb) => {
  expect(
    convertToInputValue(weightKg, getInputScale('totalWeightKg', DEFAULT_SETUP, US_UNITS)),
  ).toBe(expectedLb);
});

test.each([
  [75.4, 1, 76],
  [75.4, -1, 75],
  [150, 1, 150],
])('a step from %d kg in direction %d gives %d kg', (weightKg, direction, expectedKg) => {
  expect(
    stepStoredValue(
      weightKg,
      direction,
      getInputScale('totalWeightKg', DEFAULT_SETUP, METRIC_UNITS),
    ),
  ).toBe(expectedKg);
});

test('each bound that a field accepts stores a valid profile', () => {
  const field = constantFrom(
    'totalWeightKg',
    'frontLuggageKg',
    'rearLuggageKg',
    'rideTempC',
    'printedMaxBar',
  );
  assert(
    property(
      profileArbitrary,
      field,
      constantFrom(METRIC_UNITS, US_UNITS),
      constantFrom('min', 'max'),
      (profile, fieldName, units, bound) => {
        const scale = getInputScale(fieldName, profile, units);
        expect(
          areFieldsInRange({ ...profile, [fieldName]: convertToStoredValue(scale[bound], scale) }),
        ).toBe(true);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
