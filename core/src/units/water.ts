import type { WaterUnit } from '../records/profile';

const ML_PER_UNIT: Record<WaterUnit, number> = { ml: 1, floz: 29.57, cup: 240 };

/** One glass, as a round amount of each unit. */
export const GLASS_SIZES: Record<WaterUnit, number> = { ml: 250, floz: 8, cup: 1 };

export function convertToMl(value: number, unit: WaterUnit): number {
  return Math.round(value * ML_PER_UNIT[unit]);
}

export function convertFromMl(ml: number, unit: WaterUnit): number {
  return ml / ML_PER_UNIT[unit];
}
