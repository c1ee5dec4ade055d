import { getCalendarDate } from '@weektide/core/calendar/timeZone';
import { getSuggestedSite } from '@weektide/core/medication/sites';
import type { Dose } from '@weektide/core/records/medication';
import type { Dosing } from '@/services/records/useDosing';

/** Returns the dose of the latest plan, at the suggested site. */
export function buildPlannedDose(dosing: Dosing, takenAt: Date, timeZone: string): Dose {
  const { drug, form, productId, doseMg } = dosing.plan;
  const date = getCalendarDate(takenAt, timeZone);
  const site = form === 'injection' ? getSuggestedSite(dosing.recentDoses) : null;
  return { drug, form, productId, doseMg, site, date, timeZone, takenAt: takenAt.toISOString() };
}
