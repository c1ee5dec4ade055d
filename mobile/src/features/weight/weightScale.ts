import { WEIGHT_KG_RANGE } from '@weektide/core/records/limits';
import type { WeightUnit } from '@weektide/core/records/profile';
import { convertFromKg, POUNDS_PER_STONE } from '@weektide/core/units/weight';
import type { RulerScale } from '@/design/ruler/rulerScale';

/** A ruler in stone counts in pounds. */
export function getRulerUnit(unit: WeightUnit): WeightUnit {
  return unit === 'st' ? 'lb' : unit;
}

function formatWholeNumber(value: number): string {
  'worklet';
  return value.toFixed(0);
}

function formatStone(pounds: number): string {
  'worklet';
  return String(Math.floor(pounds / POUNDS_PER_STONE));
}

function formatStoneAndPounds(pounds: number): string {
  'worklet';
  return `${formatStone(pounds)} st ${formatWholeNumber(pounds % POUNDS_PER_STONE)}`;
}

export function buildWeightScale(unit: WeightUnit, decimalSeparator: string): RulerScale {
  const isStone = unit === 'st';
  const formatValue = (value: number): string => {
    'worklet';
    return (isStone ? value % POUNDS_PER_STONE : value).toFixed(1).replace('.', decimalSeparator);
  };
  const stoneReadout = [
    { unit: 'st', characterCount: 2, formatValue: formatStone },
    { unit: 'lb', characterCount: 3.6, formatValue },
  ];

  return {
    min: Math.ceil(convertFromKg(WEIGHT_KG_RANGE.min, getRulerUnit(unit))),
    max: Math.floor(convertFromKg(WEIGHT_KG_RANGE.max, getRulerUnit(unit))),
    step: 0.1,
    ticksPerLabel: 10,
    formatLabel: isStone ? formatStoneAndPounds : formatWholeNumber,
    readout: isStone ? stoneReadout : [{ unit, characterCount: 4.6, formatValue }],
  };
}
