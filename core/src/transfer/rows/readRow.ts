import type { LogType } from '../../records/recordTypes';
import { catchRowError } from '../importErrors';
import type { LogEntry } from '../importTypes';
import type { CsvRow } from '../table/csvRows';
import type { Table } from '../table/readTable';
import { checkRow } from './checkRow';
import { readDoses } from './readDoses';
import { readMeal } from './readMeal';
import { readRowDate } from './readRowDate';
import { readSideEffect } from './readSideEffect';
import { readWater } from './readWater';
import { readWeight } from './readWeight';
import type { DatedRow, RowContext } from './rowContext';
import { findRatingColumns, readRating } from './symptomRatings';

/** Throws a RowError to skip its own entries. The row's other readers still run. */
type EntryReader = (row: DatedRow, context: RowContext, skipReasons: string[]) => LogEntry[];

const ENTRY_READERS: Record<LogType, EntryReader> = {
  dose: readDoses,
  meal: readMeal,
  sideEffect: readSideEffect,
  water: readWater,
  weight: readWeight,
};

export interface RowResult {
  location: string;
  timeMs: number | null;
  entries: LogEntry[];
  skipReasons: string[];
}

export function createRowReader(table: Table, context: RowContext): (row: CsvRow) => RowResult {
  const readers: EntryReader[] = [
    ...table.logTypes.map((logType) => ENTRY_READERS[logType]),
    ...findRatingColumns(table).map(
      (column) => (row: DatedRow) => readRating(row, column, context),
    ),
  ];
  const linePrefix = table.fileName === null ? 'Line' : `${table.fileName}, line`;

  return (row) => {
    const location = `${linePrefix} ${row.line}`;
    const skipReasons: string[] = [];
    const datedRow = catchRowError(skipReasons, () => {
      checkRow(row, table);
      return readRowDate(row, context);
    });
    if (!datedRow) return { location, timeMs: null, entries: [], skipReasons };

    const entries = readers.flatMap(
      (read) => catchRowError(skipReasons, () => read(datedRow, context, skipReasons)) ?? [],
    );
    if (entries.length + skipReasons.length === 0) skipReasons.push('There is nothing to import.');
    return { location, timeMs: datedRow.timeMs, entries, skipReasons };
  };
}
