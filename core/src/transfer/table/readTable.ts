import type { LogType } from '../../records/recordTypes';
import { findUnit, type Unit } from '../cells/quantity';
import { FileError } from '../importErrors';
import type { ProgressListener } from '../importTypes';
import type { TextFile } from '../unpackFile';
import { isHeader, listLogTypes, mapColumns, type Column, type Columns } from './columns';
import { parseCsvRows, type CsvRow } from './csvRows';
import { isUnitRow, joinHeaderRows } from './twoRowHeader';

const DELIMITERS = [',', ';', '\t', '|'];
/** Bounds memory, which the size limit does not do for very short lines. */
const MAX_LINE_COUNT = 1_000_000;
const HEADER_SEARCH_LENGTH = 16 * 1024;
const HEADER_SEARCH_ROW_COUNT = 20;
/** Libra's "#Units: kg". */
const UNIT_COMMENT = /\bunits?\W{1,3}([a-z]+)/i;
const PLACEHOLDER = /^(n\/?a|nan|null|none|[-–—]+)$/i;

export interface Table {
  fileName: string | null;
  delimiter: string;
  /** The cells of the header as the file has them. */
  headerRow: string[];
  /** `headerRow` with the units of the row below it, or the labels of the row above it. */
  header: string[];
  columns: Columns;
  logTypes: LogType[];
  /** The unit named above the header. */
  commentUnit?: Unit;
  /** The rows below the header. */
  rows: CsvRow[];
}

interface Layout extends Omit<Table, 'fileName' | 'rows'> {
  firstDataIndex: number;
}

/** Returns the trimmed cell, or '' if the column is absent. */
export function getTextCell(row: Pick<CsvRow, 'cells'>, column: Column | undefined): string {
  return (column && row.cells[column.index]?.trim()) ?? '';
}

/** As `getTextCell`, but also returns '' for a placeholder such as "n/a". */
export function getCell(row: Pick<CsvRow, 'cells'>, column: Column | undefined): string {
  const cell = getTextCell(row, column);
  return cell === '' || PLACEHOLDER.test(cell) ? '' : cell;
}

function readHeader(rows: CsvRow[], headerIndex: number): Omit<Layout, 'delimiter'> {
  const getCells = (offset: number): string[] => rows[headerIndex + offset]?.cells ?? [];
  const [previousRow, headerRow, nextRow] = [getCells(-1), getCells(0), getCells(1)];
  const hasUnitRow = isUnitRow(nextRow);
  const header = hasUnitRow
    ? joinHeaderRows(headerRow, headerRow, nextRow)
    : joinHeaderRows(headerRow, previousRow, headerRow);

  const columns = mapColumns(header);
  const firstDataIndex = headerIndex + (hasUnitRow ? 2 : 1);
  return { headerRow, header, columns, logTypes: listLogTypes(header, columns), firstDataIndex };
}

/** The delimiter is the one that yields a header: a title or comment line misleads a guess. */
async function findLayout(text: string): Promise<Layout | null> {
  for (const delimiter of DELIMITERS) {
    const rows = await parseCsvRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    let commentUnit: Unit | undefined;

    for (const [headerIndex, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
      if (isHeader(cells)) return { ...readHeader(rows, headerIndex), delimiter, commentUnit };
      commentUnit ??= findUnit(UNIT_COMMENT.exec(cells.join(' '))?.[1] ?? '');
    }
  }
  return null;
}

/** Returns null if `file` has no header row that names a date and something to import. */
export async function readTable(
  file: TextFile,
  onProgress: ProgressListener,
): Promise<Table | null> {
  const text = file.text.replace(/\r\n?/g, '\n');
  const layout = await findLayout(text);
  if (!layout) return null;
  if (text.split('\n', MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) {
    throw new FileError('This file has more than a million lines. Export a shorter date range.');
  }

  const rows = await parseCsvRows(text, layout.delimiter, onProgress);
  return { ...layout, fileName: file.name, rows: rows.slice(layout.firstDataIndex) };
}
