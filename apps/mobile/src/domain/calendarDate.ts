/** Returns the local calendar date of an instant as YYYY-MM-DD. */
export function toCalendarDate(instant: Date): string {
  const month = String(instant.getMonth() + 1).padStart(2, "0");
  const day = String(instant.getDate()).padStart(2, "0");
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Returns local noon on a YYYY-MM-DD date. Midnight does not exist on some daylight saving days. */
export function parseCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}
