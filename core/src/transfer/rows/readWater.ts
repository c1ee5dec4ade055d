import { WATER_ML_RANGE } from '../../records/limits';
import type { LogEntry } from '../importTypes';
import { getCell } from '../table/readTable';
import { readQuantity, requireInRange, type QuantityRule } from './readQuantity';
import type { DatedRow, RowContext } from './rowContext';

const WATER: QuantityRule = { label: 'Water', units: ['ml'], range: WATER_ML_RANGE };

export function readWater(row: DatedRow, { columns, thousandsMarks }: RowContext): LogEntry[] {
  const { value } = readQuantity(getCell(row, columns.water), WATER, thousandsMarks);
  const ml = requireInRange(Math.round(value), WATER);
  return [{ type: 'water', payload: { date: row.date, ml } }];
}
