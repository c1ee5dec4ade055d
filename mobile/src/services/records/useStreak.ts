import { LOG_TYPES } from '@weektide/core/records/recordTypes';
import { useCallback } from 'react';
import { useToday } from '../calendar/calendarContext';
import { useRecordQuery } from './useRecords';

export function useStreakDays(): number {
  const today = useToday();
  return useRecordQuery(
    LOG_TYPES,
    useCallback((records) => records.countStreakDays(today), [today]),
  );
}
