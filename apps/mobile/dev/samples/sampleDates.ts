import { toCalendarDate } from "@/domain/calendarDate";

const DAY_MS = 24 * 60 * 60 * 1000;

export function getPastTimestamp(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export function getPastDate(dayCount: number): string {
  return toCalendarDate(new Date(getPastTimestamp(dayCount)));
}
