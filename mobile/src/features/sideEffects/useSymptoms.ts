import { addCalendarDays, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import type { SideEffect } from '@weektide/core/records/dailyLogs';
import {
  COMMON_SYMPTOMS,
  getSideEffectId,
  getSymptomKey,
  getSymptomName,
  listCommonSymptoms,
} from '@weektide/core/symptoms/symptoms';
import { useMedicationPlan } from '@/services/records/usePlan';
import { useLatestRecords, useRecordsOnDate } from '@/services/records/useRecords';
import { useSession } from '@/services/session/sessionContext';
import { useSaveChanges } from '../common/useSaveChanges';

/** A symptom of the user's own keeps its chip while it is among this many latest entries. */
const RECENT_ENTRY_COUNT = 30;

export interface SymptomOption {
  symptom: string;
  /** The symptom's entry on the date, if it has one. */
  entry: SideEffect | undefined;
}

/** Returns the common symptoms, followed by the user's own. */
export function useSymptomOptions(date: CalendarDate): SymptomOption[] {
  const plan = useMedicationPlan(date);
  // The last injection can still cause a reaction after a switch to tablets.
  const previousWeekPlan = useMedicationPlan(addCalendarDays(date, -7));
  const commonSymptoms = listCommonSymptoms([plan.form, previousWeekPlan.form]);
  const customSymptoms = useLatestRecords('sideEffect', RECENT_ENTRY_COUNT)
    .map(({ payload }) => payload.symptom)
    .filter((symptom) => !COMMON_SYMPTOMS.includes(symptom));
  const recordsOnDate = useRecordsOnDate('sideEffect', date);
  const options = [
    ...[...commonSymptoms, ...customSymptoms].map((symptom) => ({ symptom, entry: undefined })),
    ...recordsOnDate.map(({ payload }) => ({ symptom: payload.symptom, entry: payload })),
  ];
  // A Map keeps each key's first position and its last value.
  return [...new Map(options.map((option) => [getSymptomKey(option.symptom), option])).values()];
}

/** The returned function logs `symptom` as mild, unless it has a rating on `date`. */
export function useLogSymptom(date: CalendarDate): (symptom: string) => boolean {
  const { records } = useSession().database;
  const saveChanges = useSaveChanges();
  return (symptom) => {
    const id = getSideEffectId({ date, symptom });
    if (records.getById('sideEffect', id)) return true;
    const payload: SideEffect = { date, symptom, severity: 1, note: null };
    return saveChanges(
      [{ type: 'sideEffect', id, payload }],
      `${getSymptomName(symptom)} logged as mild`,
    );
  };
}
