import { addCalendarDays, countDaysBetween, type CalendarDate } from '../calendar/calendarDate';
import type { Dose, DoseSchedule, IntervalDays } from '../records/medication';

/** A dose that is more days late than this is logged through the form, not in one tap. */
export const MAX_ONE_TAP_DAYS_LATE = 3;

/** Returns `schedule.nextDoseDate` until a dose is taken after it was set, or on or after that date. */
function getMovedDate(schedule: DoseSchedule, lastDose: Dose | undefined): CalendarDate | null {
  const { nextDoseDate, nextDoseDateSetAt } = schedule;
  if (!nextDoseDate || !lastDose) return nextDoseDate;
  if (lastDose.date >= nextDoseDate) return null;
  if (nextDoseDateSetAt && Date.parse(lastDose.takenAt) > Date.parse(nextDoseDateSetAt))
    return null;
  return nextDoseDate;
}

/** Returns null while `schedule` is paused, or if there is neither a `lastDose` nor a chosen date. */
export function getNextDoseDate(
  lastDose: Dose | undefined,
  intervalDays: IntervalDays,
  schedule: DoseSchedule | undefined,
): CalendarDate | null {
  if (schedule?.isPaused) return null;
  const movedDate = schedule && getMovedDate(schedule, lastDose);
  if (movedDate) return movedDate;
  return lastDose ? addCalendarDays(lastDose.date, intervalDays) : null;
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
