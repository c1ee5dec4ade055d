import { findUnit, type Unit } from '../cells/quantity';
import type { Columns } from '../table/columns';
import { getCell } from '../table/readTable';
import type { DatedRow } from './rowContext';

/**
 * Returns the cell of the unit column, or '' if it describes something else: an amount, such as
 * syringe units, or one of `ignoredUnits`, which belong to another column.
 */
export function getUnitCell(row: DatedRow, columns: Columns, ignoredUnits: Unit[]): string {
  const cell = getCell(row, columns.unit);
  const unit = findUnit(cell);
  return /\d/.test(cell) || (unit && ignoredUnits.includes(unit)) ? '' : cell;
}
