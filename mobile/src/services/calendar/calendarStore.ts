import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getCalendarDate } from '@weektide/core/calendar/timeZone';
import { createFormatter, type Formatter } from '@weektide/core/format/formatter';
import { shallow } from 'zustand/shallow';
import type { DeviceLocale } from '../device/deviceLocale';
import type { Services } from '../services';

export interface CalendarState {
  /** Updated every minute and on foreground. */
  now: Date;
  today: CalendarDate;
  /** The date that Today shows and that new logs go to. Never after `today`. */
  selectedDate: CalendarDate;
  locale: DeviceLocale;
  formatter: Formatter;
}

/** Reads the clock and the locale. Values that equal those of `previous` keep their identity. */
export function readCalendarState(
  { getNow, getDeviceLocale }: Services,
  previous?: CalendarState,
): CalendarState {
  const now = getNow();
  const locale = getDeviceLocale();
  const today = getCalendarDate(now, locale.timeZone);
  const selectedDate = previous?.today === today ? previous.selectedDate : today;
  if (previous && shallow(previous.locale, locale))
    return { ...previous, now, today, selectedDate };

  const formatter = createFormatter(locale.languageTag, locale.uses24HourClock);
  return { now, today, selectedDate, locale, formatter };
}
