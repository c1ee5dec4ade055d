import { count, mean } from 'd3-array';
import type { Formatter } from '../format/formatter';
import type { DailyIntake, IntakeMetric } from '../nutrition/intake';
import type { WaterUnit } from '../records/profile';

export const INTAKE_NAMES: Record<IntakeMetric, string> = {
  kcal: 'Calories',
  proteinG: 'Protein',
  carbsG: 'Carbs',
  fatG: 'Fat',
  fiberG: 'Fiber',
  waterMl: 'Water',
};

export interface AverageIntake {
  metric: IntakeMetric;
  amount: number;
  dayCount: number;
}

/** Averages over the days on which `metric` was logged. Returns null if there is no such day. */
export function calculateAverageIntake(
  days: DailyIntake[],
  metric: IntakeMetric,
): AverageIntake | null {
  const amounts = days.map((day) => day[metric]);
  const amount = mean(amounts);
  return amount === undefined ? null : { metric, amount, dayCount: count(amounts) };
}

export function formatIntake(
  { metric, amount }: Pick<AverageIntake, 'metric' | 'amount'>,
  waterUnit: WaterUnit,
  { formatNumber, formatWater }: Formatter,
): string {
  if (metric === 'waterMl') return formatWater(amount, waterUnit);
  return `${formatNumber(amount)} ${metric === 'kcal' ? 'kcal' : 'g'}`;
}
