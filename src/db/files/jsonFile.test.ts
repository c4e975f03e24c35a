import { readFileSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';

import { openJsonFile } from './jsonFile';
import { createProfiles, encodeFile } from '../../../dev/fixtures/profiles';
import { createFakeFileStorage } from '../../../dev/storage.fake';

const OLD_PROFILES = createProfiles([{ name: 'Old {"bike"}' }]);
const NEW_PROFILES = createProfiles([{ name: 'New bike' }]);

const openProfiles = (files) => openJsonFile(createFakeFileStorage(files), 'profiles');

/** Takes the non-atomic steps of expo-file-system, and throws after `stepCount` of them. */
function createInterruptedStorage(files, stepCount) {
  let remainingSteps = stepCount;
  function runStep(changeFiles) {
    if (remainingSteps === 0) throw new Error(`Interrupted after ${stepCount} steps.`);
    remainingSteps -= 1;
    changeFiles();
  }
  return {
    ...createFakeFileStorage(files),
    async writeText(fileName, text) {
      for (const length of [0, text.length / 2, text.length])
        runStep(() => files.set(fileName, text.slice(0, length)));
    },
    async moveFile(sourceName, targetName) {
      runStep(() => files.delete(targetName));
      runStep(() => files.set(targetName, files.get(sourceName)).delete(sourceName));
    },
  };
}

describe.each([
  ['a valid file', 'profiles.json', OLD_PROFILES],
  ['a file left by an interrupted move', 'profiles.tmp.json', OLD_PROFILES],
  ['a damaged file', 'profiles.json', [...OLD_PROFILES, { id: 5 }]],
])('a save over %s', (_description, fileName, data) => {
  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'loads the old or the new data after an interruption at step %i',
    async (stepCount) => {
      const files = new Map([[fileName, encodeFile(data)]]);
      const file = await openJsonFile(createInterruptedStorage(files, stepCount), 'profiles');
      await Promise.allSettled([file.save(NEW_PROFILES)]);

      expect([OLD_PROFILES, NEW_PROFILES]).toContainEqual((await openProfiles(files)).data);
    },
  );
});

test('a missing file is not a failure', async () => {
  expect(await openProfiles(new Map())).toMatchObject({ data: null, failure: null });
});

test.each([
  ['truncated', encodeFile(createProfiles([OLD_PROFILES[0], {}])).slice(0, -40), OLD_PROFILES],
  [
    'wrongly typed',
    encodeFile(createProfiles([OLD_PROFILES[0], { totalWeightKg: '75' }])),
    OLD_PROFILES,
  ],
  [
    'out-of-range',
    encodeFile(createProfiles([OLD_PROFILES[0], { frontWidthMm: 2 }])),
    OLD_PROFILES,
  ],
  ['duplicate-id', encodeFile([...OLD_PROFILES, ...OLD_PROFILES]), OLD_PROFILES],
  ['zero-length', '', []],
  ['null', 'null', []],
])(
  'a %s file is damaged and yields its valid profiles',
  async (_description, text, expectedProfiles) => {
    expect(await openProfiles(new Map([['profiles.json', text]]))).toMatchObject({
      failure: 'damaged',
      data: expectedProfiles,
    });
  },
);

test('a save keeps the damaged file under another name', async () => {
  const files = new Map([['profiles.json', '{"version":1,"da']]);
  await (await openProfiles(files)).save(NEW_PROFILES);

  expect([...files]).toContainEqual([
    expect.stringMatching(/^profiles\.damaged-\d+\.json$/),
    '{"version":1,"da',
  ]);
});

test.each(['settings', 'profiles', 'reminder'])(
  'the version 1 fixture of %s loads whole',
  async (key) => {
    const text = readFileSync(`dev/fixtures/version-1/${key}.json`, 'utf8');
    const { data, failure } = await openJsonFile(
      createFakeFileStorage(new Map([[`${key}.json`, text]])),
      key,
    );

    expect({ data, failure }).toEqual({ data: JSON.parse(text).data, failure: null });
  },
);
