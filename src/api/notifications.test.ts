import { createNotifications } from './notifications';

const JANUARY = { id: 'jan', title: 'Check tires', body: 'Cold', date: new Date(2027, 0, 9, 18) };
const JULY = { id: 'jul', title: 'Check tires', body: 'Warm', date: new Date(2027, 6, 3, 18) };

function createFakeModule() {
  const requests = [];
  const channels = new Map();
  const responseListeners = new Set();
  return {
    requests,
    channels,
    emitResponse: () => responseListeners.forEach((listener) => listener({})),
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn().mockResolvedValue({ status: 'granted', granted: true }),
    requestPermissionsAsync: jest.fn().mockResolvedValue({ status: 'granted', granted: true }),
    setNotificationChannelAsync: async (id, channel) => channels.set(id, channel),
    scheduleNotificationAsync: jest.fn(async (request) => requests.push(request)),
    getAllScheduledNotificationsAsync: async () => requests,
    cancelAllScheduledNotificationsAsync: async () => requests.splice(0),
    addNotificationResponseReceivedListener(listener) {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
  };
}

let nativeModule;
let linking;
let notifications;

beforeEach(() => {
  nativeModule = createFakeModule();
  linking = { openSettings: jest.fn().mockResolvedValue(undefined) };
  notifications = createNotifications(nativeModule, linking);
});

describe('hasPermission', () => {
  it.each([
    ['granted', true],
    ['denied', false],
    ['undetermined', false],
  ])('maps status %s to %s', async (status, expected) => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ status, granted: expected });
    expect(await notifications.hasPermission()).toBe(expected);
  });

  it('is false when Android keeps the runtime permission but notifications are off', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });
    expect(await notifications.hasPermission()).toBe(false);
  });
});

describe('requestPermission', () => {
  it.each([
    ['granted', true],
    ['denied', false],
  ])('maps status %s to %s', async (status, expected) => {
    nativeModule.requestPermissionsAsync.mockResolvedValue({ status, granted: expected });
    expect(await notifications.requestPermission('Reminders')).toBe(expected);
  });

  it('creates the channel before it prompts', async () => {
    let channelCountAtPrompt;
    nativeModule.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = nativeModule.channels.size;
      return { status: 'granted' };
    });
    await notifications.requestPermission('Reminders');
    expect(channelCountAtPrompt).toBe(1);
  });
});

describe('getScheduled', () => {
  const HOUR_MS = 60 * 60 * 1000;

  function storeRequest(trigger) {
    const request = { identifier: 'jan', content: { title: 'Check tires', body: 'Cold' }, trigger };
    nativeModule.getAllScheduledNotificationsAsync = async () => [request];
  }

  it('restores the alarm of a stored Android request', async () => {
    const date = new Date(Date.now() + HOUR_MS);
    storeRequest({ type: 'date', value: date.getTime() });
    await notifications.getScheduled();
    expect(nativeModule.requests).toMatchObject([
      { identifier: 'jan', content: { title: 'Check tires', body: 'Cold' }, trigger: { date } },
    ]);
  });

  it('restores alarms once per launch', async () => {
    storeRequest({ type: 'date', value: Date.now() + HOUR_MS });
    await notifications.getScheduled();
    await notifications.getScheduled();
    expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('restores no alarm for a past date', async () => {
    storeRequest({ type: 'date', value: Date.now() - HOUR_MS });
    await notifications.getScheduled();
    expect(nativeModule.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('does not reschedule an iOS request', async () => {
    storeRequest({ type: 'timeInterval', seconds: 3600 });
    await notifications.getScheduled();
    expect(nativeModule.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('replaceScheduled', () => {
  it('schedules each notification with a date trigger', async () => {
    await notifications.replaceScheduled([JANUARY, JULY], 'Reminders');
    expect(nativeModule.requests).toMatchObject([
      { identifier: 'jan', trigger: { type: 'date', date: JANUARY.date } },
      { identifier: 'jul', trigger: { type: 'date', date: JULY.date } },
    ]);
  });

  it('replaces the earlier notifications', async () => {
    await notifications.replaceScheduled([JANUARY], 'Reminders');
    await notifications.replaceScheduled([JULY], 'Reminders');
    expect(await notifications.getScheduled()).toEqual([
      { id: 'jul', title: 'Check tires', body: 'Warm' },
    ]);
  });

  it('cancels all notifications for an empty list', async () => {
    await notifications.replaceScheduled([JANUARY], 'Reminders');
    await notifications.replaceScheduled([], 'Reminders');
    expect(await notifications.getScheduled()).toEqual([]);
  });

  it('delivers on a channel with the latest name', async () => {
    await notifications.requestPermission('Reminders');
    await notifications.replaceScheduled([JANUARY], 'Erinnerungen');
    const [{ trigger }] = nativeModule.requests;
    expect(nativeModule.channels.get(trigger.channelId).name).toBe('Erinnerungen');
  });

  it('schedules the remaining notifications when one is rejected', async () => {
    nativeModule.scheduleNotificationAsync.mockRejectedValueOnce(new Error('past date'));
    await expect(notifications.replaceScheduled([JANUARY, JULY], 'Reminders')).rejects.toThrow();
    expect(nativeModule.requests).toMatchObject([{ identifier: 'jul' }]);
  });
});

describe('onTap', () => {
  it('calls the listener for a notification response', () => {
    const listener = jest.fn();
    notifications.onTap(listener);
    nativeModule.emitResponse();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('stops after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = notifications.onTap(listener);
    unsubscribe();
    nativeModule.emitResponse();
    expect(listener).not.toHaveBeenCalled();
  });
});

it('shows a banner while the app is in the foreground', async () => {
  const [handler] = nativeModule.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('opens the system settings of the app', async () => {
  await notifications.openSystemSettings();
  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});
