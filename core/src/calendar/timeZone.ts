import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import type { CalendarDate } from './calendarDate';

/** A 24-hour wall-clock time as `HH:mm`. */
export type ClockTime = string;

const WALL_CLOCK_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/**
 * Returns the wall clock of `timeZone` as ISO text. `formatInTimeZone` of date-fns-tz is an hour
 * late when the system's own zone skips that hour, and it adds all of date-fns to the bundle.
 */
function formatWallClock(instant: Date | string, timeZone: string): string {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone });
  formatsByTimeZone.set(timeZone, format);
  const fields = format.format(new Date(instant)).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields.map(Number);
  // Hermes on Android treats `h23` as `h24`, which writes the first hour of a day as 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute)).toISOString();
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
