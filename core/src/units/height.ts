import { roundToDecimals } from './decimal';

const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export function convertToCm(inches: number): number {
  return roundToDecimals(inches * CM_PER_INCH, 2);
}

export function splitIntoFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = roundToDecimals(heightCm / CM_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundToDecimals(totalInches % INCHES_PER_FOOT, 1),
  };
}
