import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { GRAVEL_BIKE, RACE_BIKE } from '../../../dev/fixtures/profiles';
import {
  getField,
  getPressures,
  launchApp,
  performAccessibilityAction,
  pressButton,
  restartApp,
  selectOption,
  typeText,
} from '../../../dev/testing/app';

async function openSwitcher({ bikes = [RACE_BIKE, GRAVEL_BIKE], billing = 'subscribed' } = {}) {
  const device = await launchApp({ bikes, billing });
  await pressButton(/switch bike/);
  return device;
}

async function openMenu(options) {
  const device = await openSwitcher(options);
  await pressButton('Options for Race bike');
  return device;
}

const readStoredNames = (device) => device.readStoredData('profiles').map(({ name }) => name);

test('each row gives its bike’s pressures and marks the active one', async () => {
  await openSwitcher();
  expect(
    screen.getByRole('radio', { name: /^Race bike.*Front 4.1 bar, rear 5.0 bar/ }),
  ).toBeChecked();
  expect(
    screen.getByRole('radio', { name: /^Gravel bike.*Front 1.7 bar, rear 2.6 bar/ }),
  ).not.toBeChecked();
});

test('a switch closes the sheet with haptics', async () => {
  const device = await openSwitcher();
  await selectOption(/^Gravel bike/);

  expect(screen.queryByText('Your bikes')).toBeNull();
  expect(device.haptics.playSelection).toHaveBeenCalledTimes(1);
});

test('the active profile survives a restart', async () => {
  const device = await openSwitcher();
  await selectOption(/^Gravel bike/);
  await restartApp(device);
  expect(getPressures()).toEqual(['1.7 bar', '2.6 bar']);
});

test('a new profile becomes active with the current weight', async () => {
  await openSwitcher();
  await pressButton('New profile');
  await pressButton('Create');

  expect(screen.getByRole('button', { name: 'Bike 3, switch bike' })).toBeOnTheScreen();
  expect(getField('Total weight')).toHaveDisplayValue('100');
});

test('a double tap on Create adds one profile', async () => {
  const device = await openSwitcher();
  await pressButton('New profile');
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));
  await pressButton('Create');
  expect(readStoredNames(device)).toEqual(['Race bike', 'Gravel bike', 'Bike 3']);
});

test.each(['通勤用 🚲', '<b>{{name}}</b> $t(wheel.rear)'])(
  'the name %j stays text',
  async (name) => {
    await openMenu();
    await pressButton('Rename');
    await typeText('Bike name', name);
    await pressButton('Save');
    expect(screen.getByRole('button', { name: `Options for ${name}` })).toBeOnTheScreen();
  },
);

test.each(['  ', 'x'.repeat(31)])('the name %j cannot be saved', async (name) => {
  await openMenu();
  await pressButton('Rename');
  await typeText('Bike name', name);

  expect(screen.getByRole('alert', { name: 'Use 1 to 30 characters.' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a duplicate follows its source with the same setup', async () => {
  const device = await openMenu();
  await pressButton('Duplicate');
  expect(device.readStoredData('profiles')[1]).toMatchObject({
    ...RACE_BIKE,
    name: 'Race bike (copy)',
    sortIndex: 1,
  });
});

test('deleting the active profile activates the first remaining one', async () => {
  await openMenu();
  await pressButton('Delete');
  expect(screen.getByRole('radio', { name: /^Gravel bike/ })).toBeChecked();
});

test('a declined confirmation deletes nothing', async () => {
  const device = await openMenu();
  device.dialogs.confirmDestructiveAction.mockResolvedValue(false);
  await pressButton('Delete');
  expect(readStoredNames(device)).toEqual(['Race bike', 'Gravel bike']);
});

test('the last profile cannot be deleted', async () => {
  await openMenu({ bikes: [RACE_BIKE] });
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('a screen reader action reorders the list', async () => {
  const device = await openSwitcher();
  await performAccessibilityAction(screen.getByRole('radio', { name: /^Race bike/ }), 'moveDown');
  expect(readStoredNames(device)).toEqual(['Gravel bike', 'Race bike']);
});

describe('without Pro', () => {
  test('an extra profile shows a lock instead of pressures, and opens the Paywall', async () => {
    await openSwitcher({ billing: 'expired' });
    await selectOption(/^Gravel bike, .*Tubeless, Pro feature$/);
    expect(screen.getByRole('heading', { name: 'Pumpwise Pro' })).toBeOnTheScreen();
  });

  test.each(['Duplicate', 'Move down'])('%s opens the Paywall', async (label) => {
    await openMenu({ billing: 'expired' });
    await pressButton(`${label}, Pro feature`);
    expect(screen.getByRole('heading', { name: 'Pumpwise Pro' })).toBeOnTheScreen();
  });

  test('an extra profile can be deleted', async () => {
    const device = await openSwitcher({ billing: 'expired' });
    await pressButton('Options for Gravel bike');
    await pressButton('Delete');
    expect(readStoredNames(device)).toEqual(['Race bike']);
  });
});
