import { shouldClearChosenDate } from '@weektide/core/medication/nextDose';
import type { Dose, DoseSchedule } from '@weektide/core/records/medication';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import type { RecordReader } from '@/db/recordReader';
import { readDosing } from '@/services/records/useDosing';

export const SCHEDULE_DELETION: RecordChange = {
  type: 'doseSchedule',
  id: 'doseSchedule',
  payload: null,
};

/**
 * Returns the stored schedule if saving `newDoses` must delete it, by `shouldClearChosenDate`.
 * `redatedId` is a stored dose that the save moves to another date.
 */
export function findSupersededSchedule(
  records: RecordReader,
  newDoses: Dose[],
  timeZone: string,
  redatedId?: string,
): DoseSchedule | undefined {
  const { recentEntries, plan } = readDosing(records, timeZone);
  const lastDose = recentEntries.find(({ id }) => id !== redatedId)?.dose;
  const schedule = records.getById('doseSchedule', 'doseSchedule');
  const isSuperseded = newDoses.some((dose) =>
    shouldClearChosenDate(dose, lastDose, plan, schedule),
  );
  return isSuperseded ? schedule : undefined;
}
