import type { DateRange } from '../calendar/calendarDate';
import type { LogRecord, SkippedRow } from './importTypes';

/** Returns null if `records` is empty. */
export function findDateRange(records: LogRecord[]): DateRange | null {
  const dates = [...new Set(records.map(({ payload }) => payload.date))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : null;
}

/** Returns the first, middle and last of `records`, without repeats. */
export function selectSamples(records: LogRecord[]): LogRecord[] {
  const indexes = new Set([0, Math.floor(records.length / 2), records.length - 1]);
  return [...indexes].flatMap((index) => records[index] ?? []);
}

/** Puts rare reasons first, so that hundreds of deleted rows do not hide one typing error. */
export function sortSkippedRows(rows: SkippedRow[]): SkippedRow[] {
  const rowCounts = new Map<string, number>();
  const getRowCount = ({ reason }: SkippedRow): number => rowCounts.get(reason) ?? 0;
  for (const row of rows) rowCounts.set(row.reason, getRowCount(row) + 1);
  return [...rows].sort((first, second) => getRowCount(first) - getRowCount(second));
}
