import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { getPressures, pressButton, renderApp } from '../../../dev/testing/app';
import { createDevice } from '../../../dev/testing/device';

test('a render error shows a recovery screen that leads back to Calculator', async () => {
  // React logs the caught error.
  console.error.mockImplementation(() => {});
  const device = createDevice();
  device.TimePicker = () => {
    throw new Error('Render failed.');
  };
  await renderApp(device);
  for (const label of ['Settings', /^Reminders/, /^Time/]) await pressButton(label);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  await pressButton('Try again');
  expect(getPressures()).toEqual(['4.0 bar', '5.9 bar']);
});
