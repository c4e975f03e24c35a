import { expect, jest, test } from '@jest/globals';

import { RACE_BIKE } from '../../../dev/fixtures/profiles';
import {
  launchProApp,
  pressButton,
  renderApp,
  selectOption,
  simulateEvent,
  toggleSwitch,
  typeText,
} from '../../../dev/testing/app';
import { createDevice } from '../../../dev/testing/device';

test('there is no snapshot before onboarding', async () => {
  const device = createDevice({ bikes: [] });
  device.widget.snapshot = { profileName: 'From an earlier install' };
  await renderApp(device);
  expect(device.widget.snapshot).toBeNull();
});

test('the snapshot is locked and holds no values after a lapse', async () => {
  const device = await launchProApp();
  await simulateEvent(() => device.billing.setState('expired'));
  expect(device.widget.snapshot).toMatchObject({
    isPro: false,
    lockedText: 'Pro feature',
    frontValue: '',
    rearValue: '',
  });
});

test.each([
  ['PSI', { frontValue: '59', rearValue: '72', unit: 'PSI' }],
  [
    'Deutsch',
    { frontLabel: 'Vorne', frontValue: '4,1', inlineText: '4,1 / 5,0\u00A0bar · Race bike' },
  ],
])('the snapshot follows the setting %s', async (option, expectedFields) => {
  const device = await launchProApp([RACE_BIKE]);
  await pressButton('Settings');
  await selectOption(option);
  expect(device.widget.snapshot).toMatchObject(expectedFields);
});

test('the snapshot follows a rename', async () => {
  const device = await launchProApp();
  for (const label of [/switch bike/, /^Options/, 'Rename']) await pressButton(label);
  await typeText('Bike name', 'Tourer');
  await pressButton('Save');
  expect(device.widget.snapshot.profileName).toBe('Tourer');
});

test('an edit that changes no displayed value writes no snapshot', async () => {
  const device = await launchProApp();
  const writeSnapshot = jest.spyOn(device.widget, 'writeSnapshot');
  await typeText('Printed maximum', '9');
  expect(writeSnapshot).not.toHaveBeenCalled();
});

test('a failed write is retried on foreground', async () => {
  const device = await launchProApp();
  jest.spyOn(device.widget, 'writeSnapshot').mockRejectedValueOnce(new Error('Write failed.'));
  await toggleSwitch('Wet');
  await simulateEvent(device.foreground.emit);
  expect(device.widget.snapshot.rearValue).toBe('5.6');
});
