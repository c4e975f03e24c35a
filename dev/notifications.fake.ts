import { createEmitter } from './emitter';
import type { Notifications } from '../src/api/types';
import type { PlannedNotification } from '../src/utils/reminders/types';

export class FakeNotifications implements Notifications {
  /** A request grants an undetermined permission. */
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  scheduled: PlannedNotification[] = [];
  readonly taps = createEmitter();
  readonly onTap = this.taps.subscribe;

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.hasPermission();
  }

  async getScheduled(): Promise<PlannedNotification[]> {
    return this.scheduled;
  }

  async replaceScheduled(notifications: PlannedNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  /** Simulates a rider who allows notifications in the system settings. */
  readonly openSystemSettings = async (): Promise<void> => {
    this.permission = 'granted';
  };
}
