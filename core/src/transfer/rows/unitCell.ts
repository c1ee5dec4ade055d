import { findUnit, parseQuantity, type Unit } from '../cells/quantity';
import type { Columns } from '../table/columns';
import { getCell } from '../table/readTable';
import type { DatedRow } from './rowContext';

/**
 * Returns the cell of the unit column, or '' if it describes something else: a count of
 * syringe units, or one of `ignoredUnits`, which belong to another column.
 */
export function getUnitCell(row: DatedRow, columns: Columns, ignoredUnits: Unit[]): string {
  const cell = getCell(row, columns.unit);
  if (cell === '') return '';
  const unit = findUnit(cell) ?? parseQuantity(cell)?.unit;
  const isIgnored = unit ? ignoredUnits.includes(unit) : /\d/.test(cell);
  return isIgnored ? '' : cell;
}
