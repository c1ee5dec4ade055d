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

const WEIGHT: QuantityRule = { label: 'Weight', units: ['kg', 'lb', 'st'], range: WEIGHT_KG_RANGE };
/** 16 st 7 lb, 16st 7.4, 16:7 */
const STONE_AND_POUNDS =
  /^(\d{1,2}) ?(?:stones?|st|:)[ :]?(\d{1,2}(?:[.,]\d+)?) ?(?:lbs?|pounds)?$/i;
/** Cronometer appends the source, as in "Weight (Apple Health)". */
const WEIGHT_METRIC = /^(body ?)?weight\W*(\(|$)/i;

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

export function readWeight(row: DatedRow, context: RowContext): LogEntry[] {
  const { columns } = context;
  const metric = getCell(row, columns.metric);
  if (!columns.weight && !WEIGHT_METRIC.test(metric)) {
    throw new RowError(`${quoteCell(metric)} isn't a weight.`);
  }

  const column = columns.weight ?? columns.amount;
  const cell = getCell(row, column);
  const stoneCell = column?.unit === 'lb' ? getCell(row, columns.stone) : '';
  if (cell === '' && stoneCell === '') return [];
  const quantity = stoneCell === '' ? readWeightCell(cell) : combineStoneAndPounds(stoneCell, cell);

  const unitCell = getCell(row, columns.unit);
  const tableUnit = column?.unit ?? context.commentUnit ?? context.weightUnit;
  const unit = quantity.unit ?? (unitCell === '' ? tableUnit : (findUnit(unitCell) ?? unitCell));
  if (unit === undefined) throw new AmbiguityError({ key: 'weightUnit', example: cell });
  if (unit !== 'kg' && unit !== 'lb' && unit !== 'st') {
    throw new RowError(`Weight: the unit ${quoteCell(unit)} isn't kg, lb or st.`);
  }

  return [
    { type: 'weight', payload: { date: row.date, kg: convertToValidKg(quantity.value, unit) } },
  ];
}
