import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  createProfiles,
  createSampleProfiles,
  FAT_BIKE,
  RACE_BIKE,
} from '../../../dev/fixtures/profiles';
import {
  launchApp,
  launchProApp,
  pressButton,
  restartApp,
  selectOption,
} from '../../../dev/testing/app';
import { createDevice, createPickedFile } from '../../../dev/testing/device';
import { createBackupFile } from '../../db/files/backup';

const BACKUP_PROFILES = createProfiles([
  { ...RACE_BIKE, id: 'race' },
  { ...FAT_BIKE, id: 'fat', rearLuggageKg: 6.5, printedMaxBar: 1.2, fineTuneFrontBar: 0.05 },
]);
const BACKUP_TEXT = createBackupFile(BACKUP_PROFILES, new Date()).text;

async function pickBackup(text, options) {
  const device = await launchApp(options);
  device.fileExchange.pickFile.mockResolvedValue(createPickedFile(text));
  await pressButton('Settings');
  await pressButton('Import bikes');
  return device;
}

test('export, then import on a fresh install, restores every profile field', async () => {
  const oldDevice = await launchProApp(BACKUP_PROFILES);
  await pressButton('Settings');
  await pressButton('Export bikes');
  const [, exportedText] = oldDevice.fileExchange.shareJsonFile.mock.lastCall;

  const newDevice = await restartApp(createDevice({ bikes: [] }));
  newDevice.fileExchange.pickFile.mockResolvedValue(createPickedFile(exportedText));
  for (const label of ['Show my pressure', 'Settings', 'Import bikes']) await pressButton(label);
  await selectOption('Replace all');
  await pressButton('Replace bikes');

  expect(newDevice.readStoredData('profiles')).toEqual(BACKUP_PROFILES);
});

test('the review names what a replacement deletes and adds', async () => {
  await pickBackup(BACKUP_TEXT);
  await selectOption('Replace all');

  expect(screen.getByText('Your current bike will be deleted: My bike')).toBeOnTheScreen();
  expect(screen.getByText('2 bikes will be added: Race bike, Snow bike')).toBeOnTheScreen();
});

test('a declined replacement changes nothing', async () => {
  const device = await pickBackup(BACKUP_TEXT);
  device.dialogs.confirmDestructiveAction.mockResolvedValue(false);
  await selectOption('Replace all');
  await pressButton('Replace bikes');
  expect(device.readStoredData('profiles')).toEqual(createProfiles([{}]));
});

test('importing twice adds nothing', async () => {
  const device = await pickBackup(BACKUP_TEXT);
  for (const label of ['Add bikes', 'Done', 'Import bikes', 'Add bikes']) await pressButton(label);

  expect(screen.getByText('There is nothing to add.')).toBeOnTheScreen();
  expect(device.readStoredData('profiles')).toHaveLength(3);
});

test('added profiles are read-only without Pro', async () => {
  await pickBackup(BACKUP_TEXT);
  for (const label of ['Add bikes', 'Done', 'Back', /switch bike/]) await pressButton(label);
  expect(screen.getByRole('radio', { name: /^Snow bike.*Pro feature$/ })).toBeOnTheScreen();
});

test('an addition that would exceed 500 profiles is refused', async () => {
  await pickBackup(createBackupFile(createSampleProfiles(500), new Date()).text, {
    bikes: [{ id: 'own' }],
  });
  expect(screen.getByRole('button', { name: 'Add bikes' })).toBeDisabled();
});

test.each([
  [/not a Pumpwise backup/, 'name,weight'],
  [/damaged/, BACKUP_TEXT.slice(0, -30)],
  [/newer Pumpwise/, BACKUP_TEXT.replace('"version": 1', '"version": 2')],
  [/larger than 1 MB/, BACKUP_TEXT.padEnd(1_000_001)],
])('a rejected file gets the message %s', async (expectedMessage, text) => {
  await pickBackup(text);
  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

test.each([
  ['Export bikes', 'shareJsonFile', /could not be shared/],
  ['Import bikes', 'pickFile', /could not be read/],
])('%s reports a failure of %s', async (label, method, expectedMessage) => {
  const device = await launchApp();
  device.fileExchange[method].mockRejectedValue(new Error('I/O error.'));
  await pressButton('Settings');
  await pressButton(label);
  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});
