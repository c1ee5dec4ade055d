import type { Dose, MedicationPlan } from '../records/medication';
import type { StoredRecord } from '../records/recordTypes';
import { findOnboardingDose } from './doseHistory';

/** A row of the dose history. */
export interface DoseEntry {
  /** For the onboarding dose, the id that it takes if it becomes a dose record. */
  id: string;
  dose: Dose;
  isFromOnboarding: boolean;
  /** The number of doses on `dose.date`, including this one. */
  sameDateCount: number;
}

/** Returns `records` and the onboarding dose, newest first. */
export function listDoseEntries(
  records: StoredRecord<'dose'>[],
  plans: MedicationPlan[],
  timeZone: string,
): DoseEntry[] {
  const doses = records.map(({ payload }) => payload);
  const countsByDate = new Map<string, number>();
  for (const { date } of doses) countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);

  const entries = records.map(({ id, payload: dose }) => ({
    id,
    dose,
    isFromOnboarding: false,
    sameDateCount: countsByDate.get(dose.date) ?? 1,
  }));

  const onboardingDose = findOnboardingDose(doses, plans, timeZone);
  if (onboardingDose) {
    // Two phones that both convert the onboarding dose write the same record.
    const id = `onboarding-${Date.parse(onboardingDose.takenAt)}`;
    entries.push({ id, dose: onboardingDose, isFromOnboarding: true, sameDateCount: 1 });
  }
  return entries.sort(
    (first, second) => Date.parse(second.dose.takenAt) - Date.parse(first.dose.takenAt),
  );
}
