import { addCalendarDays, countDaysBetween, type CalendarDate } from '../calendar/calendarDate';
import { getCalendarDate } from '../calendar/timeZone';
import type { Dose, IntervalDays, MedicationPlan, Supply } from '../records/medication';

/** A supply that lasts fewer days than this is low. */
const LOW_SUPPLY_DAY_COUNT = 14;
/** A discard date this many days away, or fewer, is near. */
const DISCARD_NOTICE_DAY_COUNT = 7;

export interface RemainingSupply {
  doseCount: number;
  countedDate: CalendarDate;
  discardDate: CalendarDate | null;
}

export type SupplyWarning =
  | { kind: 'planChanged' }
  | { kind: 'low'; doseCount: number }
  | { kind: 'discardNear' | 'discardPassed'; discardDate: CalendarDate };

/** A dose taken before the count was already gone, even if it was logged later. */
export function getRemainingSupply(
  supply: Supply,
  doses: Dose[],
  timeZone: string,
): RemainingSupply {
  const countedAtMs = Date.parse(supply.countedAt);
  const usedCount = doses.filter(({ takenAt }) => Date.parse(takenAt) > countedAtMs).length;
  return {
    doseCount: Math.max(0, supply.doseCount - usedCount),
    countedDate: getCalendarDate(supply.countedAt, timeZone),
    discardDate: supply.discardDate,
  };
}

export function getSupplyWarnings(
  { doseCount, countedDate, discardDate }: RemainingSupply,
  { intervalDays, activeFrom }: MedicationPlan,
  today: CalendarDate,
): SupplyWarning[] {
  const warnings: SupplyWarning[] = [];
  if (doseCount * intervalDays < LOW_SUPPLY_DAY_COUNT) warnings.push({ kind: 'low', doseCount });
  if (doseCount === 0) return warnings;

  // The count is of doses of the previous amount.
  if (countedDate < activeFrom) warnings.push({ kind: 'planChanged' });
  if (discardDate && countDaysBetween(today, discardDate) <= DISCARD_NOTICE_DAY_COUNT) {
    warnings.push({ kind: discardDate < today ? 'discardPassed' : 'discardNear', discardDate });
  }
  return warnings;
}

/** Returns the due date of the last of `doseCount` doses. A late dose counts as taken `today`. */
export function getLastCoveredDate(
  doseCount: number,
  nextDoseDate: CalendarDate,
  intervalDays: IntervalDays,
  today: CalendarDate,
): CalendarDate {
  const firstDate = nextDoseDate < today ? today : nextDoseDate;
  return addCalendarDays(firstDate, (doseCount - 1) * intervalDays);
}
