import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getClockTime, getInstant, type ClockTime } from '@weektide/core/calendar/timeZone';
import type { Dose, InjectionSite } from '@weektide/core/records/medication';
import type { Regimen } from '../plan/medicationDraft';
import { parseDoseMg } from './doseValidation';

export interface DoseDraft {
  regimen: Regimen;
  doseText: string;
  date: CalendarDate;
  time: ClockTime;
  site: InjectionSite | null;
  shouldUpdatePlan: boolean;
}

/** Returns `initialDose` with the fields of `draft`, or null if `draft.doseText` is invalid. */
export function parseDoseDraft(draft: DoseDraft, initialDose: Dose): Dose | null {
  const doseMg = parseDoseMg(draft.doseText);
  if (doseMg === null) return null;

  const { date, time } = draft;
  const { drug, form, productId } = draft.regimen;
  const { timeZone } = initialDose;
  // An unedited time keeps its seconds, and its offset in an hour that a clock change repeats.
  const takenAt =
    date === initialDose.date && time === getClockTime(initialDose.takenAt, timeZone)
      ? initialDose.takenAt
      : getInstant(date, time, timeZone).toISOString();
  const site = form === 'injection' ? draft.site : null;
  return { drug, form, productId, doseMg, site, date, timeZone, takenAt };
}
