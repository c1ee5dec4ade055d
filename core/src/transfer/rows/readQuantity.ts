import { isInRange, type NumberRange } from '../../records/limits';
import { parseQuantity, type DecimalMark, type Quantity, type Unit } from '../cells/quantity';
import { quoteCell, RowError } from '../importErrors';

export interface QuantityRule {
  /** Names the quantity in messages. */
  label: string;
  /** The units that a cell may name. `range` is in the first. */
  units: [Unit, ...Unit[]];
  range: NumberRange;
}

export function readQuantity(
  cell: string,
  { label, units }: QuantityRule,
  thousandsMarks?: DecimalMark[],
): Quantity {
  if (cell === '') throw new RowError(`${label}: there is no value.`);
  const quantity = parseQuantity(cell, thousandsMarks);
  if (!quantity || (quantity.unit && !units.includes(quantity.unit))) {
    throw new RowError(`${label}: ${quoteCell(cell)} isn't an amount in ${units.join(' or ')}.`);
  }
  return quantity;
}

export function createRangeError(value: number, { label, units, range }: QuantityRule): RowError {
  const [unit] = units;
  return new RowError(`${label}: ${value} ${unit} is outside ${range.min}–${range.max} ${unit}.`);
}

export function requireInRange(value: number, rule: QuantityRule): number {
  if (isInRange(value, rule.range)) return value;
  throw createRangeError(value, rule);
}
