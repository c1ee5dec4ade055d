import { buildReport, type Report, type ReportFilter } from '@weektide/core/report/report';
import { useCallback, useMemo } from 'react';
import { useLocale } from '@/services/calendar/calendarContext';
import { useProfile } from '@/services/records/usePlan';
import { useRecordQuery } from '@/services/records/useRecords';
import { readReportSources, REPORT_TYPES } from './readReport';

export function useReport({ from, to, strengthKey }: ReportFilter): Report {
  const profile = useProfile();
  const { timeZone } = useLocale();
  const sources = useRecordQuery(
    REPORT_TYPES,
    useCallback(
      (records) => readReportSources(records, profile, { from, to }, timeZone),
      [profile, from, to, timeZone],
    ),
  );
  return useMemo(
    () => buildReport(sources, { from, to, strengthKey }),
    [sources, from, to, strengthKey],
  );
}
