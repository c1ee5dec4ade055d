import { millisecondsInDay } from 'date-fns/constants';

/** A date as `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const ALL_DATES: DateRange = { from: '1000-01-01', to: '9999-12-31' };

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns a negative count if `to` precedes `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function listDates({ from, to }: DateRange): CalendarDate[] {
  const length = countDaysBetween(from, to) + 1;
  return Array.from({ length }, (_, index) => addCalendarDays(from, index));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the week that contains `date`. `firstWeekday` is numbered as in `getWeekday`. */
export function getWeekRange(date: CalendarDate, firstWeekday: number): DateRange {
  const from = addCalendarDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { from, to: addCalendarDays(from, 6) };
}

export function getYear(date: CalendarDate): number {
  return new Date(date).getUTCFullYear();
}
