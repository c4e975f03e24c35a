import { readFileSync } from 'node:fs';

import { expect, jest, test } from '@jest/globals';
import { assert, asyncProperty } from 'fast-check';

import { createBackupFile, readBackupFile } from './backup';
import { createProfiles, createSampleProfiles } from '../../../dev/fixtures/profiles';
import { profileArbitrary, PROPERTY_OPTIONS } from '../../../dev/testing/arbitraries';
import { createPickedFile } from '../../../dev/testing/device';

const VERSION_1_TEXT = readFileSync('dev/fixtures/version-1/backup.json', 'utf8');

const encodeBackup = (profiles) => createBackupFile(profiles, new Date()).text;
const readBackupText = (text) => readBackupFile(createPickedFile(text));

test('every valid profile survives export and import', async () => {
  await assert(
    asyncProperty(profileArbitrary, async (profile) => {
      const { profiles } = await readBackupText(encodeBackup([profile]));
      // JSON has no negative zero.
      expect(profiles).toEqual([JSON.parse(JSON.stringify(profile))]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the largest possible export can be imported', async () => {
  const profiles = createSampleProfiles(500).map((profile) => ({
    ...profile,
    name: '🚲'.repeat(30),
  }));
  expect(await readBackupText(encodeBackup(profiles))).toEqual({ profiles });
});

test.each([
  ['as exported', VERSION_1_TEXT],
  ['with a byte order mark', `\uFEFF${VERSION_1_TEXT}`],
  ['with CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
])('the version 1 fixture loads whole %s', async (_description, text) => {
  expect(await readBackupText(text)).toEqual({ profiles: JSON.parse(VERSION_1_TEXT).profiles });
});

test.each([
  ['an empty file', 'foreign', ''],
  ['other JSON', 'foreign', '{"version":1,"profiles":[]}'],
  ['a truncated backup', 'damaged', VERSION_1_TEXT.slice(0, 300)],
  ['one invalid profile', 'damaged', encodeBackup(createProfiles([{}, { totalWeightKg: 151 }]))],
  ['too much luggage', 'damaged', encodeBackup(createProfiles([{ rearLuggageKg: 76 }]))],
  ['a repeated id', 'damaged', encodeBackup(createProfiles([{ id: 'same' }, { id: 'same' }]))],
  ['version 2', 'newerVersion', '{"format":"pumpwise-backup","version":2,"bikes":{}}'],
  ['no profiles', 'empty', encodeBackup([])],
  ['501 profiles', 'tooManyProfiles', encodeBackup(createSampleProfiles(501))],
])('%s gives the error %s', async (_description, error, text) => {
  expect(await readBackupText(text)).toEqual({ error });
});

test('a file over 1 MB is rejected without being read', async () => {
  const file = { sizeBytes: 1_000_001, readText: jest.fn() };
  expect(await readBackupFile(file)).toEqual({ error: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});
