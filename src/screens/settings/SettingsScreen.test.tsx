import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  blurField,
  getPressures,
  launchApp,
  pressButton,
  selectOption,
  simulateEvent,
} from '../../../dev/testing/app';

async function openSettings(options) {
  const device = await launchApp(options);
  await pressButton('Settings');
  return device;
}

test('the pressure unit applies to Calculator', async () => {
  await openSettings();
  await selectOption('PSI');
  await pressButton('Back');
  expect(getPressures()).toEqual(['58 PSI', '86 PSI']);
});

test('a unit switch rewrites no stored value', async () => {
  const device = await openSettings({ bikes: [{ totalWeightKg: 150 }] });
  await selectOption('lb');
  await pressButton('Back');
  await blurField('Total weight');
  expect(device.readStoredData('profiles')[0].totalWeightKg).toBe(150);
});

test.each([
  ['notSubscribed', ['Free', 'Get Pumpwise Pro']],
  ['trial', ['Pro trial', 'First payment on January 15, 2027']],
  ['subscribed', ['Pro', 'Renews on January 8, 2028']],
])('billing state %s shows %j', async (billing, expectedTexts) => {
  await openSettings({ billing });
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a cancelled subscription shows its end date', async () => {
  const device = await openSettings({ billing: 'trial' });
  device.billing.willAutoRenew = false;
  await simulateEvent(device.foreground.emit);
  expect(screen.getByText('Ends on January 15, 2027')).toBeOnTheScreen();
});

test('a restore reports its outcome', async () => {
  await openSettings();
  await pressButton('Restore purchases');
  expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
});

test('a later purchase removes the outcome of an empty restore', async () => {
  await openSettings();
  for (const label of ['Restore purchases', 'Get Pumpwise Pro', 'Start free trial', 'Done'])
    await pressButton(label);
  expect(screen.queryByText(/no active subscription/)).toBeNull();
});

test('Manage subscription opens the store', async () => {
  const device = await openSettings({ billing: 'subscribed' });
  const openManagement = jest.spyOn(device.billing, 'openSubscriptionManagement');
  await pressButton('Manage subscription');
  expect(openManagement).toHaveBeenCalledTimes(1);
});
