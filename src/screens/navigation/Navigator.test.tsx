import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { getPressures, launchApp, pressButton, simulateEvent } from '../../../dev/testing/app';

describe.each(['widget', 'notifications'])('a tap from %s', (service) => {
  test.each([
    ['the Paywall above Settings', ['Settings', 'Get Pumpwise Pro'], 'Pumpwise Pro'],
    ['a sheet', [/switch bike/], 'Your bikes'],
  ])('returns to Calculator from %s', async (_description, labels, title) => {
    const device = await launchApp();
    for (const label of labels) await pressButton(label);
    await simulateEvent(device[service].taps.emit);

    expect(screen.queryByText(title)).toBeNull();
    expect(getPressures()).toEqual(['4.0 bar', '5.9 bar']);
  });

  test('leaves an unfinished Onboarding open', async () => {
    const device = await launchApp({ bikes: [] });
    await simulateEvent(device[service].taps.emit);
    expect(screen.getByRole('button', { name: 'Show my pressure' })).toBeOnTheScreen();
  });
});
