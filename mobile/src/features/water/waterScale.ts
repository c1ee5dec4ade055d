import { WATER_UNIT_NAMES } from '@weektide/core/format/quantityFormatter';
import { WATER_ML_RANGE } from '@weektide/core/records/limits';
import type { WaterUnit } from '@weektide/core/records/profile';
import { convertFromMl } from '@weektide/core/units/water';
import type { RulerScale } from '@/design/ruler/rulerScale';

const LAYOUTS: Record<WaterUnit, { step: number; ticksPerLabel: number; characterCount: number }> =
  {
    ml: { step: 10, ticksPerLabel: 10, characterCount: 4 },
    floz: { step: 1, ticksPerLabel: 8, characterCount: 2 },
    cup: { step: 0.25, ticksPerLabel: 4, characterCount: 4 },
  };

export function buildWaterScale(unit: WaterUnit, decimalSeparator: string): RulerScale {
  const { step, ticksPerLabel, characterCount } = LAYOUTS[unit];
  const formatValue = (value: number): string => {
    'worklet';
    return String(value).replace('.', decimalSeparator);
  };
  return {
    min: step,
    max: Math.floor(convertFromMl(WATER_ML_RANGE.max, unit) / step) * step,
    step,
    ticksPerLabel,
    formatLabel: formatValue,
    readout: [{ unit: WATER_UNIT_NAMES[unit], characterCount, formatValue }],
  };
}
