import { findYearLastDate, inferDateOrder, parseEpochDay } from './cells/date';
import { foldText } from './cells/text';
import { FileError, quoteCell } from './importErrors';
import type { DateOrder } from './importTypes';
import { AmbiguityError } from './questions';
import { hasColumn } from './table/columns';
import { MONTH_FIRST_HEADER_SETS } from './table/headerNames';
import { getCell, type Table } from './table/readTable';

/** Any two dates are sorted, in one direction or the other. */
const MIN_SORTED_DATE_COUNT = 3;

/** Refuses `dates` such as 26-03-02 if their first numbers make more recent years than their last. */
function checkYearIsLast(dates: string[], currentYear: number): void {
  const numbers = dates.map((date) => date.split(/\D+/).map(Number));
  const minLastNumber = numbers.reduce((min, [, , last = 0]) => Math.min(min, last), Infinity);
  const canBeYearFirst = numbers.every(
    ([year = 0, month = 0]) => year > minLastNumber && year <= currentYear % 100 && month <= 12,
  );
  if (dates[0] && canBeYearFirst) {
    throw new FileError(
      `The year in ${quoteCell(dates[0])} could be the first number or the last. Write the years with four digits and try again.`,
    );
  }
}

function parseEpochDays(dates: string[], order: DateOrder): number[] {
  return dates.flatMap((date) => parseEpochDay(date, order) ?? []);
}

/** Returns the days from the first to the last, or Infinity if sorted in neither direction. */
function calculateSortedSpan(epochDays: number[]): number {
  const steps = epochDays.map((day, index) => day - (epochDays[index - 1] ?? day));
  const isSorted = steps.every((step) => step >= 0) || steps.every((step) => step <= 0);
  return isSorted ? Math.abs(steps.reduce((total, step) => total + step, 0)) : Infinity;
}

/**
 * True if only one of `dates` proves `order`, `order` leaves them unsorted, and the other dates fit
 * the opposite order better: only it sorts them, or it sorts them into a shorter span.
 */
function isProofDoubtful(dates: string[], order: DateOrder): boolean {
  const otherDates = dates.filter((date) => inferDateOrder(date) !== order);
  if (dates.length - otherDates.length > 1) return false;
  if (otherDates.length < MIN_SORTED_DATE_COUNT) return false;
  if (calculateSortedSpan(parseEpochDays(dates, order)) < Infinity) return false;

  const oppositeOrder = order === 'day-first' ? 'month-first' : 'day-first';
  const oppositeSpan = calculateSortedSpan(parseEpochDays(otherDates, oppositeOrder));
  return oppositeSpan < calculateSortedSpan(parseEpochDays(otherDates, order));
}

function findProvenOrder(dates: string[]): DateOrder | undefined {
  const orders = new Set(dates.map(inferDateOrder));
  if (orders.has('day-first') === orders.has('month-first')) return undefined;
  const order = orders.has('day-first') ? 'day-first' : 'month-first';
  return isProofDoubtful(dates, order) ? undefined : order;
}

/** Takes the order that the dates prove, then `answer`, then that of an app known by its header. */
export function resolveDateOrder(
  table: Table,
  answer: DateOrder | undefined,
  currentYear: number,
): DateOrder {
  const cells = [...new Set(table.rows.map((row) => getCell(row, table.columns.date)))];
  const dates = [...new Set(cells.flatMap((cell) => findYearLastDate(foldText(cell)) ?? []))];
  checkYearIsLast(dates, currentYear);
  const order = findProvenOrder(dates) ?? answer;
  if (order) return order;

  const example =
    dates.find((date) => inferDateOrder(date) === 'ambiguous') ??
    dates.find((date) => inferDateOrder(date) !== null);
  const isMonthFirstApp = MONTH_FIRST_HEADER_SETS.some((names) =>
    names.every((name) => hasColumn(table.header, name)),
  );
  // With no example, both orders read every date alike.
  if (isMonthFirstApp || example === undefined) return 'month-first';
  throw new AmbiguityError({ key: 'dateOrder', example });
}
