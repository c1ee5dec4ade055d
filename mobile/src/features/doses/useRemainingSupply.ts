import { addCalendarDays, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getRemainingSupply, type RemainingSupply } from '@weektide/core/medication/supply';
import { useCallback } from 'react';
import type { RecordReader } from '@/db/recordReader';
import { useLocale, useToday } from '@/services/calendar/calendarContext';
import { useRecordQuery } from '@/services/records/useRecords';

function readRemainingSupply(
  records: RecordReader,
  today: CalendarDate,
  timeZone: string,
): RemainingSupply | undefined {
  const supply = records.getById('supply', 'supply');
  if (!supply) return undefined;
  // A dose is dated in the time zone where it was taken, so the range has a day's margin.
  const range = {
    from: addCalendarDays(supply.countedAt.slice(0, 10), -1),
    to: addCalendarDays(today, 1),
  };
  const doses = records.listInRange('dose', range).map(({ payload }) => payload);
  return getRemainingSupply(supply, doses, timeZone);
}

/** Returns undefined if the user does not track their supply. */
export function useRemainingSupply(): RemainingSupply | undefined {
  const today = useToday();
  const { timeZone } = useLocale();
  return useRecordQuery(
    ['supply', 'dose'],
    useCallback((records) => readRemainingSupply(records, today, timeZone), [today, timeZone]),
  );
}
