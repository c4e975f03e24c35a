import { expect, test } from '@jest/globals';

import { appendNameSuffix, isValidProfileName, normalizeProfileName } from './profileName';

test.each(['A', '自転車', 'دراجتي', '🚲'.repeat(30), 'e\u0301'.repeat(30)])(
  'accepts the name %j',
  (name) => {
    expect(isValidProfileName(name)).toBe(true);
  },
);

test.each(['', '   ', '\u200B', 'x'.repeat(31)])('rejects the name %j', (name) => {
  expect(isValidProfileName(name)).toBe(false);
});

test('normalizes whitespace', () => {
  expect(normalizeProfileName('  Race \n bike ')).toBe('Race bike');
});

test('a suffix truncates the name without splitting a character', () => {
  expect(appendNameSuffix('🚲'.repeat(30), '(copy)')).toBe(`${'🚲'.repeat(23)} (copy)`);
});
