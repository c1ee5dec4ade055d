import type { WaterUnit, WeightUnit } from '../records/profile';
import { convertFromMl } from '../units/water';
import { convertFromKg, splitIntoStoneAndPounds } from '../units/weight';

/** A number with its unit. A weight in stone has two parts. */
export interface QuantityPart {
  value: string;
  unit: string;
}

export const WATER_UNIT_NAMES: Record<WaterUnit, string> = { ml: 'ml', floz: 'fl oz', cup: 'cups' };

export interface QuantityFormatter {
  formatNumber: (value: number, maxDecimalCount?: number) => string;
  formatDose: (doseMg: number) => string;
  getWeightParts: (weightKg: number, unit: WeightUnit) => QuantityPart[];
  formatWeight: (weightKg: number, unit: WeightUnit) => string;
  getWaterParts: (ml: number, unit: WaterUnit) => QuantityPart[];
  formatWater: (ml: number, unit: WaterUnit) => string;
}

function joinParts(parts: QuantityPart[]): string {
  return parts.map(({ value, unit }) => `${value} ${unit}`).join(' ');
}

export function createQuantityFormatter(languageTag: string): QuantityFormatter {
  const formats = new Map<number, Intl.NumberFormat>();

  function formatNumber(value: number, maxDecimalCount = 0): string {
    const format =
      formats.get(maxDecimalCount) ??
      new Intl.NumberFormat(languageTag, { maximumFractionDigits: maxDecimalCount });
    formats.set(maxDecimalCount, format);
    return format.format(value);
  }

  function getWeightParts(weightKg: number, unit: WeightUnit): QuantityPart[] {
    if (unit !== 'st') return [{ value: formatNumber(convertFromKg(weightKg, unit), 1), unit }];
    const { stone, pounds } = splitIntoStoneAndPounds(weightKg);
    if (stone < 1) return getWeightParts(weightKg, 'lb');
    return [
      { value: formatNumber(stone), unit: 'st' },
      { value: formatNumber(pounds, 1), unit: 'lb' },
    ];
  }

  function getWaterParts(ml: number, unit: WaterUnit): QuantityPart[] {
    const value = formatNumber(convertFromMl(ml, unit), unit === 'cup' ? 2 : 0);
    const isOneCup = unit === 'cup' && value === formatNumber(1);
    return [{ value, unit: isOneCup ? 'cup' : WATER_UNIT_NAMES[unit] }];
  }

  return {
    formatNumber,
    formatDose: (doseMg) => `${formatNumber(doseMg, 3)} mg`,
    getWeightParts,
    formatWeight: (weightKg, unit) => joinParts(getWeightParts(weightKg, unit)),
    getWaterParts,
    formatWater: (ml, unit) => joinParts(getWaterParts(ml, unit)),
  };
}
