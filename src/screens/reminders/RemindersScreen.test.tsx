import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  simulateEvent,
  toggleSwitch,
} from '../../../dev/testing/app';
import { createDevice, createPendingPromise, SERVICE_FAULTS } from '../../../dev/testing/device';

const TOGGLE = 'Remind me to check';

async function enableReminder(device = createDevice()) {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton(/^Reminders/);
  await toggleSwitch(TOGGLE);
  return device;
}

test('enabling schedules a year of notifications', async () => {
  const { notifications } = await enableReminder();
  expect(notifications.scheduled.at(0).date).toEqual(new Date(2027, 0, 9, 9));
  expect(notifications.scheduled.at(-1).date).toEqual(new Date(2028, 0, 8, 9));
});

test('the next date follows the interval and the weekday', async () => {
  await enableReminder();
  await selectOption('Monthly');
  await selectOption('Tuesday');
  expect(screen.getByText('Next: Tuesday, February 2')).toBeOnTheScreen();
});

test('the picked time is scheduled', async () => {
  const { notifications } = await enableReminder();
  await pressButton(/^Time/);
  await simulateEvent(() =>
    screen.getByLabelText('Time').props.onChange(new Date(2027, 0, 8, 18, 30)),
  );
  expect(notifications.scheduled[0].date).toEqual(new Date(2027, 0, 9, 18, 30));
});

test('an edit resets the anchor date', async () => {
  const device = await enableReminder();
  await selectOption('Every 2 weeks');
  await selectOption('Monday');
  expect(device.readStoredData('reminder').anchorDate).toBe('2027-01-11');
});

test('disabling cancels every notification', async () => {
  const { notifications } = await enableReminder();
  await toggleSwitch(TOGGLE);
  expect(notifications.scheduled).toEqual([]);
});

test('the schedule follows the hemisphere', async () => {
  const { notifications } = await enableReminder();
  await selectOption('Southern');
  expect(notifications.scheduled[0].body).toBe('Tap to see what to pump.');
});

test('the schedule follows the language', async () => {
  const { notifications } = await enableReminder();
  await pressButton('Back');
  await selectOption('Deutsch');
  expect(notifications.scheduled[0].title).toBe('Zeit für den Reifencheck');
});

test('the schedule is extended on foreground', async () => {
  const { notifications, foreground } = await enableReminder();
  jest.setSystemTime(new Date(2027, 5, 1, 12));
  await simulateEvent(foreground.emit);
  expect(notifications.scheduled.at(-1).date).toEqual(new Date(2028, 4, 27, 9));
});

test('an unchanged plan is not rescheduled on foreground or launch', async () => {
  const device = await enableReminder();
  const replaceScheduled = jest.spyOn(device.notifications, 'replaceScheduled');
  await simulateEvent(device.foreground.emit);
  await restartApp(device);
  expect(replaceScheduled).not.toHaveBeenCalled();
});

test('rescheduling never overlaps itself', async () => {
  const { notifications } = await enableReminder();
  notifications.replaceScheduled = jest.fn(createPendingPromise);
  await selectOption('Monday');
  await advanceTime(60_000);
  await selectOption('Tuesday');
  expect(notifications.replaceScheduled).toHaveBeenCalledTimes(1);
});

test.each([
  ['Asia/Tokyo', 1],
  ['Europe/Dublin', 0],
])(
  'a foreground in %s, after a launch in Dublin, reloads %i times',
  async (timeZone, expectedCount) => {
    const device = await enableReminder();
    device.deviceLocale.timeZone = timeZone;
    await simulateEvent(device.foreground.emit);
    expect(device.lifecycle.reloadApp).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a revoked permission turns the toggle off on foreground, with the hint', async () => {
  const { notifications, foreground } = await enableReminder();
  notifications.permission = 'denied';
  await simulateEvent(foreground.emit);

  expect(screen.getByRole('switch', { name: TOGGLE })).not.toBeChecked();
  expect(screen.getByRole('alert', { name: /system settings/ })).toBeOnTheScreen();
});

describe.each(SERVICE_FAULTS)('a notification service that %s', (_description, failCall) => {
  test.each(['hasPermission', 'replaceScheduled'])('is reported for %s', async (method) => {
    const device = createDevice();
    device.notifications[method] = failCall;
    await enableReminder(device);
    await advanceTime(10_000);
    expect(screen.getByRole('alert', { name: /did not accept the reminders/ })).toBeOnTheScreen();
  });
});
