import { addCalendarDays, countDaysBetween, type CalendarDate } from '../calendar/calendarDate';
import type { Dose, DoseSchedule, IntervalDays, MedicationPlan } from '../records/medication';
import { hasSameDrugAndForm } from './products';

const MAX_ONE_TAP_DAYS_LATE = 3;

/**
 * Returns `schedule.nextDoseDate` until a dose is taken on or after it, or a dose of `plan` is taken
 * after it was set. A last dose of the previous medicine does not bring a new one forward.
 */
function getChosenDate(
  { nextDoseDate, nextDoseDateSetAt }: DoseSchedule,
  plan: MedicationPlan,
  lastDose: Dose | undefined,
): CalendarDate | null {
  if (!nextDoseDate || !lastDose) return nextDoseDate;
  if (lastDose.date >= nextDoseDate) return null;
  if (!nextDoseDateSetAt || !hasSameDrugAndForm(lastDose, plan)) return nextDoseDate;
  return Date.parse(lastDose.takenAt) > Date.parse(nextDoseDateSetAt) ? null : nextDoseDate;
}

/** Returns null while `schedule` is paused, or if there is neither a `lastDose` nor a chosen date. */
export function getNextDoseDate(
  lastDose: Dose | undefined,
  plan: MedicationPlan,
  schedule: DoseSchedule | undefined,
): CalendarDate | null {
  if (schedule?.isPaused) return null;
  const chosenDate = schedule && getChosenDate(schedule, plan, lastDose);
  if (chosenDate) return chosenDate;
  return lastDose ? addCalendarDays(lastDose.date, plan.intervalDays) : null;
}

/**
 * Returns whether the backdated `dose` becomes the latest, less than one interval before the chosen
 * date of `schedule`. That date was chosen without `dose`, so it would make the next one due early.
 */
export function shouldClearChosenDate(
  dose: Dose,
  lastDose: Dose | undefined,
  plan: MedicationPlan,
  schedule: DoseSchedule | undefined,
): boolean {
  const chosenDate = schedule && getChosenDate(schedule, plan, dose);
  const isLatest = !lastDose || dose.date > lastDose.date;
  if (!chosenDate || !isLatest || !hasSameDrugAndForm(dose, plan)) return false;
  return countDaysBetween(dose.date, chosenDate) < plan.intervalDays;
}

export function isDoseDue(nextDoseDate: CalendarDate | null, today: CalendarDate): boolean {
  return nextDoseDate !== null && nextDoseDate <= today;
}

/** A missed dose is logged through the form, not in one tap. */
export function isDoseMissed(nextDoseDate: CalendarDate | null, today: CalendarDate): boolean {
  return nextDoseDate !== null && countDaysBetween(nextDoseDate, today) > MAX_ONE_TAP_DAYS_LATE;
}

/** Returns whether `date` is `nextDoseDate` or a whole number of intervals after it. */
export function isDueDate(
  date: CalendarDate,
  nextDoseDate: CalendarDate,
  intervalDays: IntervalDays,
): boolean {
  const dayCount = countDaysBetween(nextDoseDate, date);
  return dayCount >= 0 && dayCount % intervalDays === 0;
}
