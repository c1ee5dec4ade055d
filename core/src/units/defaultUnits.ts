import type { Preferences } from '../records/profile';

/** Returns the units customary in the ISO 3166 region `regionCode`. */
export function getDefaultUnits(regionCode: string | null): Preferences {
  if (regionCode === 'US') return { weightUnit: 'lb', waterUnit: 'floz' };
  if (regionCode === 'CA') return { weightUnit: 'lb', waterUnit: 'ml' };
  if (regionCode === 'GB' || regionCode === 'IE') return { weightUnit: 'st', waterUnit: 'ml' };
  return { weightUnit: 'kg', waterUnit: 'ml' };
}
