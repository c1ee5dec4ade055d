import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { includeOnboardingDose } from '@weektide/core/medication/doseHistory';
import { listDosePeriods } from '@weektide/core/progress/dosePeriods';
import type { TreatmentHistory } from '@weektide/core/progress/weightChart';
import { buildWeightHistory } from '@weektide/core/progress/weightHistory';
import type { Dose } from '@weektide/core/records/medication';
import type { Profile } from '@weektide/core/records/profile';
import type { RecordReader } from '@/db/recordReader';

export const TREATMENT_HISTORY_TYPES = ['weight', 'dose', 'medicationPlan'] as const;

/** Returns every logged dose, and the one reported in onboarding. */
export function readAllDoses(records: RecordReader, timeZone: string): Dose[] {
  return includeOnboardingDose(
    records.listAll('dose').map(({ payload }) => payload),
    records.listAll('medicationPlan').map(({ payload }) => payload),
    timeZone,
  );
}

export function readTreatmentHistory(
  records: RecordReader,
  profile: Profile,
  today: CalendarDate,
  timeZone: string,
): TreatmentHistory {
  const weighIns = records.listAll('weight').map(({ payload }) => payload);
  return {
    ...buildWeightHistory(weighIns, profile),
    profile,
    periods: listDosePeriods(readAllDoses(records, timeZone), today),
  };
}
