import type { WeightUnit } from '../records/profile';
import { roundToDecimals } from './decimal';

const KG_PER_POUND = 0.45359;
export const POUNDS_PER_STONE = 14;

const KG_PER_UNIT: Record<WeightUnit, number> = {
  kg: 1,
  lb: KG_PER_POUND,
  st: KG_PER_POUND * POUNDS_PER_STONE,
};

/** Keeps three decimals, enough for a tenth of a pound to convert back unchanged. */
export function convertToKg(value: number, unit: WeightUnit): number {
  return roundToDecimals(value * KG_PER_UNIT[unit], 3);
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

/** Rounds to a tenth of a pound before dividing, so that 14 lb carries into the stone. */
export function splitIntoStoneAndPounds(weightKg: number): { stone: number; pounds: number } {
  const totalPounds = roundToDecimals(convertFromKg(weightKg, 'lb'), 1);
  return {
    stone: Math.floor(totalPounds / POUNDS_PER_STONE),
    pounds: roundToDecimals(totalPounds % POUNDS_PER_STONE, 1),
  };
}
