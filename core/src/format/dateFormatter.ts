import {
  countDaysBetween,
  getYear,
  type CalendarDate,
  type DateRange,
} from '../calendar/calendarDate';
import type { ClockTime } from '../calendar/timeZone';

const DATE_STYLES = {
  /** Friday, January 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 8 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 8, 2027 */
  shortWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** Jan 2027 */
  monthWithYear: { year: 'numeric', month: 'short' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const ADJACENT_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export interface DateFormatter {
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  /** Returns "Today", "Yesterday" or "Tomorrow", else a short date, with its year if that differs. */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
  formatDateRange: (range: DateRange) => string;
  formatTime: (time: ClockTime) => string;
}

/** Dates and times carry no zone, so they are both parsed and formatted as UTC. */
export function createDateFormatter(languageTag: string, uses24HourClock: boolean): DateFormatter {
  // Constructing a DateTimeFormat takes milliseconds on Hermes, so each is built on first use.
  const formats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };

  function formatInUtc(isoText: string, options: Intl.DateTimeFormatOptions): string {
    const format =
      formats.get(options) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    formats.set(options, format);
    return format.format(new Date(isoText));
  }

  return {
    formatDate: (date, style) => formatInUtc(date, DATE_STYLES[style]),
    formatRelativeDate(date, today) {
      const style = getYear(date) === getYear(today) ? 'short' : 'shortWithYear';
      return (
        ADJACENT_DAY_NAMES.get(countDaysBetween(today, date)) ??
        formatInUtc(date, DATE_STYLES[style])
      );
    },
    formatDateRange({ from, to }) {
      const dates = from === to ? [from] : [from, to];
      return dates.map((date) => formatInUtc(date, DATE_STYLES.shortWithYear)).join(' – ');
    },
    // Hermes on Android treats `h23` as `h24`, which writes 00:30 as 24:30.
    formatTime: (time) => formatInUtc(`1970-01-01T${time}:00Z`, timeOptions).replace(/^24/, '00'),
  };
}
