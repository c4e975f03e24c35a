import { expect, test } from '@jest/globals';

import { parseQuantity } from './parseQuantity';

test.each([
  ['75 kg', 'kg', 75],
  ['75,5KG', 'kg', 75.5],
  ['165 lbs', 'lb', 165],
  ['-5 °C', 'C', -5],
  ['5°', 'C', 5],
  ['73 PSI', 'psi', 73],
])('parses %j in a %s field as %d', (text, unit, expected) => {
  expect(parseQuantity(text, unit)).toBe(expected);
});

test('rejects a unit other than the field’s', () => {
  expect(parseQuantity('120 lb', 'kg')).toBeNull();
});
