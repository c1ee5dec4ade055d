import type { Formatter } from '@weektide/core/format/formatter';
import type { WeightUnit } from '@weektide/core/records/profile';
import { convertFromKg, convertToKg, splitIntoStoneAndPounds } from '@weektide/core/units/weight';
import { ticks as listRoundValues } from 'd3-array';
import type { Axis } from '@/design/charts/chartTypes';

const TICK_COUNT = 4;
/** Keeps a few hundred grams of fluctuation from filling the chart. */
const MIN_PADDING_KG = 1;
const PADDING_FRACTION = 0.05;
/** Tick spacings that divide a stone evenly, or are whole stones. */
const STONE_STEPS_POUNDS = [2, 7, 14, 28, 70, 140];

/** Returns round values in `unit` from `min` to `max`. For stone, all values are in pounds. */
function listTickValues(min: number, max: number, unit: WeightUnit): number[] {
  if (unit !== 'st') return listRoundValues(min, max, TICK_COUNT);
  const step = STONE_STEPS_POUNDS.findLast((pounds) => 2 * pounds <= max - min) ?? 1;
  const firstIndex = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns an axis whose domain is in kg and covers `weightsKg`, with ticks at round values of `unit`. */
export function buildWeightAxis(
  weightsKg: number[],
  unit: WeightUnit,
  { formatNumber }: Formatter,
): Axis {
  const tickUnit = unit === 'st' ? 'lb' : unit;
  const minKg = Math.min(...weightsKg);
  const maxKg = Math.max(...weightsKg);
  const paddingKg = Math.max(MIN_PADDING_KG, (maxKg - minKg) * PADDING_FRACTION);
  const domain: Axis['domain'] = [minKg - paddingKg, maxKg + paddingKg];
  const min = convertFromKg(domain[0], tickUnit);
  const max = convertFromKg(domain[1], tickUnit);
  const ticks = listTickValues(min, max, unit).map((value) => {
    const weightKg = convertToKg(value, tickUnit);
    const { stone, pounds } = splitIntoStoneAndPounds(weightKg);
    const stoneLabel = pounds === 0 ? `${stone} st` : `${stone} st ${pounds}`;
    return { value: weightKg, label: unit === 'st' ? stoneLabel : formatNumber(value, 1) };
  });
  return { domain, ticks };
}
