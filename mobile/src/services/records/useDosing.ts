import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { listDoseEntries, type DoseEntry } from '@weektide/core/medication/doseEntries';
import { getNextDoseDate } from '@weektide/core/medication/nextDose';
import type { Dose, MedicationPlan } from '@weektide/core/records/medication';
import { useCallback } from 'react';
import type { RecordReader } from '@/db/recordReader';
import { useLocale } from '../calendar/calendarContext';
import { requirePlanRecord } from './usePlan';
import { useRecordQuery } from './useRecords';

/** Five rotations of the six sites. A site absent from this many doses counts as unused. */
const RECENT_DOSE_COUNT = 30;

const DOSING_TYPES = ['dose', 'medicationPlan', 'doseSchedule'] as const;

export interface Dosing {
  /** The latest plan. */
  plan: MedicationPlan;
  /** Oldest first. */
  plans: MedicationPlan[];
  /** Newest first. Includes the dose reported in onboarding. */
  recentEntries: DoseEntry[];
  /** The doses of `recentEntries`. */
  recentDoses: Dose[];
  lastDose: Dose | undefined;
  /** Null while paused, or if there is neither a dose nor a chosen date. */
  nextDoseDate: CalendarDate | null;
  isPaused: boolean;
}

export function readDosing(records: RecordReader, timeZone: string): Dosing {
  const plans = records.listAll('medicationPlan').map(({ payload }) => payload);
  const plan = requirePlanRecord(plans.at(-1), 'medicationPlan');
  const recentRecords = records.listLatest('dose', RECENT_DOSE_COUNT);
  const recentEntries = listDoseEntries(recentRecords, plans, timeZone);
  const recentDoses = recentEntries.map(({ dose }) => dose);
  const [lastDose] = recentDoses;
  const schedule = records.getById('doseSchedule', 'doseSchedule');
  return {
    plan,
    plans,
    recentEntries,
    recentDoses,
    lastDose,
    nextDoseDate: getNextDoseDate(lastDose, plan, schedule),
    isPaused: schedule?.isPaused ?? false,
  };
}

export function useDosing(): Dosing {
  const { timeZone } = useLocale();
  return useRecordQuery(
    DOSING_TYPES,
    useCallback((records) => readDosing(records, timeZone), [timeZone]),
  );
}
