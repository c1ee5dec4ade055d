import { addCalendarDays, type CalendarDate, type DateRange } from '../calendar/calendarDate';
import type { Dose, Medication } from '../records/medication';

/** A period outlasts its last dose by one weekly interval and one missed dose, and no longer. */
const MAX_DAYS_AFTER_LAST_DOSE = 14;

/** Consecutive doses of one strength. It ends on the date that the next period begins, or earlier. */
export interface DosePeriod extends DateRange {
  firstDose: Dose;
  lastDose: Dose;
  /** Oldest first. */
  doses: Dose[];
}

/** Returns the same key for medications of one drug, form and amount, whatever their brand. */
export function getStrengthKey({ drug, form, doseMg }: Medication): string {
  return `${drug}-${form}-${doseMg}`;
}

/** Orders by `date` first, which can disagree with `takenAt` after travel across time zones. */
function compareDoses(first: Dose, second: Dose): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return Date.parse(first.takenAt) - Date.parse(second.takenAt);
}

/** Returns the periods of `doses`, oldest first. The last one ends on `endDate` at the latest. */
export function listDosePeriods(doses: Dose[], endDate: CalendarDate): DosePeriod[] {
  const runs: Omit<DosePeriod, keyof DateRange>[] = [];
  for (const dose of doses.filter(({ date }) => date <= endDate).sort(compareDoses)) {
    const run = runs.at(-1);
    if (run && getStrengthKey(run.lastDose) === getStrengthKey(dose)) {
      run.doses.push(dose);
      run.lastDose = dose;
    } else {
      runs.push({ firstDose: dose, lastDose: dose, doses: [dose] });
    }
  }

  return runs.map((run, index) => {
    const nextDate = runs[index + 1]?.firstDose.date ?? endDate;
    const lapseDate = addCalendarDays(run.lastDose.date, MAX_DAYS_AFTER_LAST_DOSE);
    return { ...run, from: run.firstDose.date, to: lapseDate < nextDate ? lapseDate : nextDate };
  });
}

/** Returns the parts of `periods` from `startDate` on. */
export function clipPeriods(periods: DosePeriod[], startDate: CalendarDate): DosePeriod[] {
  return periods
    .filter(({ to }) => to > startDate)
    .map((period) => (period.from < startDate ? { ...period, from: startDate } : period));
}
