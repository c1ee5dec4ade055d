import { DOSE_MG_RANGE, isInRange } from '@weektide/core/records/limits';
import { parseDecimal } from '@weektide/core/units/decimal';

export const DOSE_AMOUNT_ERROR = `Choose a dose from ${DOSE_MG_RANGE.min} to ${DOSE_MG_RANGE.max} mg.`;
export const FUTURE_DOSE_ERROR = 'That time is in the future. Choose when you took it.';

export function parseDoseMg(text: string): number | null {
  const doseMg = parseDecimal(text);
  return doseMg !== null && isInRange(doseMg, DOSE_MG_RANGE) ? doseMg : null;
}
