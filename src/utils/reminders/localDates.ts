/** Formats the local calendar date as `2027-01-09`. */
export function formatLocalDate(date: Date): string {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function formatTimeHHMM(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Uses calendar fields, not milliseconds, so that the local time survives daylight saving. */
export function createLocalDate(day: Date, timeHHMM: string, dayOffset = 0): Date {
  const [hours, minutes] = timeHHMM.split(':').map(Number);
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() + dayOffset, hours, minutes);
}
