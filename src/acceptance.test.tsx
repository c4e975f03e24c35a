import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { GRAVEL_BIKE, RACE_BIKE } from '../dev/fixtures/profiles';
import {
  dragSlider,
  getField,
  getPressures,
  launchApp,
  launchProApp,
  pressButton,
  selectOption,
  switchProfile,
  toggleSwitch,
  typeText,
} from '../dev/testing/app';

const TUBED_MTB = {
  bikeType: 'mtb',
  rimInnerWidthMm: 30,
  frontWidthMm: 60,
  rearWidthMm: 60,
  totalWeightKg: 60,
  surface: 'offroad',
};

test.each([
  ['75', ['4.0 bar', '5.9 bar'], 'Front raised to this bike type’s minimum.'],
  ['110', ['5.8 bar', '8.3 bar'], 'Rear held at the safety maximum'],
])(
  '1: a fresh install with %s kg on 25 mm shows %j and its note',
  async (weight, expectedPressures, note) => {
    await launchApp({ bikes: [] });
    await typeText('Total weight', weight);
    await typeText('Tire width', '25');
    await pressButton('Show my pressure');

    expect(getPressures()).toEqual(expectedPressures);
    expect(screen.getByText(note)).toBeOnTheScreen();
  },
);

test.each([
  ['gravel', 32, 23, ['3.3 bar', '4.5 bar'], '65 PSI'],
  ['road', 28, 19, ['4.1 bar', '5.0 bar'], '72 PSI'],
])(
  '2: hookless %s at %i mm is capped',
  async (bikeType, widthMm, rimInnerWidthMm, expectedPressures, rearPsi) => {
    await launchProApp([
      {
        bikeType,
        rimInnerWidthMm,
        frontWidthMm: widthMm,
        rearWidthMm: widthMm,
        totalWeightKg: 100,
      },
    ]);
    await selectOption('Tubeless');
    await selectOption('Hookless');

    expect(getPressures()).toEqual(expectedPressures);
    expect(screen.getByText(rearPsi)).toBeOnTheScreen();
    expect(screen.getByText('Rear held at the hookless limit')).toBeOnTheScreen();
  },
);

test('3: wet lowers both values by 5%', async () => {
  await launchProApp([{ totalWeightKg: 90 }]);
  expect(getPressures()).toEqual(['4.7 bar', '7.1 bar']);

  await toggleSwitch('Wet');
  expect(getPressures()).toEqual(['4.5 bar', '6.7 bar']);
});

test('4: the pinch-flat banner shows for an MTB with tubes and not for road', async () => {
  await launchProApp([TUBED_MTB]);
  expect(screen.getByRole('alert', { name: /Front and rear: pinch-flat risk/ })).toBeOnTheScreen();

  await selectOption('Road');
  expect(screen.queryByText(/pinch-flat/)).toBeNull();
});

test('5: the front fine-tune stops at +0.5 bar and leaves the rear unchanged', async () => {
  await launchProApp();
  await pressButton('Fine-tune');
  const releaseSlider = await dragSlider('Front offset', 14);
  await releaseSlider();

  expect(screen.getByText('+0.5 bar')).toBeOnTheScreen();
  expect(getPressures()).toEqual(['4.4 bar', '5.9 bar']);
});

test('6: each profile shows its own rear width', async () => {
  await launchProApp([RACE_BIKE, { ...GRAVEL_BIKE, rearWidthMm: 45 }]);
  await switchProfile('Gravel bike');
  expect(getField('Rear tire')).toHaveDisplayValue('45');

  await switchProfile('Race bike');
  expect(getField('Rear tire')).toHaveDisplayValue('28');
});

test('7: a second profile opens the Paywall for a free rider', async () => {
  await launchApp();
  await pressButton(/switch bike/);
  await pressButton('New profile');

  expect(screen.getByRole('heading', { name: 'Pumpwise Pro' })).toBeOnTheScreen();
});

test('8: results update offline', async () => {
  await launchApp({ billing: 'offline' });
  await typeText('Total weight', '90');

  expect(getPressures()).toEqual(['4.7 bar', '7.1 bar']);
});

test('8: a purchase offline reports that the store is unavailable', async () => {
  const device = await launchApp();
  await pressButton('Fine-tune');
  device.billing.state = 'offline';
  await pressButton('Start free trial');

  expect(screen.getByRole('alert', { name: 'Store unavailable, try again' })).toBeOnTheScreen();
});

test('9: pumping at 20 °C for a ride at 0 °C raises the values', async () => {
  await launchProApp();
  await pressButton('Temperature, Off');
  await typeText('Where you pump', '20');
  await typeText('On the ride', '0');

  expect(getPressures()).toEqual(['4.4 bar', '6.4 bar']);
});

test('9: Explanation lists the temperature step', async () => {
  await launchProApp([{ pumpTempC: 20, rideTempC: 0 }]);
  await pressButton('How we got there');

  expect(
    screen.getByLabelText(
      'Temperature, Pump at 20 °C, ride at 0 °C. Front 4.37 bar, rear 6.40 bar',
    ),
  ).toBeOnTheScreen();
});

test('10: a denied permission leaves the reminder off and shows the settings hint', async () => {
  const device = await launchApp();
  device.notifications.permission = 'denied';
  await pressButton('Settings');
  await pressButton(/^Reminders/);
  await toggleSwitch('Remind me to check');

  expect(screen.getByRole('switch', { name: 'Remind me to check' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

test('11: German applies to every open screen and to Explanation', async () => {
  await launchApp();
  await pressButton('Settings');
  await selectOption('Deutsch');
  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();

  await pressButton('So wird gerechnet');
  expect(screen.getByLabelText(/^Basisdruck.*Vorne 3,93 bar, hinten 5,90 bar/)).toBeOnTheScreen();

  await pressButton('Zurück');
  await pressButton('Zurück');
  expect(screen.getByLabelText('Hinten: 5,9 bar')).toBeOnTheScreen();
});

test('12: the widget snapshot follows a profile switch', async () => {
  const device = await launchProApp([RACE_BIKE, GRAVEL_BIKE]);
  await switchProfile('Gravel bike');

  expect(device.widget.snapshot).toMatchObject({
    isPro: true,
    profileName: 'Gravel bike',
    frontValue: '1.7',
    rearValue: '2.6',
    unit: 'bar',
  });
});
