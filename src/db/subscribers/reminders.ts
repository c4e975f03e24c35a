import type { Unsubscribe } from '../../api/types';
import { planNotifications } from '../../utils/reminders/planNotifications';
import type { NotificationContent } from '../../utils/reminders/types';
import type { Runtime } from '../runtime';
import { SERVICE_TIMEOUT_MS } from '../withTimeout';
import { subscribeSerialTask } from './serialTask';

function serializeNotifications(notifications: NotificationContent[]): string {
  return JSON.stringify(notifications.map(({ id, title, body }) => [id, title, body]).sort());
}

async function updateSchedule({ store, actions, services, i18n }: Runtime): Promise<void> {
  const { notifications } = services;
  if (store.getState().reminder.enabled && !(await notifications.hasPermission())) {
    actions.updateReminder({ enabled: false });
    store.setState({ reminderFailure: 'permissionDenied' });
  }

  const scheduled = await notifications.getScheduled();
  const { reminder, settings } = store.getState();
  const t = i18n.getFixedT(settings.language);
  const planned = planNotifications(reminder, settings.hemisphere, new Date(), t);
  if (serializeNotifications(planned) !== serializeNotifications(scheduled)) {
    await notifications.replaceScheduled(planned, t('reminders.title'));
  }
}

/** Keeps the system's pending notifications equal to the planned ones. */
export function subscribeReminders(runtime: Runtime): Unsubscribe {
  const { getState, setState } = runtime.store;
  const reportFailure = (): void => setState({ reminderFailure: 'schedulingFailed' });

  return subscribeSerialTask(
    runtime,
    ({ reminder, settings }) => [reminder, settings.language, settings.hemisphere],
    async () => {
      // A timeout is reported but does not end the run, because two runs must never overlap.
      const timer = setTimeout(reportFailure, SERVICE_TIMEOUT_MS);
      try {
        await updateSchedule(runtime);
        if (getState().reminderFailure === 'schedulingFailed') setState({ reminderFailure: null });
      } catch {
        reportFailure();
      } finally {
        clearTimeout(timer);
      }
    },
  );
}
