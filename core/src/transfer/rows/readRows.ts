import { toEpochDay } from '../../calendar/calendarDate';
import { getCalendarDate } from '../../calendar/timeZone';
import { findThousandsMarks } from '../cells/quantity';
import { resolveDateOrder } from '../dateOrder';
import { ROWS_PER_BATCH, type ImportOptions } from '../importTypes';
import { MEAL_EXPORT_HEADER } from '../table/headerNames';
import { getCell, type Table } from '../table/readTable';
import { createZoneConverter } from '../zoneConverter';
import { createRowReader, type RowResult } from './readRow';
import { isDecimalColumn } from './readWeight';
import type { RowContext } from './rowContext';

function buildRowContext(table: Table, { now, timeZone, answers }: ImportOptions): RowContext {
  const { columns, commentUnit, rows } = table;
  const amountColumn = table.logTypes.includes('water') ? columns.water : columns.energy;
  const today = getCalendarDate(now, timeZone);
  const currentYear = Number(today.slice(0, 4));
  return {
    columns,
    commentUnit,
    todayEpochDay: toEpochDay(today),
    timeZone,
    zones: createZoneConverter(),
    dateOrder: resolveDateOrder(table, answers.dateOrder, currentYear),
    weightUnit: answers.weightUnit,
    hasDecimalWeights: isDecimalColumn(
      rows.map((row) => getCell(row, columns.stone ?? columns.weight ?? columns.amount)),
    ),
    hasKilojouleCells: rows.some((row) => /kj$/i.test(getCell(row, columns.energy))),
    canHaveTotals: table.header.join() !== MEAL_EXPORT_HEADER.join(),
    thousandsMarks: findThousandsMarks(rows.map((row) => getCell(row, amountColumn))),
  };
}

export async function readRows(table: Table, options: ImportOptions): Promise<RowResult[]> {
  const readRow = createRowReader(table, buildRowContext(table, options));
  const results: RowResult[] = [];
  for (let start = 0; start < table.rows.length; start += ROWS_PER_BATCH) {
    results.push(...table.rows.slice(start, start + ROWS_PER_BATCH).map(readRow));
    await options.onProgress?.(results.length / table.rows.length);
  }
  return results;
}
