import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { listDoseEntries, type DoseEntry } from '@weektide/core/medication/doseEntries';
import { getNextDoseDate } from '@weektide/core/medication/nextDose';
import type { Dose, MedicationPlan } from '@weektide/core/records/medication';
import type { RecordReader } from '@/db/recordReader';
import { useLocale } from '../calendar/calendarContext';
import { useSession } from '../session/sessionContext';
import { requirePlanRecord } from './usePlan';
import { useRecordVersion } from './useRecords';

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

const cachesByReader = new WeakMap<RecordReader, { key: string; dosing: Dosing }>();

/** Several mounted components need the dosing, and share one read per `version`. */
function readCachedDosing(records: RecordReader, version: number, timeZone: string): Dosing {
  const key = `${version} ${timeZone}`;
  const cache = cachesByReader.get(records);
  if (cache?.key === key) return cache.dosing;

  const dosing = readDosing(records, timeZone);
  cachesByReader.set(records, { key, dosing });
  return dosing;
}

export function useDosing(): Dosing {
  const { records } = useSession().database;
  return readCachedDosing(records, useRecordVersion(DOSING_TYPES), useLocale().timeZone);
}
