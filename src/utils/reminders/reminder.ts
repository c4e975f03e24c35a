import { calculateReminderDates } from './calculateReminderDates';
import { formatLocalDate } from './localDates';
import type { Reminder } from './types';

export const DEFAULT_REMINDER: Reminder = {
  enabled: false,
  interval: '1w',
  weekday: 6,
  timeHHMM: '09:00',
  anchorDate: null,
};

/** Every edit restarts the cycle: `anchorDate` becomes the first occurrence after `now`. */
export function applyReminderChanges(
  reminder: Reminder,
  changes: Partial<Reminder>,
  now: Date,
): Reminder {
  const unanchored = { ...reminder, ...changes, anchorDate: null };
  const [firstDate] = calculateReminderDates(unanchored, now);
  return { ...unanchored, anchorDate: firstDate ? formatLocalDate(firstDate) : null };
}
