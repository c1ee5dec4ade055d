import { inferDateOrder } from './cells/date';
import { foldText } from './cells/text';
import { quoteCell } from './importErrors';
import type { DateOrder, ImportQuestion } from './importTypes';
import { hasColumn } from './table/columns';
import { MONTH_FIRST_HEADER_SETS } from './table/headerNames';
import { getCell, type Table } from './table/readTable';

/** Stops the import until the user has answered `question`. */
export class AmbiguityError extends Error {
  constructor(readonly question: ImportQuestion) {
    super(`answers.${question.key} is required to read ${question.example}`);
  }
}

export function formatQuestion({ key, example }: ImportQuestion): string {
  return key === 'weightUnit'
    ? `Which unit is the weight ${quoteCell(example)} in?`
    : `Which comes first in the date ${quoteCell(example)}, the month or the day?`;
}

/** Takes the order that the dates prove, then `answer`, then that of an app known by its header. */
export function resolveDateOrder(table: Table, answer: DateOrder | undefined): DateOrder {
  const cells = [...new Set(table.rows.map((row) => getCell(row, table.columns.date)))];
  const inferredOrders = cells.map((cell) => inferDateOrder(foldText(cell)));
  const hasDayFirst = inferredOrders.includes('day-first');
  const hasMonthFirst = inferredOrders.includes('month-first');
  if (hasDayFirst !== hasMonthFirst) return hasDayFirst ? 'day-first' : 'month-first';
  if (answer) return answer;

  const example = cells[inferredOrders.findIndex((order) => order !== null)];
  const isMonthFirstApp = MONTH_FIRST_HEADER_SETS.some((names) =>
    names.every((name) => hasColumn(table.header, name)),
  );
  // With no example, both orders read every date alike.
  if (isMonthFirstApp || example === undefined) return 'month-first';
  throw new AmbiguityError({ key: 'dateOrder', example });
}
