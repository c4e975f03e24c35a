import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { RACE_BIKE } from '../../../dev/fixtures/profiles';
import {
  dragSlider,
  getPressures,
  launchProApp,
  performAccessibilityAction,
  pressButton,
} from '../../../dev/testing/app';

async function openFineTune(bike = {}, settings = {}) {
  const device = await launchProApp([bike], settings);
  await pressButton('Fine-tune');
  return device;
}

test('the preview follows a drag before its release', async () => {
  await openFineTune();
  await dragSlider('Rear offset', -4);
  expect(getPressures()).toEqual(['4.0 bar', '5.7 bar']);
});

test('the slider stops at 7 PSI', async () => {
  await openFineTune({}, { pressureUnit: 'psi' });
  await dragSlider('Rear offset', -10);
  expect(screen.getByText('−7 PSI')).toBeOnTheScreen();
});

test('reaching an end gives one haptic impact', async () => {
  const device = await openFineTune();
  await dragSlider('Rear offset', 14);
  expect(device.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test('a screen reader’s increment saves one step', async () => {
  const device = await openFineTune();
  await performAccessibilityAction(
    screen.getByRole('adjustable', { name: 'Rear offset' }),
    'increment',
  );
  expect(device.readStoredData('profiles')[0].fineTuneRearBar).toBe(0.05);
});

test('reset clears both offsets', async () => {
  const device = await openFineTune({ fineTuneFrontBar: 0.3, fineTuneRearBar: -0.2 });
  await pressButton('Reset');
  expect(device.readStoredData('profiles')[0]).toMatchObject({
    fineTuneFrontBar: 0,
    fineTuneRearBar: 0,
  });
});

test.each([
  ['minimum', { fineTuneFrontBar: -0.2 }],
  ['maximum', { ...RACE_BIKE, fineTuneRearBar: 0.2 }],
])('the sheet says when the %s clamps an offset', async (limitName, bike) => {
  await openFineTune(bike);
  expect(screen.getByText(`The ${limitName} pressure limits this offset.`)).toBeOnTheScreen();
});
