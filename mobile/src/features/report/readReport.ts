import type { CalendarDate, DateRange } from '@weektide/core/calendar/calendarDate';
import { includeOnboardingDose } from '@weektide/core/medication/doseHistory';
import { listDosePeriods } from '@weektide/core/progress/dosePeriods';
import type { Dose } from '@weektide/core/records/medication';
import type { Profile } from '@weektide/core/records/profile';
import { LOG_TYPES } from '@weektide/core/records/recordTypes';
import type { ReportSources } from '@weektide/core/report/report';
import { buildReportEntry, type ReportEntry } from '@weektide/core/report/reportEntries';
import type { RecordReader } from '@/db/recordReader';

export const REPORT_TYPES = [...LOG_TYPES, 'medicationPlan'] as const;

/** Returns the date of the oldest log or medication plan, or `startDate` if that is earlier. */
export function readFirstDate(records: RecordReader, startDate: CalendarDate): CalendarDate {
  return REPORT_TYPES.flatMap((type) => records.getFirstDate(type) ?? []).reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    startDate,
  );
}

/** Returns every logged dose, and the one reported in onboarding. */
function readAllDoses(records: RecordReader, timeZone: string): Dose[] {
  return includeOnboardingDose(
    records.listAll('dose').map(({ payload }) => payload),
    records.listAll('medicationPlan').map(({ payload }) => payload),
    timeZone,
  );
}

export function readReportSources(
  records: RecordReader,
  profile: Profile,
  range: DateRange,
  timeZone: string,
): ReportSources {
  return {
    profile,
    plans: records.listAll('medicationPlan').map(({ payload }) => payload),
    doses: readAllDoses(records, timeZone),
    sideEffects: records.listInRange('sideEffect', range).map(({ payload }) => payload),
    weighIns: records.listInRange('weight', range).map(({ payload }) => payload),
    dailyIntake: records.listDailyIntake(range),
  };
}

/** Returns the side effects in `range`, oldest first, without the rest of a report. */
export function readEntries(
  records: RecordReader,
  range: DateRange,
  timeZone: string,
): ReportEntry[] {
  const periods = listDosePeriods(readAllDoses(records, timeZone), range.to);
  return records
    .listInRange('sideEffect', range)
    .map(({ payload }) => buildReportEntry(payload, periods));
}
