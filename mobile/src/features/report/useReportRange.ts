import { addCalendarDays, type DateRange } from '@weektide/core/calendar/calendarDate';
import { useCallback, useState } from 'react';
import { useToday } from '@/services/calendar/calendarContext';
import { useProfile } from '@/services/records/usePlan';
import { useRecordQuery } from '@/services/records/useRecords';
import { readFirstDate, REPORT_TYPES } from './readReport';

export type RangePreset = 'fourWeeks' | 'twelveWeeks' | 'all' | 'custom';

export interface ReportRange {
  preset: RangePreset;
  range: DateRange;
  /** Selecting `custom` starts from the range that is showing. */
  selectPreset: (preset: RangePreset) => void;
  setCustomRange: (range: DateRange) => void;
}

export function useReportRange(): ReportRange {
  const today = useToday();
  const { startDate } = useProfile();
  const firstDate = useRecordQuery(
    REPORT_TYPES,
    useCallback((records) => readFirstDate(records, startDate), [startDate]),
  );
  const [preset, setPreset] = useState<RangePreset>('twelveWeeks');
  const [customRange, setCustomRange] = useState({ from: today, to: today });
  const ranges: Record<RangePreset, DateRange> = {
    fourWeeks: { from: addCalendarDays(today, 1 - 4 * 7), to: today },
    twelveWeeks: { from: addCalendarDays(today, 1 - 12 * 7), to: today },
    all: { from: firstDate, to: today },
    custom: customRange,
  };
  const range = ranges[preset];

  function selectPreset(newPreset: RangePreset): void {
    setCustomRange(range);
    setPreset(newPreset);
  }

  return { preset, range, selectPreset, setCustomRange };
}
