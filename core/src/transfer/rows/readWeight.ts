import { isInRange, WEIGHT_KG_RANGE } from '../../records/limits';
import type { WeightUnit } from '../../records/profile';
import { roundToDecimals } from '../../units/decimal';
import { convertFromKg, convertToKg, POUNDS_PER_STONE } from '../../units/weight';
import { findUnit, type Quantity } from '../cells/quantity';
import { quoteCell, RowError } from '../importErrors';
import type { LogEntry } from '../importTypes';
import { AmbiguityError } from '../questions';
import { getCell } from '../table/readTable';
import { createRangeError, readQuantity, type QuantityRule } from './readQuantity';
import type { DatedRow, RowContext } from './rowContext';
import { getUnitCell } from './unitCell';

const WEIGHT: QuantityRule = { label: 'Weight', units: ['kg', 'lb', 'st'], range: WEIGHT_KG_RANGE };
/** 16 st 7 lb, 16st 7.4, 16:7 */
const STONE_AND_POUNDS =
  /^(\d{1,2}) ?(?:stones?|st|:)[ :]?(\d{1,2}(?:[.,]\d+)?) ?(?:lbs?|pounds)?$/i;
/** 16.7 and 16.12, which people also write for 16 st 7 lb and 16 st 12 lb. */
const AMBIGUOUS_STONE = /^(\d{1,2})[.,](1[0-3]|0?[1-9])(?!\d)/;
const POUNDS_REMAINDER = /^(1[0-3]|\d)([.,]\d+)?$/;
/** A fraction that cannot be 0 to 13 pounds. */
const CERTAIN_DECIMAL = /[.,](1[4-9]|[2-9]\d|\d{3})/;
/** Cronometer appends the source, as in "Weight (Apple Health)". */
const WEIGHT_METRIC = /^(body ?)?weight\W*(\(|$)/i;

/** Compares counts, so that one typing error does not decide for the whole column. */
export function isDecimalColumn(cells: string[]): boolean {
  const decimalCount = cells.filter((cell) => CERTAIN_DECIMAL.test(cell)).length;
  return decimalCount >= cells.filter((cell) => AMBIGUOUS_STONE.test(cell)).length;
}

function combineStoneAndPounds(stoneCell: string, poundsCell: string): Quantity {
  const stone = readQuantity(stoneCell, WEIGHT).value;
  const pounds = poundsCell === '' ? 0 : readQuantity(poundsCell, WEIGHT).value;
  // Pounds beside stone are either the remainder or the whole weight again.
  const isRemainder = pounds <= POUNDS_PER_STONE;
  return { value: isRemainder ? stone * POUNDS_PER_STONE + pounds : pounds, unit: 'lb' };
}

function readWeightCell(cell: string): Quantity {
  const [, stone, pounds] = STONE_AND_POUNDS.exec(cell) ?? [];
  return stone && pounds ? combineStoneAndPounds(stone, pounds) : readQuantity(cell, WEIGHT);
}

function convertToValidKg(value: number, unit: WeightUnit): number {
  const kg = convertToKg(value, unit);
  if (isInRange(kg, WEIGHT_KG_RANGE)) return kg;

  const convertLimit = (limitKg: number): number =>
    roundToDecimals(convertFromKg(limitKg, unit), 1);
  const range = { min: convertLimit(WEIGHT_KG_RANGE.min), max: convertLimit(WEIGHT_KG_RANGE.max) };
  throw createRangeError(value, { ...WEIGHT, units: [unit], range });
}

/** `value` is `cell` read as a decimal number. */
function convertStoneToKg(cell: string, value: number, context: RowContext): number {
  const [, stone, pounds] = AMBIGUOUS_STONE.exec(cell) ?? [];
  if (!stone || !pounds || context.hasDecimalWeights) return convertToValidKg(value, 'st');
  if (!context.weightUnit) throw new AmbiguityError({ key: 'weightUnit', example: cell });
  return context.weightUnit === 'st.lb'
    ? convertToValidKg(combineStoneAndPounds(stone, pounds).value, 'lb')
    : convertToValidKg(value, 'st');
}

/** Returns null unless `stoneCell` is whole stones and `poundsCell` is under 14. */
function readSplitStoneKg(stoneCell: string, poundsCell: string): number | null {
  if (!/^\d+$/.test(stoneCell) || !POUNDS_REMAINDER.test(poundsCell)) return null;
  return convertToValidKg(combineStoneAndPounds(stoneCell, poundsCell).value, 'lb');
}

/** `unit` is the text that the file or the user's answer gives for it. */
function readKg(
  cell: string,
  value: number,
  unit: string | undefined,
  context: RowContext,
): number {
  if (unit === undefined) throw new AmbiguityError({ key: 'weightUnit', example: cell });
  if (unit === 'kg' || unit === 'lb') return convertToValidKg(value, unit);
  if (unit === 'st' || unit === 'st.lb') return convertStoneToKg(cell, value, context);
  throw new RowError(`Weight: the unit ${quoteCell(unit)} isn't kg, lb or st.`);
}

export function readWeight(row: DatedRow, context: RowContext): LogEntry[] {
  const { columns } = context;
  const metric = getCell(row, columns.metric);
  if (!columns.weight && !WEIGHT_METRIC.test(metric)) {
    throw new RowError(`${quoteCell(metric)} isn't a weight.`);
  }

  const candidates = [columns.weight ?? columns.amount, columns.otherWeight, columns.stone];
  const column = candidates.find((candidate) => getCell(row, candidate) !== '');
  if (!column) return [];

  // Two decimals, so that 13½ stone does not match AMBIGUOUS_STONE.
  const cell = getCell(row, column).replace(/ ?½/, '.50');
  const stoneCell = column.unit === 'lb' ? getCell(row, columns.stone) : '';
  const quantity = stoneCell === '' ? readWeightCell(cell) : combineStoneAndPounds(stoneCell, cell);

  const unitCell = getUnitCell(row, columns, ['mg', 'ml']);
  const tableUnit = column.unit ?? context.commentUnit ?? context.weightUnit;
  const unit = quantity.unit ?? (unitCell === '' ? tableUnit : (findUnit(unitCell) ?? unitCell));
  const isStone = unit === 'st' || unit === 'st.lb';
  const splitStoneKg = isStone ? readSplitStoneKg(cell, getCell(row, columns.unnamedPounds)) : null;
  const kg = splitStoneKg ?? readKg(cell, quantity.value, unit, context);
  return [{ type: 'weight', payload: { date: row.date, kg } }];
}
