import type { DateRange } from '../calendar/calendarDate';
import { findPlanOnDate } from '../medication/doseHistory';
import { hasSameDrugAndForm, PRODUCTS } from '../medication/products';
import { sliceByDate } from '../progress/datedLists';
import type { DosePeriod } from '../progress/dosePeriods';
import { calculateWeeklyChangeKg } from '../progress/weeklyChange';
import type { Weight } from '../records/dailyLogs';
import type { Dose, MedicationPlan } from '../records/medication';
import type { ReportEntry } from './reportEntries';
import { summarizeRatings, type RatingSummary } from './symptomGrid';

/** A dose period. Its first and last dose may precede the report's range, but its figures do not. */
export interface ReportPeriod extends Pick<DosePeriod, 'firstDose' | 'lastDose'> {
  dosesInRange: Dose[];
  weeklyChangeKg: number | null;
  sideEffects: RatingSummary | null;
}

/** A dose has no frequency of its own. An imported one may match no plan, only a listed product. */
export function isDailyDose(dose: Dose, plans: MedicationPlan[]): boolean {
  const matchingPlans = plans.filter((plan) => hasSameDrugAndForm(plan, dose));
  const regimen =
    findPlanOnDate(matchingPlans, dose.date) ??
    PRODUCTS.find((product) => hasSameDrugAndForm(product, dose));
  return regimen?.intervalDays === 1;
}

/** Returns the periods that have a dose in `range` or one of `entries`, oldest first. */
export function listReportPeriods(
  periods: DosePeriod[],
  range: DateRange,
  entries: ReportEntry[],
  weights: Weight[],
): ReportPeriod[] {
  const weightsInRange = sliceByDate(weights, range);
  return periods
    .map((period) => ({
      firstDose: period.firstDose,
      lastDose: period.lastDose,
      dosesInRange: sliceByDate(period.doses, range),
      weeklyChangeKg: calculateWeeklyChangeKg(weightsInRange, [period]),
      sideEffects: summarizeRatings(entries.filter(({ timing }) => timing?.period === period)),
    }))
    .filter(({ dosesInRange, sideEffects }) => dosesInRange.length > 0 || sideEffects !== null);
}
