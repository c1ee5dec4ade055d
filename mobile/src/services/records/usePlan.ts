import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { findPlanOnDate } from '@weektide/core/medication/doseHistory';
import type { MedicationPlan } from '@weektide/core/records/medication';
import type { Preferences, Profile, Targets } from '@weektide/core/records/profile';
import { getDefaultUnits } from '@weektide/core/units/defaultUnits';
import { useCallback } from 'react';
import type { RecordReader } from '@/db/recordReader';
import { useLocale } from '../calendar/calendarContext';
import { useAllRecords, useRecordQuery, useSingleton } from './useRecords';

const PLAN_TYPES = ['profile', 'targets', 'medicationPlan'] as const;

function readHasPlan(records: RecordReader): boolean {
  return PLAN_TYPES.every((type) => records.listAll(type).length > 0);
}

/** Routes mount only while this is true, so they can rely on the records that onboarding writes. */
export function useHasPlan(): boolean {
  return useRecordQuery(PLAN_TYPES, readHasPlan);
}

export function requirePlanRecord<Payload>(
  payload: Payload | undefined,
  type: (typeof PLAN_TYPES)[number],
): Payload {
  if (payload === undefined)
    throw new Error(`A ${type} record must exist after onboarding, found none`);
  return payload;
}

export function useProfile(): Profile {
  return requirePlanRecord(useSingleton('profile'), 'profile');
}

export function useMedicationPlan(date: CalendarDate): MedicationPlan {
  const plans = useAllRecords('medicationPlan').map(({ payload }) => payload);
  return requirePlanRecord(findPlanOnDate(plans, date), 'medicationPlan');
}

export function usePreferences(): Preferences {
  const { regionCode } = useLocale();
  return useSingleton('preferences') ?? getDefaultUnits(regionCode);
}

/** Returns the targets in force on `date`, or the first targets for an earlier date. */
export function readTargets(records: RecordReader, date: CalendarDate): Targets {
  const record = records.listLatest('targets', 1, date)[0] ?? records.listAll('targets')[0];
  return requirePlanRecord(record?.payload, 'targets');
}

export function useTargets(date: CalendarDate): Targets {
  return useRecordQuery(
    ['targets'],
    useCallback((records) => readTargets(records, date), [date]),
  );
}
