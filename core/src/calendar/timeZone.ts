import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import type { CalendarDate } from './calendarDate';

/** A 24-hour wall-clock time as `HH:mm`. */
export type ClockTime = string;

export function getCalendarDate(instant: Date | string, timeZone: string): CalendarDate {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

export function getClockTime(instant: Date | string, timeZone: string): ClockTime {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}

/** Returns the instant at which clocks in `timeZone` show `time` on `date`. */
export function getInstant(date: CalendarDate, time: ClockTime, timeZone: string): Date {
  return fromZonedTime(`${date}T${time}`, timeZone);
}
