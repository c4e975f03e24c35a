import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, renderApp, typeText } from '../dev/testing/app';
import { createDevice, SERVICE_FAULTS } from '../dev/testing/device';

const SERVICE_METHODS = [
  ['secureStorage', ['getItem', 'setItem']],
  ['notifications', ['hasPermission', 'getScheduled', 'replaceScheduled']],
  ['widget', ['writeSnapshot']],
  ['billing', ['getEntitlement', 'getOffer']],
];

describe.each(SERVICE_FAULTS)('a service that %s', (_description, failCall) => {
  test.each(SERVICE_METHODS)(
    'does not stop an edit from being saved: %s',
    async (service, methods) => {
      const device = createDevice();
      for (const method of methods) device[service][method] = failCall;
      await renderApp(device);
      await advanceTime(2000);
      await typeText('Total weight', '90');

      expect(device.readStoredData('profiles')[0].totalWeightKg).toBe(90);
    },
  );

  test('is reported at launch: fileStorage', async () => {
    const device = createDevice();
    device.fileStorage.readText = failCall;
    await renderApp(device);
    await advanceTime(5000);

    expect(screen.getAllByRole('alert', { name: /could not be read/ })).toHaveLength(2);
  });
});

test('the splash screen is hidden once the app has rendered', async () => {
  const device = await launchApp();
  expect(device.lifecycle.hideSplashScreen).toHaveBeenCalledTimes(1);
});
