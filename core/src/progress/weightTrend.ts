import { sum } from 'd3-array';
import { addCalendarDays, toEpochDay, type CalendarDate } from '../calendar/calendarDate';
import type { Weight } from '../records/dailyLogs';
import { sliceByDate } from './datedLists';

export const TREND_RADIUS_DAYS = 14;
/** A ridge penalty, in days squared. It flattens a slope that rests on only a few adjacent days. */
const SLOPE_PENALTY = 4;

/**
 * Returns the trend on the date of one of `weights`, which is oldest first. It is a local linear
 * regression with triangular weights, so it neither lags a steady loss nor reaches across a gap.
 */
export function calculateTrendKg(weights: Weight[], date: CalendarDate): number {
  const centerDay = toEpochDay(date);
  const samples = sliceByDate(weights, {
    from: addCalendarDays(date, -TREND_RADIUS_DAYS),
    to: addCalendarDays(date, TREND_RADIUS_DAYS),
  }).map((weight) => {
    const dayOffset = toEpochDay(weight.date) - centerDay;
    return { dayOffset, kg: weight.kg, factor: 1 - Math.abs(dayOffset) / (TREND_RADIUS_DAYS + 1) };
  });

  const factorSum = sum(samples, ({ factor }) => factor);
  const meanOffset = sum(samples, ({ dayOffset, factor }) => factor * dayOffset) / factorSum;
  const meanKg = sum(samples, ({ kg, factor }) => factor * kg) / factorSum;
  const sumOfProducts = sum(
    samples,
    ({ dayOffset, kg, factor }) => factor * (dayOffset - meanOffset) * (kg - meanKg),
  );
  const sumOfSquares = sum(
    samples,
    ({ dayOffset, factor }) => factor * (dayOffset - meanOffset) ** 2,
  );
  const slopeKgPerDay = sumOfProducts / (sumOfSquares + SLOPE_PENALTY);
  return meanKg - slopeKgPerDay * meanOffset;
}
