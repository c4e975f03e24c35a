import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { GRAVEL_BIKE, RACE_BIKE, TRAIL_BIKE } from '../../../dev/fixtures/profiles';
import { launchProApp, pressButton } from '../../../dev/testing/app';

async function openExplanation(bike, settings) {
  await launchProApp([bike], settings);
  await pressButton('How we got there');
}

test('each step shows its real numbers, ending on the displayed value', async () => {
  await openExplanation(GRAVEL_BIKE);
  const rows = screen
    .getAllByRole('group')
    .map((row) => row.props['aria-label'].replaceAll('\u00A0', ' '));

  expect(rows).toEqual([
    'Wheel load, 40% of 88 kg / 60% of 88 kg. Front 35.2 kg, rear 52.8 kg',
    'Width on your rim, 40 + 0.4 × (25 − 23). Front 40.8 mm, rear 40.8 mm',
    'Base pressure, 15% tire drop. Front 2.21 bar, rear 3.32 bar',
    'Tubeless, × 0.92. Front 2.03 bar, rear 3.05 bar',
    'Fine gravel, × 0.90. Front 1.83 bar, rear 2.75 bar',
    'Wet, × 0.95. Front 1.74 bar, rear 2.61 bar',
    'Lower limit, At least 1.4 bar. Front 1.74 bar, rear 2.61 bar',
    'Upper limit, Bike type: 5.0 bar. Front 1.74 bar, rear 2.61 bar',
    'Pump to. Front 1.7 bar, rear 2.6 bar',
  ]);
});

test('a limit is named and rounded down in PSI', async () => {
  await openExplanation(RACE_BIKE, { pressureUnit: 'psi' });
  expect(screen.getByText('Hookless: 72 PSI')).toBeOnTheScreen();
});

test('an MTB shows the rim protection of each wheel', async () => {
  await openExplanation(TRAIL_BIKE);
  expect(screen.getByText('× 1.45 / × 1.15')).toBeOnTheScreen();
});

test('luggage has its own step', async () => {
  await openExplanation({ rearLuggageKg: 10 });
  expect(
    screen.getByLabelText('With luggage, 0 kg / +10 kg. Front 30 kg, rear 55 kg'),
  ).toBeOnTheScreen();
});

test('the chart has a text alternative', async () => {
  await openExplanation({});
  expect(
    screen.getByRole('img', {
      name: /At 20 mm: Front 5.5 bar, rear 8.2 bar\. At 40 mm: Front 3.0 bar, rear 3.0 bar/,
    }),
  ).toBeOnTheScreen();
});
