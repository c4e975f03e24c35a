import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { encodeFile, GRAVEL_BIKE, RACE_BIKE } from '../../../dev/fixtures/profiles';
import {
  advanceTime,
  getField,
  getPressures,
  launchApp,
  launchProApp,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  simulateEvent,
} from '../../../dev/testing/app';
import { createDevice } from '../../../dev/testing/device';

const NOT_SAVED = 'Your changes are not saved';

describe.each(['settings', 'profiles', 'reminder'])('%s.json', (key) => {
  test.each([
    ['truncated', '{"version":1,"data":', /was damaged/],
    ['empty', '', /was damaged/],
    ['wrongly typed', encodeFile(42), /was damaged/],
    ['of a newer version', encodeFile({}, 2), /newer Pumpwise/],
  ])('is reported at launch when it is %s', async (_description, text, expectedMessage) => {
    const device = createDevice();
    device.files.set(`${key}.json`, text);
    await renderApp(device);

    expect(getField('Total weight')).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });
});

test('profiles recovered from a damaged file load without a notice at the next launch', async () => {
  const device = await launchApp({ bikes: [{ bikeType: 'unicycle' }, { totalWeightKg: 90 }] });
  await restartApp(device);

  expect(getPressures()).toEqual(['4.7 bar', '7.1 bar']);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['newer-version', (device) => device.files.set('profiles.json', encodeFile([], 2))],
  [
    'temporarily unreadable',
    (device) => jest.spyOn(device.fileStorage, 'readText').mockRejectedValueOnce(new Error('EIO')),
  ],
])('a %s file is never overwritten', async (_description, injectFault) => {
  const device = createDevice();
  injectFault(device);
  const originalText = device.files.get('profiles.json');
  await renderApp(device);
  await pressButton('Show my pressure');

  expect(device.files.get('profiles.json')).toBe(originalText);
  expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
});

test('profiles survive a lost settings file', async () => {
  const device = createDevice({ bikes: [{ totalWeightKg: 90 }] });
  device.files.delete('settings.json');
  await renderApp(device);
  expect(getPressures()).toEqual(['4.7 bar', '7.1 bar']);
});

test('an unknown activeProfileId resolves to the first profile', async () => {
  await launchProApp([RACE_BIKE, GRAVEL_BIKE], { activeProfileId: 'deleted' });
  expect(getPressures()).toEqual(['4.1 bar', '5.0 bar']);
});

describe('on a full disk', () => {
  async function failOneSave() {
    const device = await launchApp();
    jest.spyOn(device.fileStorage, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Increase Total weight');
    return device;
  }

  test('the rider is told', async () => {
    await failOneSave();
    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
  });

  test('the save is retried on foreground', async () => {
    const device = await failOneSave();
    await simulateEvent(device.foreground.emit);

    expect(device.readStoredData('profiles')[0].totalWeightKg).toBe(76);
    expect(screen.queryByText(NOT_SAVED)).toBeNull();
  });

  test('the save is retried on a change of another file', async () => {
    const device = await failOneSave();
    await pressButton('Settings');
    await selectOption('PSI');
    expect(device.readStoredData('profiles')[0].totalWeightKg).toBe(76);
  });
});

test('edits during a slow write are saved by one further write', async () => {
  const device = await launchApp();
  const { writeText } = device.fileStorage;
  device.fileStorage.writeText = jest.fn(async (fileName, text) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    await writeText(fileName, text);
  });
  for (let editCount = 0; editCount < 3; editCount += 1) await pressButton('Increase Total weight');
  await advanceTime(5000);

  expect(device.fileStorage.writeText).toHaveBeenCalledTimes(2);
  expect(device.readStoredData('profiles')[0].totalWeightKg).toBe(78);
});
