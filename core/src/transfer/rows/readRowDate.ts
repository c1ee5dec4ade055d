import { millisecondsInDay } from 'date-fns/constants';
import { fromEpochDay } from '../../calendar/calendarDate';
import { isDate, parseDateTime } from '../cells/dateTime';
import { parseTime } from '../cells/time';
import { quoteCell, RowError } from '../importErrors';
import type { CsvRow } from '../table/csvRows';
import { getCell } from '../table/readTable';
import type { DatedRow, RowContext } from './rowContext';

/** A time with an offset from UTC is converted to the user's zone. Any other stays as written. */
export function readRowDate(row: CsvRow, context: RowContext): DatedRow {
  const { columns, zones, timeZone } = context;
  const cell = getCell(row, columns.date);
  if (cell === '') throw new RowError('There is no date.');
  const dateTime = parseDateTime(cell, context.dateOrder);
  if (!dateTime) {
    throw new RowError(
      isDate(cell)
        ? `${quoteCell(cell)} has the day and month in the other order.`
        : `${quoteCell(cell)} isn't a date with a day, month and year.`,
    );
  }

  let epochDay = dateTime.epochDay;
  let timeMs = parseTime(getCell(row, columns.time)) ?? dateTime.timeMs;
  let instantMs: number | null = null;

  const isUtcColumn = columns.date?.unit === 'UTC' || columns.time?.unit === 'UTC';
  const offsetMs = dateTime.offsetMs ?? (isUtcColumn ? 0 : null);
  if (timeMs !== null && offsetMs !== null) {
    instantMs = epochDay * millisecondsInDay + timeMs - offsetMs;
    const wallClockMs = zones.toWallClockMs(instantMs, timeZone);
    epochDay = Math.floor(wallClockMs / millisecondsInDay);
    timeMs = wallClockMs - epochDay * millisecondsInDay;
  }

  if (epochDay > context.todayEpochDay) throw new RowError(`${quoteCell(cell)} is in the future.`);
  return { cells: row.cells, date: fromEpochDay(epochDay), timeMs, instantMs };
}
