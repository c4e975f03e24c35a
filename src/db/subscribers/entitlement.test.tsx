import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { FAT_BIKE, GRAVEL_BIKE, RACE_BIKE } from '../../../dev/fixtures/profiles';
import {
  advanceTime,
  getPressures,
  launchApp,
  launchProApp,
  renderApp,
  restartApp,
  selectOption,
  simulateEvent,
} from '../../../dev/testing/app';
import { createDevice, createPendingPromise } from '../../../dev/testing/device';

const AFTER_TRIAL = new Date(2027, 0, 20);

const isProShown = () => screen.queryByLabelText('Wet, Pro feature') === null;

test('the first frame does not wait for billing', async () => {
  const device = createDevice();
  device.billing.delayMs = 60_000;
  await renderApp(device);
  expect(getPressures()).toEqual(['4.0 bar', '5.9 bar']);
});

test('the app waits for a slow entitlement cache instead of showing free mode', async () => {
  const device = await launchProApp();
  const { getItem } = device.secureStorage;
  device.secureStorage.getItem = (key) =>
    new Promise((resolve) => setTimeout(resolve, 1000, getItem(key)));
  device.billing.delayMs = 60_000;
  await restartApp(device);
  expect(screen.toJSON()).toBeNull();

  await advanceTime(1000);
  expect(screen.getByRole('switch', { name: 'Wet' })).toBeOnTheScreen();
  expect(isProShown()).toBe(true);
});

test('the cache keeps Pro offline', async () => {
  const device = await launchProApp();
  device.billing.state = 'offline';
  await restartApp(device);
  expect(isProShown()).toBe(true);
});

test('an expired renewing cache lapses only once the check has timed out', async () => {
  const device = await launchApp({ billing: 'trial' });
  device.billing.getEntitlement = createPendingPromise;
  jest.setSystemTime(AFTER_TRIAL);
  await restartApp(device);
  expect(isProShown()).toBe(true);

  await advanceTime(10_000);
  expect(isProShown()).toBe(false);
});

test('Pro lapses at its expiry while the app is open', async () => {
  const device = await launchApp({ billing: 'trial' });
  device.billing.state = 'expired';
  await advanceTime(AFTER_TRIAL - Date.now());
  expect(isProShown()).toBe(false);
});

test('a stale response does not overwrite a newer one', async () => {
  const { billing, foreground } = await launchApp();
  billing.delayMs = 5000;
  await simulateEvent(foreground.emit);
  billing.delayMs = 0;
  await simulateEvent(() => billing.setState('subscribed'));
  await advanceTime(5000);
  expect(isProShown()).toBe(true);
});

test('a response after the timeout is applied', async () => {
  const device = createDevice({ billing: 'subscribed' });
  device.billing.delayMs = 15_000;
  await renderApp(device);
  await advanceTime(15_000);
  expect(isProShown()).toBe(true);
});

describe('a lapse', () => {
  const HOOKLESS_GRAVEL_BIKE = {
    ...GRAVEL_BIKE,
    rimType: 'hookless',
    totalWeightKg: 110,
    fineTuneFrontBar: 0.1,
  };

  test.each([
    ['hookless gravel bike', HOOKLESS_GRAVEL_BIKE, ['2.3 bar', '3.3 bar'], ['2.6 bar', '3.5 bar']],
    ['fat bike', FAT_BIKE, ['0.60 bar', '0.75 bar'], ['0.55 bar', '0.75 bar']],
  ])(
    'keeps a %s safe and its data identical through trial, lapse and renewal',
    async (_description, bike, proPressures, lapsedPressures) => {
      const device = await launchApp({ billing: 'trial', bikes: [bike, RACE_BIKE] });
      const originalFiles = new Map(device.files);
      expect(getPressures()).toEqual(proPressures);

      await simulateEvent(() => device.billing.setState('expired'));
      expect(getPressures()).toEqual(lapsedPressures);

      await restartApp(device);
      await simulateEvent(() => device.billing.setState('subscribed'));
      expect(getPressures()).toEqual(proPressures);
      expect(device.files).toEqual(originalFiles);
    },
  );

  test('activates the first profile and says why', async () => {
    await launchApp({
      billing: 'expired',
      bikes: [RACE_BIKE, FAT_BIKE],
      settings: { activeProfileId: 'profile-1' },
    });
    expect(screen.getByText('Race bike')).toBeOnTheScreen();
    expect(screen.getByText('Pro is not active')).toBeOnTheScreen();
  });

  test('shows the fallback values in their controls', async () => {
    await launchApp({ billing: 'expired', bikes: [GRAVEL_BIKE] });
    expect(screen.getByRole('radio', { name: 'Smooth tarmac' })).toBeChecked();
    expect(screen.getByLabelText('Rim inner width, 23 mm, Pro feature')).toBeOnTheScreen();
  });

  test.each([
    [true, 'road'],
    [false, 'fat'],
  ])(
    'with confirmation %s, a change to the free bike type stores %s',
    async (isConfirmed, expectedType) => {
      const device = await launchApp({ billing: 'expired', bikes: [FAT_BIKE] });
      device.dialogs.confirmDestructiveAction.mockResolvedValue(isConfirmed);
      await selectOption('Road');
      expect(device.readStoredData('profiles')[0].bikeType).toBe(expectedType);
    },
  );
});
