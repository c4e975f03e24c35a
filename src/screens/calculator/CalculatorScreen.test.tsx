import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import {
  advanceTime,
  getPressures,
  launchApp,
  launchProApp,
  pressButton,
  selectOption,
  simulateEvent,
  toggleSwitch,
  typeText,
} from '../../../dev/testing/app';

test.each([
  ['notSubscribed', 'Bike and rider'],
  ['subscribed', 'Today’s ride'],
])('with billing %s, the first section is %s', async (billing, expectedTitle) => {
  await launchApp({ billing });
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedTitle);
});

test.each([
  ['notSubscribed', 'Rear, 86 PSI'],
  ['subscribed', 'Rear, 86 PSI, range 5.4–6.4 bar'],
])('with billing %s, the secondary line is %s', async (billing, expectedLabel) => {
  await launchApp({ billing });
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['Gravel, Pro feature', selectOption],
  ['Tubeless, Pro feature', selectOption],
  ['Hookless, Pro feature', selectOption],
  ['Offroad, Pro feature', selectOption],
  ['Wet, Pro feature', toggleSwitch],
  ['Inner tube, Pro feature', toggleSwitch],
  [/^Rim inner width, 19.mm, Pro feature/, pressButton],
  ['Temperature, Off, Pro feature', pressButton],
  ['Luggage, None, Pro feature', pressButton],
  ['Fine-tune', pressButton],
])('the locked input %s opens the Paywall', async (name, pressControl) => {
  await launchApp();
  await pressControl(name);
  expect(screen.getByRole('heading', { name: 'Pumpwise Pro' })).toBeOnTheScreen();
});

test('a tubular hides the tube and rim type inputs', async () => {
  await launchProApp();
  await selectOption('Tubular');

  expect(screen.queryByRole('switch', { name: 'Inner tube' })).toBeNull();
  expect(screen.queryByRole('radio', { name: 'Hookless' })).toBeNull();
});

test('a 28 mm tire on a 25 mm rim gets the widths that fit', async () => {
  await launchProApp([{ frontWidthMm: 28, rearWidthMm: 28 }]);
  await typeText('Rim inner width', '25');

  expect(
    screen.getByText(
      'ETRTO pairs 28 mm tires with rims of 16–23 mm. Your 25 mm rim takes tires of 29–40 mm.',
    ),
  ).toBeOnTheScreen();
});

describe('while the keyboard is open', () => {
  async function openKeyboard() {
    await launchApp();
    await simulateEvent(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }),
    );
  }

  test('the card collapses to both pressures', async () => {
    await openKeyboard();
    expect(screen.queryByText('86 PSI')).toBeNull();
    expect(getPressures()).toEqual(['4.0 bar', '5.9 bar']);
  });

  test('a warning is repeated under the pressures', async () => {
    await openKeyboard();
    await typeText('Total weight', '110');
    expect(
      screen.getAllByText('Rear held at the safety maximum', { includeHiddenElements: true }),
    ).toHaveLength(2);
  });
});

test('a changed result is announced once, with its warning', async () => {
  await launchApp();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await typeText('Total weight', '110');
  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Front 5.8\u00A0bar, rear 8.3\u00A0bar. Rear held at the safety maximum'],
  ]);
});

describe('the offer to apply a weight change', () => {
  async function changeWeightOfFirstBike(weightsKg) {
    const device = await launchProApp(weightsKg.map((totalWeightKg) => ({ totalWeightKg })));
    await typeText('Total weight', '77');
    await pressButton('Increase Total weight');
    return () => device.readStoredData('profiles').map(({ totalWeightKg }) => totalWeightKg);
  }

  test('adds the whole difference to the other bikes', async () => {
    const readStoredWeights = await changeWeightOfFirstBike([75, 80, 90]);
    await pressButton('Apply');
    expect(readStoredWeights()).toEqual([78, 83, 93]);
  });

  test('changes no other bike when declined', async () => {
    const readStoredWeights = await changeWeightOfFirstBike([75, 80]);
    await pressButton('Only this bike');
    expect(readStoredWeights()).toEqual([78, 80]);
  });

  test('says when a bike would stop at its weight limit', async () => {
    await changeWeightOfFirstBike([75, 149]);
    expect(
      screen.getByText('+3 kg on your other bike too? One stops at its weight limit.'),
    ).toBeOnTheScreen();
  });

  test('is absent with one profile', async () => {
    await changeWeightOfFirstBike([75]);
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  });
});
