import { getSymptomKey } from '../symptoms/symptoms';
import { isAfterStrength, type ReportEntry } from './reportEntries';
import { getColumnIndex, type GridAxis } from './symptomGrid';

export interface EntrySelection {
  symptomKey?: string;
  strengthKey?: string;
  /** Without an axis, selects the entries before the first dose. */
  axis?: GridAxis;
  /** Without a column, selects the whole row. */
  columnIndex?: number;
}

/** Returns the entries that one row or cell of the report summarizes. */
export function selectEntries(
  entries: ReportEntry[],
  { symptomKey, strengthKey, axis, columnIndex }: EntrySelection,
): ReportEntry[] {
  return entries.filter((entry) => {
    if (getSymptomKey(entry.symptom) !== symptomKey) return false;
    if (strengthKey && !isAfterStrength(entry, strengthKey)) return false;
    if (!axis) return entry.timing === null;
    if (columnIndex === undefined) return entry.timing !== null;
    return getColumnIndex(entry, axis) === columnIndex;
  });
}
