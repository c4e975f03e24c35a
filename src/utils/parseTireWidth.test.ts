import { expect, test } from '@jest/globals';
import { assert, constantFrom, integer, mixedCase, property, string, tuple } from 'fast-check';

import { parseTireWidth } from './parseTireWidth';
import { PROPERTY_OPTIONS } from '../../dev/testing/arbitraries';

test.each(
  [
    [
      28,
      [
        '28',
        ' 28 ',
        '28 mm',
        '28MM',
        '28c',
        '28.',
        '700x28c',
        '700 X 28 C',
        '700×28',
        '700c x 28mm',
        '700*28',
        '２８',
      ],
    ],
    [28, ['28-622', '28 – 622', '28—622', '28x622']],
    [47, ['650x47b', '650B x 47', '47-584']],
    [61, ['29x2.4', '29 x 2,40', '29"x2.4"', '29x2.40WT', '2.4', '2,4', '2.4 in', '2,4 Zoll']],
    [61, ['2.4"', '2.4”', '2,4“', '2.4″', "2.4''", '2.4’’', '2,4 »']],
    [57, ['27.5x2.25', '27,5 x 2,25']],
    [51, ['29x2', '2"', '2.0']],
    [102, ['26x4', '26x4.0', '102-559']],
    [28.5, ['28,5']],
  ].flatMap(([expectedMm, texts]) => texts.map((text) => [text, expectedMm])),
)('parses %j as %d mm', (text, expectedMm) => {
  expect(parseTireWidth(text)).toBe(expectedMm);
});

test.each([
  '',
  'wide',
  '27 x 1 1/4',
  '27x1¼',
  '28x1-3/8',
  '700x',
  '28-',
  '28-62',
  '2 8',
  '-28',
  '29x2.4x3',
])('rejects %j', (text) => {
  expect(parseTireWidth(text)).toBeNull();
});

test('a bare integer is always millimetres', () => {
  assert(
    property(integer({ min: 0, max: 200 }), (width) => {
      expect(parseTireWidth(String(width))).toBe(width);
    }),
    PROPERTY_OPTIONS,
  );
});

test('letter case and spacing do not change a size', () => {
  const space = constantFrom('', ' ', '  ', '\u00A0');
  const size = tuple(space, space, space, space).map(
    ([first, second, third, fourth]) => `${first}700${second}x${third}32${fourth}c`,
  );
  assert(
    property(mixedCase(size), (text) => {
      expect(parseTireWidth(text)).toBe(32);
    }),
    PROPERTY_OPTIONS,
  );
});

test('inches convert to the nearest whole millimetre', () => {
  assert(
    property(integer({ min: 100, max: 599 }), (hundredths) => {
      expect(parseTireWidth(`29x${(hundredths / 100).toFixed(2)}`)).toBe(
        Math.round((hundredths * 254) / 1000),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns null or a non-negative number for any text', () => {
  assert(
    property(string({ unit: constantFrom(...'0123456789.,-x c"/') }), (text) => {
      expect(parseTireWidth(text) ?? 0).toBeGreaterThanOrEqual(0);
    }),
    PROPERTY_OPTIONS,
  );
});
