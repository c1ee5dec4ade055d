import { groups, max } from 'd3-array';
import type { Severity, SideEffect } from '../records/dailyLogs';
import { getSymptomKey, getSymptomName } from '../symptoms/symptoms';
import type { ReportEntry } from './reportEntries';

export const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];
/** This column also holds every later day or week. */
export const LAST_COLUMN_INDEX = 7;

/** The fields of `DoseTiming` that can assign an entry to a column. */
export const GRID_AXES = ['daysAfterDose', 'weeksAfterChange'] as const;
export type GridAxis = (typeof GRID_AXES)[number];

export interface RatingSummary {
  /** The strongest rating. */
  severity: Severity;
  count: number;
  /** How many of the `count` entries have the strongest rating. */
  strongestCount: number;
}

interface SymptomGroup extends RatingSummary {
  symptomKey: string;
  name: string;
  entries: ReportEntry[];
}

export interface SymptomRow extends SymptomGroup {
  /** One for each of `COLUMN_INDEXES`. Null where nothing was logged. */
  cells: (RatingSummary | null)[];
}

export interface SymptomGrid {
  axis: GridAxis;
  /** In the order of `groupBySymptom`, so that a shortened grid keeps the worst symptoms. */
  rows: SymptomRow[];
}

/** Returns null for an entry before the first dose. */
export function getColumnIndex({ timing }: ReportEntry, axis: GridAxis): number | null {
  return timing && Math.min(timing[axis], LAST_COLUMN_INDEX);
}

/** Returns null if `entries` is empty. */
export function summarizeRatings(entries: SideEffect[]): RatingSummary | null {
  const severity = max(entries, (entry) => entry.severity);
  if (!severity) return null;
  const strongestCount = entries.filter((entry) => entry.severity === severity).length;
  return { severity, count: entries.length, strongestCount };
}

/** Strongest first, then most frequent. `entries` is oldest first, and the latest spelling is used. */
export function groupBySymptom(entries: ReportEntry[]): SymptomGroup[] {
  return groups(entries, ({ symptom }) => getSymptomKey(symptom))
    .flatMap(([symptomKey, groupEntries]) => {
      const summary = summarizeRatings(groupEntries);
      const name = getSymptomName(groupEntries.at(-1)?.symptom.trim() ?? symptomKey);
      return summary ? { ...summary, symptomKey, name, entries: groupEntries } : [];
    })
    .sort((first, second) => second.severity - first.severity || second.count - first.count);
}

export function buildSymptomGrid(entries: ReportEntry[], axis: GridAxis): SymptomGrid {
  const rows = groupBySymptom(entries.filter(({ timing }) => timing !== null)).map((group) => ({
    ...group,
    cells: COLUMN_INDEXES.map((columnIndex) =>
      summarizeRatings(
        group.entries.filter((entry) => getColumnIndex(entry, axis) === columnIndex),
      ),
    ),
  }));
  return { axis, rows };
}
