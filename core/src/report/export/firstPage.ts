import { bisectRight, cumsum, max, sum } from 'd3-array';
import type { ReportDocument } from './reportDocument';

/**
 * The table lines that fit beside the first page's fixed parts. The shortest page is US Letter on
 * iOS, where WebKit prints 1.25 CSS pixels to the point: 900 pixels between the margins.
 */
const PAGE_LINE_COUNT = 15;
const MIN_PERIOD_ROW_COUNT = 3;
/** The height of a table's title and header row, in lines. */
const TABLE_HEAD_LINE_COUNT = 3;
/** The characters that fit on one line of the symptom column, and of each column of the notes. */
const SYMPTOM_LINE_LENGTH = 24;
const NOTE_LINE_LENGTHS = [14, 14, 10, 26, 30];

/** How many of the leading rows of each table are on the first page. */
export interface FirstPageRowCounts {
  grid: number;
  periods: number;
  notes: number;
}

function countLines(text: string, lineLength: number): number {
  return sum(text.split('\n'), (line) => Math.max(1, Math.ceil(line.length / lineLength)));
}

function countNoteLines(row: string[]): number {
  return max(NOTE_LINE_LENGTHS, (length, index) => countLines(row[index] ?? '', length)) ?? 1;
}

function countFittingRows(rowLineCounts: number[], lineLimit: number): number {
  return bisectRight(cumsum(rowLineCounts), lineLimit);
}

/** Shares the page among the first grid, the dose changes and the notes, in that order of priority. */
export function countFirstPageRows(document: ReportDocument): FirstPageRowCounts {
  const { lateLoggingNote, grids, periods, notes } = document;
  const lineCount = PAGE_LINE_COUNT - (lateLoggingNote ? 1 : 0);
  const gridRows = grids[0]?.rows ?? [];
  const gridLineCounts = gridRows.map(({ name }) => countLines(name, SYMPTOM_LINE_LENGTH));
  const reservedLineCount = Math.min(periods.rows.length, MIN_PERIOD_ROW_COUNT);
  const gridRowCount = countFittingRows(gridLineCounts, lineCount - reservedLineCount);

  const freeLineCount = lineCount - sum(gridLineCounts.slice(0, gridRowCount));
  const periodRowCount = Math.min(periods.rows.length, freeLineCount);
  const noteLineLimit = freeLineCount - periodRowCount - TABLE_HEAD_LINE_COUNT;
  return {
    grid: gridRowCount,
    periods: periodRowCount,
    notes: countFittingRows(notes.rows.map(countNoteLines), noteLineLimit),
  };
}
