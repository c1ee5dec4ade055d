import {
  countDaysBetween,
  fromEpochDay,
  toEpochDay,
  type CalendarDate,
  type DateRange,
} from '@weektide/core/calendar/calendarDate';
import type { DateFormatter, DateStyle } from '@weektide/core/format/dateFormatter';
import { utcTicks } from 'd3-time';
import { millisecondsInDay } from 'date-fns/constants';
import type { Axis, AxisTick } from './chartTypes';

const TICK_COUNT = 4;

function listRoundDates({ from, to }: DateRange): CalendarDate[] {
  return utcTicks(new Date(from), new Date(to), TICK_COUNT)
    .map((instant) => instant.getTime() / millisecondsInDay)
    .filter(Number.isInteger)
    .map(fromEpochDay);
}

function getDateStyle(roundDates: CalendarDate[], { from, to }: DateRange): DateStyle {
  const areMonthStarts = roundDates.length > 1 && roundDates.every((date) => date.endsWith('-01'));
  if (!areMonthStarts) return 'short';
  return countDaysBetween(from, to) > 365 ? 'monthWithYear' : 'month';
}

/** Returns an axis in epoch days. It labels `today`, round dates and, where they fit, its ends. */
export function buildDateAxis(
  range: DateRange,
  { formatDate }: DateFormatter,
  today?: CalendarDate,
): Axis {
  const { from, to } = range;
  const roundDates = listRoundDates(range);
  const style = getDateStyle(roundDates, range);
  const ticks = [...roundDates, from, to]
    .map((date): AxisTick => ({ value: toEpochDay(date), label: formatDate(date, style) }))
    .filter(
      (tick, _index, allTicks) => tick === allTicks.find(({ label }) => label === tick.label),
    );
  if (today && from <= today && today <= to)
    ticks.push({ value: toEpochDay(today), label: 'Today', isEmphasized: true });
  return { domain: [toEpochDay(from), toEpochDay(to)], ticks };
}
