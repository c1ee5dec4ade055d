import type { CalendarDate } from '../calendar/calendarDate';
import type { Dose, IntervalDays, Medication, MedicationPlan } from '../records/medication';
import type { RecordChange } from '../records/recordTypes';
import type { DoseEntry } from './doseEntries';

export interface Prescription extends Medication {
  intervalDays: IntervalDays;
}

type Regimen = Omit<Prescription, 'doseMg'>;

export function isSameRegimen(first: Regimen, second: Regimen): boolean {
  return (['productId', 'drug', 'form', 'intervalDays'] as const).every(
    (field) => first[field] === second[field],
  );
}

/** Returns whether `dose` differs from `plan`, and neither `plan` nor `lastOtherDose` is later. */
export function canDoseStartPlan(
  dose: Dose,
  plan: MedicationPlan,
  lastOtherDose: Dose | undefined,
): boolean {
  const isDifferent = (['productId', 'drug', 'form', 'doseMg'] as const).some(
    (field) => dose[field] !== plan[field],
  );
  const isLatest = !lastOtherDose || Date.parse(dose.takenAt) >= Date.parse(lastOtherDose.takenAt);
  return isDifferent && isLatest && dose.date >= plan.activeFrom;
}

/** The onboarding dose takes its medication from `plan`, so it needs its own record to outlive it. */
function buildOnboardingDoseConversion(plan: MedicationPlan, entries: DoseEntry[]): RecordChange[] {
  const entry = entries.find(({ isFromOnboarding }) => isFromOnboarding);
  return plan.lastDoseAt !== null && entry
    ? [{ type: 'dose', id: entry.id, payload: entry.dose }]
    : [];
}

/**
 * Returns the changes that make `prescription` the latest plan, from `date` or from the start of
 * the current `plan`, whichever is later. `entries` must include the onboarding dose if it counts.
 */
export function buildPlanChanges(
  prescription: Prescription,
  date: CalendarDate,
  plan: MedicationPlan,
  entries: DoseEntry[],
): RecordChange[] {
  const { drug, form, productId, doseMg, intervalDays } = prescription;
  const isReplacing = date <= plan.activeFrom;
  const activeFrom = isReplacing ? plan.activeFrom : date;
  const payload = { drug, form, productId, doseMg, intervalDays, activeFrom, lastDoseAt: null };
  const changes: RecordChange[] = [{ type: 'medicationPlan', id: activeFrom, payload }];

  if (isReplacing) changes.push(...buildOnboardingDoseConversion(plan, entries));
  // The supply counted doses of the previous medicine.
  if (!isSameRegimen(prescription, plan)) {
    changes.push({ type: 'supply', id: 'supply', payload: null });
  }
  return changes;
}

/** Returns the changes that delete `plan` and keep every dose. */
export function buildPlanDeletion(plan: MedicationPlan, entries: DoseEntry[]): RecordChange[] {
  return [
    { type: 'medicationPlan', id: plan.activeFrom, payload: null },
    ...buildOnboardingDoseConversion(plan, entries),
  ];
}

export function buildOnboardingDoseRemoval(plans: MedicationPlan[]): RecordChange[] {
  return plans
    .filter(({ lastDoseAt }) => lastDoseAt !== null)
    .map((plan) => ({
      type: 'medicationPlan',
      id: plan.activeFrom,
      payload: { ...plan, lastDoseAt: null },
    }));
}

/** Returns the change that sets the next due date, or that pauses doses if `nextDoseDate` is null. */
export function buildScheduleChange(nextDoseDate: CalendarDate | null, now: Date): RecordChange {
  return {
    type: 'doseSchedule',
    id: 'doseSchedule',
    payload: {
      isPaused: nextDoseDate === null,
      nextDoseDate,
      nextDoseDateSetAt: now.toISOString(),
    },
  };
}
