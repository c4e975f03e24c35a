import type * as ExpoNotifications from 'expo-notifications';
import type { Linking } from 'react-native';

import type { Notifications } from './types';
import type { NotificationContent, PlannedNotification } from '../utils/reminders/types';

const CHANNEL_ID = 'reminders';

/** Reads `status`, because `granted` stays true on Android when notifications are switched off. */
function isGranted({ status }: ExpoNotifications.NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

function getContent(request: ExpoNotifications.NotificationRequest): NotificationContent {
  const { title, body } = request.content;
  return { id: request.identifier, title: title ?? '', body: body ?? '' };
}

/** Android reports a date trigger's Unix time in milliseconds as `value`. Null on iOS. */
function getAlarmDate({ trigger }: ExpoNotifications.NotificationRequest): Date | null {
  return trigger && 'value' in trigger ? new Date(Number(trigger.value)) : null;
}

export function createNotifications(
  expoNotifications: typeof ExpoNotifications,
  linking: Pick<typeof Linking, 'openSettings'>,
): Notifications {
  let hasRestoredAlarms = false;

  // Without a handler, a reminder that comes due while the app is open is not shown.
  expoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** Creates or renames the Android channel. It has no effect on iOS. */
  async function setChannel(name: string): Promise<void> {
    await expoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: expoNotifications.AndroidImportance.DEFAULT,
    });
  }

  function scheduleNotification({ id, title, body, date }: PlannedNotification): Promise<string> {
    return expoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: expoNotifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }

  /** A force stop on Android cancels the alarms, but expo-notifications still lists `requests`. */
  async function restoreAlarms(requests: ExpoNotifications.NotificationRequest[]): Promise<void> {
    for (const request of requests) {
      const date = getAlarmDate(request);
      if (date !== null && date.getTime() > Date.now()) {
        await scheduleNotification({ ...getContent(request), date });
      }
    }
  }

  return {
    async hasPermission() {
      return isGranted(await expoNotifications.getPermissionsAsync());
    },
    async requestPermission(channelName) {
      // Android 13 and later show the prompt only once a channel exists.
      await setChannel(channelName);
      const permissions = await expoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return isGranted(permissions);
    },
    async getScheduled() {
      const requests = await expoNotifications.getAllScheduledNotificationsAsync();
      if (!hasRestoredAlarms) {
        await restoreAlarms(requests);
        hasRestoredAlarms = true;
      }
      return requests.map(getContent);
    },
    async replaceScheduled(notifications, channelName) {
      await expoNotifications.cancelAllScheduledNotificationsAsync();
      await setChannel(channelName);
      await Promise.all(notifications.map(scheduleNotification));
    },
    onTap(listener) {
      const subscription = expoNotifications.addNotificationResponseReceivedListener(() =>
        listener(),
      );
      return () => subscription.remove();
    },
    openSystemSettings: () => linking.openSettings(),
  };
}
