import { countDaysBetween, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getCalendarDate } from '@weektide/core/calendar/timeZone';
import type { Formatter } from '@weektide/core/format/formatter';
import { findPlanOnDate } from '@weektide/core/medication/doseHistory';
import { MAX_ONE_TAP_DAYS_LATE } from '@weektide/core/medication/nextDose';
import { getSuggestedSite, SITE_NAMES } from '@weektide/core/medication/sites';
import type { Dose } from '@weektide/core/records/medication';
import type { Dosing } from '@/services/records/useDosing';

/** Returns the dose of the plan in force at `takenAt`, at the suggested site. */
export function buildPlannedDose(dosing: Dosing, takenAt: Date, timeZone: string): Dose {
  const date = getCalendarDate(takenAt, timeZone);
  const { drug, form, productId, doseMg } = findPlanOnDate(dosing.plans, date) ?? dosing.plan;
  const site = form === 'injection' ? getSuggestedSite(dosing.recentDoses) : null;
  return { drug, form, productId, doseMg, site, date, timeZone, takenAt: takenAt.toISOString() };
}

export function isDoseMissed({ nextDoseDate }: Dosing, today: CalendarDate): boolean {
  return nextDoseDate !== null && countDaysBetween(nextDoseDate, today) > MAX_ONE_TAP_DAYS_LATE;
}

export function getDoseSavedMessage({ doseMg, site }: Dose, { formatDose }: Formatter): string {
  return site
    ? `Logged ${formatDose(doseMg)} · ${SITE_NAMES[site]}`
    : `Logged ${formatDose(doseMg)}`;
}
