import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { findLatestDose, includeOnboardingDose } from '@weektide/core/medication/doseHistory';
import { getNextDoseDate } from '@weektide/core/medication/nextDose';
import type { Dose, MedicationPlan } from '@weektide/core/records/medication';
import { useCallback } from 'react';
import type { RecordReader } from '@/db/recordReader';
import { useLocale } from '../calendar/calendarContext';
import { requirePlanRecord } from './usePlan';
import { useRecordQuery } from './useRecords';

/** Five rotations of the six sites. A site absent from this many doses counts as unused. */
const RECENT_DOSE_COUNT = 30;

export const DOSING_TYPES = ['dose', 'medicationPlan', 'doseSchedule'] as const;

export interface Dosing {
  /** The latest plan. */
  plan: MedicationPlan;
  /** Oldest first. */
  plans: MedicationPlan[];
  /** Unordered. Includes the dose reported in onboarding. */
  recentDoses: Dose[];
  lastDose: Dose | undefined;
  /** Null while paused. */
  nextDoseDate: CalendarDate | null;
  isPaused: boolean;
}

export function readDosing(records: RecordReader, timeZone: string): Dosing {
  const plans = records.listAll('medicationPlan').map(({ payload }) => payload);
  const plan = requirePlanRecord(plans.at(-1), 'medicationPlan');
  const loggedDoses = records.listLatest('dose', RECENT_DOSE_COUNT).map(({ payload }) => payload);
  const recentDoses = includeOnboardingDose(loggedDoses, plans, timeZone);
  const lastDose = findLatestDose(recentDoses);
  const schedule = records.getById('doseSchedule', 'doseSchedule');
  const nextDoseDate = getNextDoseDate(lastDose, plan.intervalDays, schedule);
  return {
    plan,
    plans,
    recentDoses,
    lastDose,
    nextDoseDate,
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
