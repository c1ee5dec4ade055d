import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import type { CalendarDate } from './calendarDate';

/** A 24-hour wall-clock time as `HH:mm`. */
export type ClockTime = string;

/**
 * Returns the wall clock of `timeZone` as ISO text. Only the offset comes from `formatInTimeZone`,
 * which formats a time an hour late if the system's own zone skips that hour.
 */
function formatWallClock(instant: Date | string, timeZone: string): string {
  const date = new Date(instant);
  const offsetMs = getTimezoneOffset(formatInTimeZone(date, timeZone, 'xxx'));
  return new Date(date.getTime() + offsetMs).toISOString();
}

export function getCalendarDate(instant: Date | string, timeZone: string): CalendarDate {
  return formatWallClock(instant, timeZone).slice(0, 10);
}

export function getClockTime(instant: Date | string, timeZone: string): ClockTime {
  return formatWallClock(instant, timeZone).slice(11, 16);
}

/** Returns the instant at which clocks in `timeZone` show `time` on `date`. */
export function getInstant(date: CalendarDate, time: ClockTime, timeZone: string): Date {
  return fromZonedTime(`${date}T${time}`, timeZone);
}
