import type { WeightUnit } from '@weektide/core/records/profile';
import { formatFieldNumber, parseDecimal, roundToDecimals } from '@weektide/core/units/decimal';
import { convertToCm, INCHES_PER_FOOT, splitIntoFeetAndInches } from '@weektide/core/units/height';
import {
  convertFromKg,
  convertToKg,
  POUNDS_PER_STONE,
  splitIntoStoneAndPounds,
} from '@weektide/core/units/weight';

export type HeightUnit = 'cm' | 'ft';

/** A height or weight as typed. `minor` holds the inches beside feet, or the pounds beside stone. */
export interface MeasurementText {
  major: string;
  minor: string;
}

export const EMPTY_MEASUREMENT: MeasurementText = { major: '', minor: '' };

/** Returns the measurement in minor units. Blank minor text is 0. */
function parseTwoParts(text: MeasurementText, minorsPerMajor: number): number | null {
  const major = parseDecimal(text.major);
  const minor = parseDecimal(text.minor.trim() || '0');
  if (major === null || minor === null || minor >= minorsPerMajor) return null;
  // "5.10" typed as feet usually means 5 ft 10 in, so a fraction is refused rather than guessed.
  return Number.isInteger(major) ? major * minorsPerMajor + minor : null;
}

export function parseWeightKg(text: MeasurementText, unit: WeightUnit): number | null {
  const value = unit === 'st' ? parseTwoParts(text, POUNDS_PER_STONE) : parseDecimal(text.major);
  return value === null ? null : convertToKg(value, unit === 'st' ? 'lb' : unit);
}

export function parseHeightCm(text: MeasurementText, unit: HeightUnit): number | null {
  if (unit === 'cm') return parseDecimal(text.major);
  const inches = parseTwoParts(text, INCHES_PER_FOOT);
  return inches === null ? null : convertToCm(inches);
}

function buildText(values: number[], decimalSeparator: string): MeasurementText {
  const [major = '', minor = ''] = values.map((value) =>
    formatFieldNumber(roundToDecimals(value, 1), decimalSeparator),
  );
  return { major, minor };
}

export function buildWeightText(
  weightKg: number | null,
  unit: WeightUnit,
  decimalSeparator: string,
): MeasurementText {
  if (weightKg === null) return EMPTY_MEASUREMENT;
  const { stone, pounds } = splitIntoStoneAndPounds(weightKg);
  return buildText(
    unit === 'st' ? [stone, pounds] : [convertFromKg(weightKg, unit)],
    decimalSeparator,
  );
}

export function buildHeightText(
  heightCm: number | null,
  unit: HeightUnit,
  decimalSeparator: string,
): MeasurementText {
  if (heightCm === null) return EMPTY_MEASUREMENT;
  const { feet, inches } = splitIntoFeetAndInches(heightCm);
  return buildText(unit === 'ft' ? [feet, inches] : [heightCm], decimalSeparator);
}
