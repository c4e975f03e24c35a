import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { TRAIL_BIKE } from '../../../../dev/fixtures/profiles';
import {
  blurField,
  getField,
  getPressures,
  launchApp,
  launchProApp,
  pressButton,
  selectOption,
  switchProfile,
  typeText,
} from '../../../../dev/testing/app';

describe('total weight', () => {
  test('a valid edit is saved without leaving the field', async () => {
    const device = await launchApp();
    await typeText('Total weight', ' 82,5');
    expect(device.readStoredData('profiles')[0].totalWeightKg).toBe(82.5);
  });

  test('the typed text stays until the field loses focus', async () => {
    await launchApp();
    await typeText('Total weight', '82,');
    expect(getField('Total weight')).toHaveDisplayValue('82,');

    await blurField('Total weight');
    expect(getField('Total weight')).toHaveDisplayValue('82');
  });

  test('typing 455 keeps the value from before the edit', async () => {
    const device = await launchApp();
    await typeText('Total weight', '455');

    expect(getPressures()).toEqual(['4.0 bar', '5.9 bar']);
    expect(device.readStoredData('profiles')[0].totalWeightKg).toBe(75);
  });

  test.each([
    ['kg', 'Enter 40 to 150 kg.'],
    ['lb', 'Enter 88 to 330 lb.'],
  ])('the error names the range in %s', async (weightUnit, expectedError) => {
    await launchApp({ settings: { weightUnit } });
    await typeText('Total weight', '455');
    expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  });

  test('88 lb is stored as 40 kg', async () => {
    const device = await launchApp({ settings: { weightUnit: 'lb' } });
    await typeText('Total weight', '88');
    expect(device.readStoredData('profiles')[0].totalWeightKg).toBe(40);
  });

  test('the stepper replaces invalid text', async () => {
    await launchApp();
    await typeText('Total weight', 'abc');
    await pressButton('Increase Total weight');
    expect(getField('Total weight')).toHaveDisplayValue('76');
  });

  test('draft text does not follow a profile switch', async () => {
    await launchProApp([{}, { name: 'Second bike' }]);
    await typeText('Total weight', '455');
    await switchProfile('Second bike');
    expect(getField('Total weight')).toHaveDisplayValue('75');
  });
});

describe('tire width', () => {
  test('a sidewall size is echoed', async () => {
    await launchProApp([TRAIL_BIKE]);
    await typeText('Front tire', '29x2.25');
    expect(screen.getByText('Read as 57 mm')).toBeOnTheScreen();
  });

  test('an MTB width also displays in inches', async () => {
    await launchProApp([{ ...TRAIL_BIKE, frontWidthMm: 57 }]);
    expect(screen.getByText('2.25″')).toBeOnTheScreen();
  });

  test('a fractional size points to the ETRTO marking', async () => {
    await launchApp();
    await typeText('Front tire', '27 x 1 1/4');
    expect(screen.getByRole('alert', { name: /ETRTO marking/ })).toBeOnTheScreen();
  });

  test('a bike type change discards invalid text', async () => {
    await launchProApp();
    await typeText('Front tire', '57');
    await selectOption('MTB');
    expect(getField('Front tire')).toHaveDisplayValue('60');
  });
});

describe('printed maximum', () => {
  const options = {
    bikes: [{ totalWeightKg: 100, frontWidthMm: 30, rearWidthMm: 30 }],
    settings: { pressureUnit: 'psi' },
  };

  test('it limits a free rider’s result', async () => {
    await launchApp(options);
    await typeText('Printed maximum', '73');
    expect(getPressures()).toEqual(['58 PSI', '73 PSI']);
  });

  test('its banner gives both pressures and a wider size', async () => {
    await launchApp(options);
    await typeText('Printed maximum', '73');
    expect(
      screen.getByText(/calls for 87 PSI, but the limit is 73 PSI.*try 35 mm at the rear/),
    ).toBeOnTheScreen();
  });

  test('a bar figure typed as PSI is rejected', async () => {
    await launchApp(options);
    await typeText('Printed maximum', '5');
    expect(screen.getByRole('alert', { name: 'Enter 29 to 174 PSI.' })).toBeOnTheScreen();
  });

  test('empty text removes it', async () => {
    await launchApp({ bikes: [{ printedMaxBar: 5 }] });
    await typeText('Printed maximum', '');
    expect(getPressures()).toEqual(['4.0 bar', '5.9 bar']);
  });
});

describe('temperature', () => {
  test('one temperature alone shows a hint', async () => {
    await launchProApp([{ pumpTempC: 20 }]);
    expect(screen.getByText(/Set both temperatures/)).toBeOnTheScreen();
  });

  test('the stepper reaches a negative value', async () => {
    const device = await launchProApp([{ pumpTempC: 20, rideTempC: 0 }]);
    await pressButton(/^Temperature/);
    await pressButton('Decrease On the ride');
    expect(device.readStoredData('profiles')[0].rideTempC).toBe(-1);
  });

  test('the result card gives the outside reading in the rider’s unit', async () => {
    await launchProApp([{ pumpTempC: 20, rideTempC: 0 }], { tempUnit: 'F' });
    expect(screen.getByText('Outside at 32 °F: 4.0 / 5.9 bar')).toBeOnTheScreen();
  });
});

describe('luggage', () => {
  test('it loads only its own wheel', async () => {
    await launchProApp([{ totalWeightKg: 80 }]);
    await pressButton('Luggage, None');
    await typeText('Rear luggage', '10');
    expect(getPressures()).toEqual(['4.2 bar', '7.6 bar']);
  });

  test.each([
    ['Front luggage', 'Enter 0 to 55 kg.'],
    ['Total weight', 'Enter 40 to 130 kg.'],
  ])('%s keeps the sum within 150 kg', async (label, expectedError) => {
    await launchProApp([{ rearLuggageKg: 20 }]);
    await pressButton(/^Luggage/);
    await typeText(label, '131');
    expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  });

  test('empty text means none', async () => {
    await launchProApp([{ rearLuggageKg: 10 }]);
    await pressButton(/^Luggage/);
    await typeText('Rear luggage', '');
    expect(getPressures()).toEqual(['4.0 bar', '5.9 bar']);
  });

  test('the result card names it', async () => {
    await launchProApp([{ frontLuggageKg: 4, rearLuggageKg: 8 }]);
    expect(screen.getByText('Smooth tarmac · Dry · Luggage 12 kg')).toBeOnTheScreen();
  });

  test.each(['subscribed', 'expired'])('one tap clears it when billing is %s', async (billing) => {
    const device = await launchApp({ billing, bikes: [{ frontLuggageKg: 4, rearLuggageKg: 8 }] });
    await pressButton('Clear luggage');
    expect(device.readStoredData('profiles')[0]).toMatchObject({
      frontLuggageKg: 0,
      rearLuggageKg: 0,
    });
  });
});
