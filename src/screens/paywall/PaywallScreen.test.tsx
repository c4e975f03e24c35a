import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getPressures,
  launchApp,
  pressButton,
  simulateEvent,
  toggleSwitch,
} from '../../../dev/testing/app';

const UNAVAILABLE = 'Store unavailable, try again';
const PRO_ENTITLEMENT = { isPro: true, expiresAt: null, inTrial: false, willAutoRenew: true };

async function openPaywall(state, delayMs = 0) {
  const { billing } = await launchApp({ billing: state });
  billing.delayMs = delayMs;
  await pressButton('Fine-tune');
  return billing;
}

test('a new rider sees the price with the trial terms', async () => {
  await openPaywall('notSubscribed');
  expect(screen.getByText('7 days free, then €14.99 per year')).toBeOnTheScreen();
});

test('a returning subscriber sees no trial wording', async () => {
  await openPaywall('expired');
  expect(screen.getByText('€14.99')).toBeOnTheScreen();
  expect(screen.queryByText(/trial|days free/)).toBeNull();
});

test('a purchase unlocks the inputs', async () => {
  await openPaywall('notSubscribed');
  await pressButton('Start free trial');
  await pressButton('Done');
  await toggleSwitch('Wet');
  expect(getPressures()).toEqual(['4.0 bar', '5.6 bar']);
});

test('a double tap starts one purchase', async () => {
  const purchase = jest.spyOn(await openPaywall('refusing'), 'purchase');
  const button = screen.getByRole('button', { name: 'Start free trial' });
  await simulateEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a cancelled purchase is silent', async () => {
  await openPaywall('refusing');
  await pressButton('Start free trial');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
});

test('a pending purchase is explained and leaves the button enabled', async () => {
  await openPaywall('pending');
  await pressButton('Start free trial');

  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
});

test('a later approval activates Pro', async () => {
  const billing = await openPaywall('pending');
  await pressButton('Start free trial');
  await simulateEvent(() => billing.setState('trial'));
  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});

test('an offline store can be retried', async () => {
  const billing = await openPaywall('offline');
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();

  billing.state = 'notSubscribed';
  await pressButton('Try again');
  expect(screen.getByText('€14.99')).toBeOnTheScreen();
});

test.each([
  ['notSubscribed', /no active subscription/],
  ['subscribed', 'Pro is active'],
  ['offline', UNAVAILABLE],
])('a restore in state %s shows %s', async (state, expectedText) => {
  const billing = await openPaywall('notSubscribed');
  billing.state = state;
  await pressButton('Restore purchases');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the 10 s timeout', () => {
  test('ends the loading state', async () => {
    await openPaywall('notSubscribed', 15_000);
    await advanceTime(9000);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();

    await advanceTime(1000);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test('does not discard a late offer', async () => {
    await openPaywall('notSubscribed', 15_000);
    await advanceTime(15_000);
    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
  });

  test('prevents a purchase when the store cannot be reached', async () => {
    const billing = await openPaywall('notSubscribed');
    billing.delayMs = 15_000;
    await pressButton('Start free trial');
    await advanceTime(60_000);

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(billing.state).toBe('notSubscribed');
  });

  test('does not cover the time in the store’s own sheet', async () => {
    const billing = await openPaywall('notSubscribed');
    billing.purchase = () =>
      new Promise((resolve) =>
        setTimeout(resolve, 60_000, { status: 'purchased', entitlement: PRO_ENTITLEMENT }),
      );
    await pressButton('Start free trial');
    await advanceTime(30_000);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();

    await advanceTime(30_000);
    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });
});

test.each([
  ['Terms of use', 'Pro subscription'],
  ['Privacy policy', 'No data is collected'],
])('%s opens in the app', async (label, expectedHeading) => {
  await openPaywall('notSubscribed');
  await pressButton(label);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
