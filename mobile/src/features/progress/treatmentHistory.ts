import {
  addCalendarDays,
  ALL_DATES,
  type CalendarDate,
  type DateRange,
} from '@weektide/core/calendar/calendarDate';
import { includeOnboardingDose } from '@weektide/core/medication/doseHistory';
import { clipPeriods, listDosePeriods } from '@weektide/core/progress/dosePeriods';
import type { TreatmentHistory } from '@weektide/core/progress/weightChart';
import { buildWeightHistory } from '@weektide/core/progress/weightHistory';
import { TREND_RADIUS_DAYS } from '@weektide/core/progress/weightTrend';
import type { Profile } from '@weektide/core/records/profile';
import type { LogType, Payload } from '@weektide/core/records/recordTypes';
import type { RecordReader } from '@/db/recordReader';

export const TREATMENT_HISTORY_TYPES = ['weight', 'dose', 'medicationPlan'] as const;

/** Returns the logs after `date`, preceded by the one that was the latest on `date`. */
function listLogsSince<Type extends LogType>(
  records: RecordReader,
  type: Type,
  date: CalendarDate,
): Payload<Type>[] {
  return [
    ...records.listLatest(type, 1, date),
    ...records.listInRange(type, { ...ALL_DATES, from: addCalendarDays(date, 1) }),
  ].map(({ payload }) => payload);
}

/** Reads the history from `from` until today, `to`, with the earlier weights that shape its trend. */
export function readTreatmentHistory(
  records: RecordReader,
  profile: Profile,
  { from, to }: DateRange,
  timeZone: string,
): TreatmentHistory {
  const readStart = addCalendarDays(from, -TREND_RADIUS_DAYS);
  const doses = includeOnboardingDose(
    listLogsSince(records, 'dose', readStart),
    records.listAll('medicationPlan').map(({ payload }) => payload),
    timeZone,
  );
  return {
    ...buildWeightHistory(listLogsSince(records, 'weight', readStart), profile),
    profile,
    periods: clipPeriods(listDosePeriods(doses, to), from),
  };
}
