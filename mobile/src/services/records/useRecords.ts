import type { CalendarDate, DateRange } from '@weektide/core/calendar/calendarDate';
import type {
  Payload,
  RecordType,
  SingletonType,
  StoredRecord,
} from '@weektide/core/records/recordTypes';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { RecordReader } from '@/db/recordReader';
import { useSession } from '../session/sessionContext';

/** Returns a number that changes whenever a record of `types` does. */
export function useRecordVersion(types: readonly RecordType[]): number {
  const { changeTracker } = useSession().database;
  return useSyncExternalStore(changeTracker.subscribe, () => changeTracker.getVersion(types));
}

/** Runs `query` during render, and again when it or a record of `types` changes. Memoize `query`. */
export function useRecordQuery<Result>(
  types: readonly RecordType[],
  query: (records: RecordReader) => Result,
): Result {
  const { records } = useSession().database;
  const version = useRecordVersion(types);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` stands for the rows that `query` reads.
  return useMemo(() => query(records), [query, records, version]);
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): Payload<Type> | undefined {
  return useRecordQuery(
    [type],
    useCallback((records) => records.getById(type, id), [type, id]),
  );
}

export function useSingleton<Type extends SingletonType>(type: Type): Payload<Type> | undefined {
  return useRecord(type, type);
}

/** Oldest first. */
export function useRecordsInRange<Type extends RecordType>(
  type: Type,
  { from, to }: DateRange,
): StoredRecord<Type>[] {
  return useRecordQuery(
    [type],
    useCallback((records) => records.listInRange(type, { from, to }), [type, from, to]),
  );
}

export function useRecordsOnDate<Type extends RecordType>(
  type: Type,
  date: CalendarDate,
): StoredRecord<Type>[] {
  return useRecordsInRange(type, { from: date, to: date });
}

/** Newest first: up to `count` records dated on or before `to`. */
export function useLatestRecords<Type extends RecordType>(
  type: Type,
  count: number,
  to?: CalendarDate,
): StoredRecord<Type>[] {
  return useRecordQuery(
    [type],
    useCallback((records) => records.listLatest(type, count, to), [type, count, to]),
  );
}

/** Oldest first. Reads the whole history, so prefer a range for logs. */
export function useAllRecords<Type extends RecordType>(type: Type): StoredRecord<Type>[] {
  return useRecordQuery(
    [type],
    useCallback((records) => records.listAll(type), [type]),
  );
}
