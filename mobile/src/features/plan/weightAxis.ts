import type { Formatter } from '@weektide/core/format/formatter';
import type { WeightUnit } from '@weektide/core/records/profile';
import {
  convertFromKg,
  convertToKg,
  POUNDS_PER_STONE,
  splitIntoStoneAndPounds,
} from '@weektide/core/units/weight';
import { scaleLinear } from 'd3-scale';
import type { Axis } from '@/design/charts/chartTypes';

const TICK_COUNT = 3;
const PADDING_KG = 0.5;
/** Tick spacings that divide a stone evenly, or are whole stones. */
const STONE_STEPS_POUNDS = [1, 2, 7, 14, 28, 70];

/** Returns round values in `unit` that enclose `min` and `max`. For stone, all values are in pounds. */
function listTickValues(min: number, max: number, unit: WeightUnit): number[] {
  if (unit !== 'st') return scaleLinear([min, max], [0, 1]).nice(TICK_COUNT).ticks(TICK_COUNT);
  const step =
    STONE_STEPS_POUNDS.find((pounds) => (max - min) / pounds <= TICK_COUNT + 1) ??
    10 * POUNDS_PER_STONE;
  const firstIndex = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex + 1 },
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
  const min = convertFromKg(Math.min(...weightsKg) - PADDING_KG, tickUnit);
  const max = convertFromKg(Math.max(...weightsKg) + PADDING_KG, tickUnit);
  const ticks = listTickValues(min, max, unit).map((value) => {
    const weightKg = convertToKg(value, tickUnit);
    const { stone, pounds } = splitIntoStoneAndPounds(weightKg);
    const stoneLabel = pounds === 0 ? `${stone} st` : `${stone} st ${pounds}`;
    return { value: weightKg, label: unit === 'st' ? stoneLabel : formatNumber(value, 1) };
  });
  const tickValues = ticks.map(({ value }) => value);
  return { domain: [Math.min(...tickValues), Math.max(...tickValues)], ticks };
}
