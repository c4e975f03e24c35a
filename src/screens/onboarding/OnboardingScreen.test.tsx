import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  blurField,
  getField,
  getPressures,
  launchApp,
  pressButton,
  restartApp,
  selectOption,
  typeText,
} from '../../../dev/testing/app';

test('language and units start from the device locale', async () => {
  await launchApp({ bikes: [], locale: { languageCodes: ['es'], measurementSystem: 'us' } });
  await pressButton('Ver mi presión');

  expect(screen.getByLabelText('Detrás: 86 PSI')).toBeOnTheScreen();
});

test('invalid text blocks completion', async () => {
  await launchApp({ bikes: [] });
  await typeText('Total weight', '455');
  await blurField('Total weight');

  expect(screen.getByRole('button', { name: 'Show my pressure' })).toBeDisabled();
});

test('a weight typed before its unit is selected is kept', async () => {
  await launchApp({ bikes: [] });
  await typeText('Total weight', '210');
  await selectOption('lb');
  await pressButton('Show my pressure');

  expect(getField('Total weight')).toHaveDisplayValue('210');
});

test('the first profile survives a restart', async () => {
  const device = await launchApp({ bikes: [] });
  await typeText('Tire width', '700x28c');
  await pressButton('Show my pressure');
  await restartApp(device);

  expect(screen.getByText('My bike')).toBeOnTheScreen();
  expect(getPressures()).toEqual(['4.0 bar', '5.0 bar']);
});
