import type { ImportContent, LogEntry, SkippedRow } from './importTypes';
import { assignIds, findDailyId } from './recordIdentity';
import type { RowResult } from './rows/readRow';

/** Without times, only the direction of the table tells which row of a day is the latest. */
function sortOldestFirst(results: RowResult[]): RowResult[] {
  const dates = results.flatMap(({ entries }) => entries[0]?.payload.date ?? []);
  const isNewestFirst = (dates[0] ?? '') > (dates.at(-1) ?? '');
  return isNewestFirst ? [...results].reverse() : results;
}

/** Returns the weights and side effects for which the same day has a later entry. */
function findSupersededEntries(resultsByTable: RowResult[][]): Set<LogEntry> {
  const latestById = new Map<string, { entry: LogEntry; timeMs: number }>();
  const supersededEntries = new Set<LogEntry>();

  for (const result of resultsByTable.flatMap(sortOldestFirst)) {
    const timeMs = result.timeMs ?? 0;
    for (const entry of result.entries) {
      const id = findDailyId(entry);
      if (id === null) continue;
      const latest = latestById.get(id);
      const isLatest = !latest || timeMs >= latest.timeMs;
      if (latest) supersededEntries.add(isLatest ? latest.entry : entry);
      if (isLatest) latestById.set(id, { entry, timeMs });
    }
  }
  return supersededEntries;
}

/** Returns records and skipped rows in the order of the files. */
export function collectRecords(resultsByTable: RowResult[][]): ImportContent {
  const supersededEntries = findSupersededEntries(resultsByTable);
  const keptEntries: LogEntry[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const { location, entries, skipReasons } of resultsByTable.flat()) {
    for (const reason of skipReasons) skippedRows.push({ location, reason });
    for (const entry of entries) {
      if (!supersededEntries.has(entry)) keptEntries.push(entry);
      else skippedRows.push({ location, reason: 'A later entry for the same day is used.' });
    }
  }
  return { records: assignIds(keptEntries), skippedRows };
}
