import { isDate } from '../cells/dateTime';
import { RowError } from '../importErrors';
import type { CsvRow } from '../table/csvRows';
import { getCell, type Table } from '../table/readTable';

const TRUE_VALUE = /^(1([.,]0+)?|true|yes|y|x)$/i;

/**
 * Two stray quotation marks are valid CSV, which merges the rows between them into one cell. Unlike
 * the lines of a note, those rows have a date in the date column and reach that cell's column.
 */
function hasMergedRows(row: CsvRow, { delimiter, columns }: Table): boolean {
  if (row.lastLine === row.line) return false;
  const mergedIndex = row.cells.findIndex((cell) => cell.includes('\n'));
  const lines = row.cells.join(delimiter).split('\n');
  const datedLines = lines.filter((line) => {
    const cells = line.split(delimiter);
    return cells.length > mergedIndex && isDate(getCell({ cells }, columns.date));
  });
  return datedLines.length > 1;
}

/** Throws a RowError if `row` is malformed or marked as deleted. */
export function checkRow(row: CsvRow, table: Table): void {
  if (row.hasUnclosedQuote || hasMergedRows(row, table)) {
    throw new RowError(`A quotation mark isn't closed, so this runs on to line ${row.lastLine}.`);
  }
  if (row.cells.slice(table.header.length).some((cell) => cell.trim() !== '')) {
    throw new RowError('There are more values than columns. Look for a stray comma.');
  }
  if (TRUE_VALUE.test(getCell(row, table.columns.deleted))) {
    throw new RowError('This was deleted in the other app.');
  }
}
