import type { Report, ReportFilter } from '@weektide/core/report/report';
import { useCallback } from 'react';
import { useLocale } from '@/services/calendar/calendarContext';
import { useProfile } from '@/services/records/usePlan';
import { useRecordQuery } from '@/services/records/useRecords';
import { readReport, REPORT_TYPES } from './readReport';

export function useReport({ from, to, strengthKey }: ReportFilter): Report {
  const profile = useProfile();
  const { timeZone } = useLocale();
  return useRecordQuery(
    REPORT_TYPES,
    useCallback(
      (records) => readReport(records, profile, { from, to, strengthKey }, timeZone),
      [profile, from, to, strengthKey, timeZone],
    ),
  );
}
