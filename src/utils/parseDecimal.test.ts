import { expect, test } from '@jest/globals';
import { assert, constantFrom, integer, property, string } from 'fast-check';

import { parseDecimal } from './parseDecimal';
import { LANGUAGES } from './settings';
import { formatNumber } from './text/formatNumber';
import { PROPERTY_OPTIONS } from '../../dev/testing/arbitraries';

test.each([
  ['75', 75],
  ['7,5', 7.5],
  ['7.5', 7.5],
  [',5', 0.5],
  ['.5', 0.5],
  ['75,', 75],
  ['75.', 75],
  [' 75\u00A0', 75],
  ['075', 75],
  ['+5', 5],
  ['-5', -5],
  ['−5', -5],
  ['– 5', -5],
  ['-0', 0],
  ['７５', 75],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '.',
  '-',
  '7 5',
  '1,234.5',
  '7..5',
  '1e2',
  '0x10',
  'Infinity',
  '75kg',
  '--5',
  '7½',
  '7²',
])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('rejects a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});

test('parses every number that the app formats, in each language', () => {
  assert(
    property(
      integer({ min: -1e5, max: 1e5 }),
      constantFrom(...LANGUAGES),
      (hundredths, language) => {
        expect(parseDecimal(formatNumber(hundredths / 100, 2, language))).toBe(hundredths / 100);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('returns null or a finite number for any text', () => {
  assert(
    property(string({ unit: constantFrom(...'0123456789.,-+ e') }), (text) => {
      expect(Number.isFinite(parseDecimal(text) ?? 0)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
