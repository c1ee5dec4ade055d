import { group, sum } from 'd3-array';
import { countDaysBetween, toEpochDay, type DateRange } from '../calendar/calendarDate';
import type { Weight } from '../records/dailyLogs';
import type { Medication } from '../records/medication';
import { sliceByDate } from './datedLists';
import { getStrengthKey, type DosePeriod } from './dosePeriods';

/** Over fewer days, a weekly rate would mostly be day-to-day fluctuation. */
const MIN_SPAN_DAYS = 7;

export interface StrengthSummary {
  medication: Medication;
  dayCount: number;
  weeklyChangeKg: number | null;
}

/**
 * Returns the least-squares slope of `weights` within `ranges`, in kg per week, or null if no range
 * has weights `MIN_SPAN_DAYS` apart. Each range has its own intercept, so a change between two
 * ranges does not count. `weights` is oldest first.
 */
export function calculateWeeklyChangeKg(weights: Weight[], ranges: DateRange[]): number | null {
  const centeredSamples = ranges.flatMap((range) => {
    const samples = sliceByDate(weights, range).map(({ date, kg }) => ({
      day: toEpochDay(date),
      kg,
    }));
    const spanDays = (samples.at(-1)?.day ?? 0) - (samples[0]?.day ?? 0);
    if (spanDays < MIN_SPAN_DAYS) return [];
    const meanDay = sum(samples, ({ day }) => day) / samples.length;
    return samples.map(({ day, kg }) => ({ dayOffset: day - meanDay, kg }));
  });
  if (centeredSamples.length === 0) return null;

  const sumOfProducts = sum(centeredSamples, ({ dayOffset, kg }) => dayOffset * kg);
  const sumOfSquares = sum(centeredSamples, ({ dayOffset }) => dayOffset ** 2);
  return (7 * sumOfProducts) / sumOfSquares;
}

/** Returns one summary for each strength in `periods`, most recently taken first. */
export function summarizeStrengths(periods: DosePeriod[], weights: Weight[]): StrengthSummary[] {
  const periodsByStrength = group([...periods].reverse(), ({ lastDose }) =>
    getStrengthKey(lastDose),
  );
  return [...periodsByStrength.values()].flatMap((strengthPeriods) => {
    const medication = strengthPeriods[0]?.lastDose;
    if (!medication) return [];
    return {
      medication,
      dayCount: sum(strengthPeriods, ({ from, to }) => countDaysBetween(from, to)),
      weeklyChangeKg: calculateWeeklyChangeKg(weights, strengthPeriods),
    };
  });
}
