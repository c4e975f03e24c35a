import type { Language } from '../settings';

export function formatDate(date: Date, language: Language): string {
  return date.toLocaleDateString(language, { day: 'numeric', month: 'long', year: 'numeric' });
}

export function formatWeekdayAndDate(date: Date, language: Language): string {
  return date.toLocaleDateString(language, { weekday: 'long', day: 'numeric', month: 'long' });
}

/** With `uses24HourClock` null, the language decides the clock format. */
export function formatTime(
  date: Date,
  language: Language,
  uses24HourClock: boolean | null,
): string {
  const options: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? 'h23' : 'h12';
  return date.toLocaleTimeString(language, options);
}

export function formatWeekday(
  isoWeekday: number,
  length: 'short' | 'long',
  language: Language,
): string {
  // January 2024 starts on a Monday, so its day of the month equals the ISO weekday.
  return new Date(Date.UTC(2024, 0, isoWeekday)).toLocaleDateString(language, {
    weekday: length,
    timeZone: 'UTC',
  });
}
