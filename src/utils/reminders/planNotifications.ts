import type { TFunction } from 'i18next';

import type { Hemisphere } from '../settings';
import { calculateReminderDates } from './calculateReminderDates';
import type { PlannedNotification, Reminder } from './types';

/** One tip for each month of the cold season, in order. */
const COLD_SEASON_TIPS = [
  'cooling',
  'wetLeaves',
  'warmRoom',
  'sealant',
  'storage',
  'potholes',
] as const;

/** Zero-based: October in the north, April in the south. */
const FIRST_COLD_MONTH: Record<Hemisphere, number> = { north: 9, south: 3 };

export function planNotifications(
  reminder: Reminder,
  hemisphere: Hemisphere,
  now: Date,
  t: TFunction,
): PlannedNotification[] {
  const title = t('notification.title');
  const body = t('notification.body');
  return calculateReminderDates(reminder, now).map((date) => {
    const tip = COLD_SEASON_TIPS[(date.getMonth() - FIRST_COLD_MONTH[hemisphere] + 12) % 12];
    return {
      id: `reminder-${date.toISOString()}`,
      date,
      title,
      body: tip ? `${body} ${t(`notification.tips.${tip}`)}` : body,
    };
  });
}
