import type { Formatter } from '../format/formatter';
import { formatCount } from '../format/phrases';
import { formatMedicationWithForm } from '../progress/progressText';
import { SEVERITY_NAMES } from '../symptoms/symptoms';
import type { ReportEntry } from './reportEntries';
import {
  LAST_COLUMN_INDEX,
  type GridAxis,
  type RatingSummary,
  type SymptomRow,
} from './symptomGrid';

export const REPORT_TITLE = 'Side-effect report';
export const BEFORE_FIRST_DOSE_TITLE = 'Before the first logged dose';

export const GRID_TITLES: Record<GridAxis, string> = {
  daysAfterDose: 'Days after a dose',
  weeksAfterChange: 'Weeks after a dose change',
};

const COLUMN_UNITS: Record<GridAxis, string> = {
  daysAfterDose: 'Day',
  weeksAfterChange: 'Week',
};

/** Days count from 0, the day of the dose. Weeks count from 1, the first week at a strength. */
export function getColumnLabel(axis: GridAxis, columnIndex: number): string {
  const ordinal = axis === 'daysAfterDose' ? columnIndex : columnIndex + 1;
  return columnIndex === LAST_COLUMN_INDEX ? `${ordinal}+` : `${ordinal}`;
}

/** Returns, for example, "Day 7+". */
export function getColumnName(axis: GridAxis, columnIndex: number): string {
  return `${COLUMN_UNITS[axis]} ${getColumnLabel(axis, columnIndex)}`;
}

/** Returns "mild, 2 times", or "strong, 1 of 3 times" if the other ratings were lower. */
export function formatRatings({ severity, count, strongestCount }: RatingSummary): string {
  const share = strongestCount < count ? `${strongestCount} of ` : '';
  return `${SEVERITY_NAMES[severity].toLowerCase()}, ${share}${formatCount(count, 'time')}`;
}

/** Returns, for example, "Day 2: mild, 1 time". */
export function formatCell(cell: RatingSummary, axis: GridAxis, columnIndex: number): string {
  return `${getColumnName(axis, columnIndex)}: ${formatRatings(cell)}`;
}

/** Returns the text of each cell of `row` that has entries. */
export function formatCells({ cells }: SymptomRow, axis: GridAxis): string[] {
  return cells.flatMap((cell, columnIndex) => (cell ? formatCell(cell, axis, columnIndex) : []));
}

export function formatTiming({ timing }: ReportEntry, formatter: Formatter): string {
  if (!timing) return BEFORE_FIRST_DOSE_TITLE;
  return `Day ${timing.daysAfterDose} after ${formatMedicationWithForm(timing.dose, formatter)}`;
}
