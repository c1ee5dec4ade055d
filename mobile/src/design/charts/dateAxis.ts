import {
  countDaysBetween,
  fromEpochDay,
  toEpochDay,
  type CalendarDate,
  type DateRange,
} from '@weektide/core/calendar/calendarDate';
import type { DateFormatter, DateStyle } from '@weektide/core/format/dateFormatter';
import { scaleUtc } from 'd3-scale';
import { millisecondsInDay } from 'date-fns/constants';
import type { Axis, AxisTick } from './chartTypes';

const TICK_COUNT = 4;

function getDateStyle(tickDates: Date[], { from, to }: DateRange): DateStyle {
  const areMonthStarts = tickDates.length > 1 && tickDates.every((date) => date.getUTCDate() === 1);
  if (!areMonthStarts) return 'short';
  return countDaysBetween(from, to) > 365 ? 'monthWithYear' : 'month';
}

/** Returns an axis in epoch days, with ticks at round dates and at `today` if it is in `range`. */
export function buildDateAxis(
  range: DateRange,
  { formatDate }: DateFormatter,
  today?: CalendarDate,
): Axis {
  const { from, to } = range;
  const tickDates = scaleUtc([new Date(from), new Date(to)], [0, 1])
    .ticks(TICK_COUNT)
    .filter((date) => date.getTime() % millisecondsInDay === 0);
  const style = getDateStyle(tickDates, range);
  const ticks = tickDates.map((date): AxisTick => {
    const value = date.getTime() / millisecondsInDay;
    return { value, label: formatDate(fromEpochDay(value), style) };
  });
  if (today && from <= today && today <= to)
    ticks.push({ value: toEpochDay(today), label: 'Today', isEmphasized: true });
  return { domain: [toEpochDay(from), toEpochDay(to)], ticks };
}
