import { collectRecords } from './collectRecords';
import { FileError } from './importErrors';
import type { ImportContent, ImportOptions, ImportResult, ProgressListener } from './importTypes';
import { AmbiguityError } from './questions';
import { isRecordsFile, readRecordsFile } from './recordsFile';
import type { RowResult } from './rows/readRow';
import { readRows } from './rows/readRows';
import { checkTable } from './table/checkTable';
import { readTable } from './table/readTable';
import { unpackFile, type TextFile } from './unpackFile';

/** The share of a file's progress that goes to splitting it into cells. */
const PARSING_SHARE = 0.25;

async function readTables(files: TextFile[], options: ImportOptions): Promise<ImportContent> {
  const totalLength = files.reduce((total, { text }) => total + text.length, 0);
  const scaleProgress =
    (start: number, end: number): ProgressListener =>
    (fraction) =>
      options.onProgress?.((start + fraction * (end - start)) / totalLength);

  const resultsByTable: RowResult[][] = [];
  let start = 0;
  for (const file of files) {
    const middle = start + file.text.length * PARSING_SHARE;
    const end = start + file.text.length;
    const table = await readTable(file, scaleProgress(start, middle));
    if (table) {
      checkTable(table);
      resultsByTable.push(
        await readRows(table, { ...options, onProgress: scaleProgress(middle, end) }),
      );
    }
    start = end;
  }

  if (resultsByTable.length === 0) {
    throw new FileError(
      'This file has no table that Weektide can import. It needs a header row with a date column, and columns for weight, for food and calories, or for medicine.',
    );
  }
  return collectRecords(resultsByTable);
}

/** Reads a CSV file, a ZIP archive of CSV files or our own export. It saves nothing. */
export async function readImport(bytes: Uint8Array, options: ImportOptions): Promise<ImportResult> {
  try {
    const files = unpackFile(bytes);
    const recordsFile = files.find(({ text }) => isRecordsFile(text));
    const content = recordsFile
      ? await readRecordsFile(recordsFile.text, options.onProgress)
      : await readTables(files, options);
    return { status: 'ready', ...content };
  } catch (error) {
    if (error instanceof AmbiguityError) return { status: 'question', question: error.question };
    if (error instanceof FileError) return { status: 'refused', message: error.message };
    throw error;
  }
}
