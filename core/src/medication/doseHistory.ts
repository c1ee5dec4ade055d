import type { CalendarDate } from '../calendar/calendarDate';
import { getCalendarDate } from '../calendar/timeZone';
import type { Dose, MedicationPlan } from '../records/medication';

/** Returns a copy of `doses`, oldest first. */
export function sortDoses(doses: Dose[]): Dose[] {
  return [...doses].sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
}

export function findLatestDose(doses: Dose[]): Dose | undefined {
  return sortDoses(doses).at(-1);
}

/** Returns the plan in force on `date`, or the first plan for an earlier date. `plans` is oldest first. */
export function findPlanOnDate(
  plans: MedicationPlan[],
  date: CalendarDate,
): MedicationPlan | undefined {
  return plans.findLast((plan) => plan.activeFrom <= date) ?? plans[0];
}

/** Returns the dose reported in onboarding, unless one of `doses` has the same date. */
export function findOnboardingDose(
  doses: Dose[],
  plans: MedicationPlan[],
  currentTimeZone: string,
): Dose | undefined {
  const plan = plans.find(({ lastDoseAt }) => lastDoseAt !== null);
  if (!plan?.lastDoseAt) return undefined;

  const { drug, form, productId, doseMg, lastDoseAt: takenAt } = plan;
  const timeZone = plan.lastDoseTimeZone ?? currentTimeZone;
  const date = getCalendarDate(takenAt, timeZone);
  if (doses.some((dose) => dose.date === date)) return undefined;
  return { drug, form, productId, doseMg, takenAt, date, timeZone, site: null };
}

/** Returns `doses`, preceded by the result of `findOnboardingDose` if there is one. */
export function includeOnboardingDose(
  doses: Dose[],
  plans: MedicationPlan[],
  timeZone: string,
): Dose[] {
  const onboardingDose = findOnboardingDose(doses, plans, timeZone);
  return onboardingDose ? [onboardingDose, ...doses] : doses;
}
