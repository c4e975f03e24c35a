import { shallow } from 'zustand/vanilla/shallow';

import type { Notifications } from '../api/types';
import { applyReminderChanges } from '../utils/reminders/reminder';
import type { Reminder } from '../utils/reminders/types';
import type { Settings } from '../utils/settings';
import type { FileKey } from './files/fileFormats';
import type { AppStore } from './store';
import { SERVICE_TIMEOUT_MS, withTimeout } from './withTimeout';

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): void;
  updateReminder(changes: Partial<Reminder>): void;
  /** Requests the notification permission, and enables the reminder if it is granted. */
  enableReminder(channelName: string): Promise<void>;
  dismissLoadFailure(key: FileKey): void;
}

export function createSettingsActions(
  { getState, setState }: AppStore,
  notifications: Notifications,
): SettingsActions {
  function updateReminder(changes: Partial<Reminder>): void {
    const { reminder } = getState();
    if (shallow({ ...reminder, ...changes }, reminder)) return;
    setState({
      reminder: applyReminderChanges(reminder, changes, new Date()),
      reminderFailure: null,
    });
  }

  return {
    updateReminder,

    updateSettings(changes) {
      const settings = { ...getState().settings, ...changes };
      if (!shallow(settings, getState().settings)) setState({ settings });
    },

    async enableReminder(channelName) {
      try {
        // Only the first call has a timeout: the second waits for user input.
        const isGranted =
          (await withTimeout(notifications.hasPermission(), SERVICE_TIMEOUT_MS)) ||
          (await notifications.requestPermission(channelName));
        if (isGranted) updateReminder({ enabled: true });
        else setState({ reminderFailure: 'permissionDenied' });
      } catch {
        setState({ reminderFailure: 'schedulingFailed' });
      }
    },

    dismissLoadFailure(key) {
      setState({ loadFailures: getState().loadFailures.filter((entry) => entry.key !== key) });
    },
  };
}
