import { getSideEffectId } from '../symptoms/symptoms';
import { hashText } from './hashText';
import type { LogEntry, LogRecord } from './importTypes';

/** Returns the id of a type that is logged once a day, or null for other types. */
export function findDailyId({ type, payload }: LogEntry): string | null {
  if (type === 'weight') return payload.date;
  return type === 'sideEffect' ? getSideEffectId(payload) : null;
}

/** Entries with equal keys describe the same event. A key has no time, so no zone changes it. */
function getContentKey(entry: LogEntry): string {
  const { type, payload } = entry;
  switch (type) {
    case 'dose':
      return `dose ${payload.date} ${payload.drug} ${payload.doseMg}`;
    case 'meal':
      return `meal ${payload.date} ${payload.slot} ${payload.kcal} ${payload.name.toLowerCase()}`;
    case 'water':
      return `water ${payload.date} ${payload.ml}`;
    default:
      return `${type} ${findDailyId(entry)}`;
  }
}

/** Derives each id from the entry's content and its occurrence index among equal entries. */
export function assignIds(entries: LogEntry[]): LogRecord[] {
  const occurrenceCounts = new Map<string, number>();

  function createEventId(entry: LogEntry): string {
    const prefix = `import-${entry.payload.date}-${hashText(getContentKey(entry))}`;
    const occurrenceIndex = occurrenceCounts.get(prefix) ?? 0;
    occurrenceCounts.set(prefix, occurrenceIndex + 1);
    return `${prefix}-${occurrenceIndex}`;
  }

  return entries.map((entry) => ({ id: findDailyId(entry) ?? createEventId(entry), ...entry }));
}

function getRecordKey({ type, id }: LogRecord): string {
  return `${type} ${id}`;
}

/**
 * Returns the `imported` records that the user does not have. Each `existing` record cancels at
 * most one: the one with its id, even after an edit, or else one with the same content.
 */
export function omitExistingRecords(imported: LogRecord[], existing: LogRecord[]): LogRecord[] {
  const candidates = new Map(imported.map((record) => [getRecordKey(record), record]));
  const unmatchedCounts = new Map<string, number>();
  for (const record of existing) {
    if (candidates.delete(getRecordKey(record))) continue;
    const key = getContentKey(record);
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }

  const newRecords: LogRecord[] = [];
  for (const record of candidates.values()) {
    const key = getContentKey(record);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    else newRecords.push(record);
  }
  return newRecords;
}
