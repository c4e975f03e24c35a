export const REMINDER_INTERVALS = ['1w', '2w', '1m'] as const;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export interface Reminder {
  enabled: boolean;
  interval: (typeof REMINDER_INTERVALS)[number];
  /** ISO 8601 weekday: Monday is 1. */
  weekday: number;
  /** Local time, such as `18:30`. */
  timeHHMM: string;
  /** Local date of the first occurrence, such as `2027-01-09`. It fixes the two-week cycle. */
  anchorDate: string | null;
}

export interface NotificationContent {
  /** Derived from the delivery time, so equal ids mean equal times. */
  id: string;
  title: string;
  body: string;
}

export interface PlannedNotification extends NotificationContent {
  date: Date;
}
