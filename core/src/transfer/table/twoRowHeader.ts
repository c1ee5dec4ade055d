import { findUnit } from '../cells/quantity';
import { toKeyword } from '../cells/text';
import { listLogTypes, mapColumns } from './columns';

/** The "(st/lb)" of "Weight (st/lb)", which the unit below it replaces. */
const LABEL_UNIT = /\(.*/;

function isUnit(cell: string): boolean {
  return findUnit(cell) !== undefined || toKeyword(cell) === '%';
}

function countLogTypes(header: string[]): number {
  return listLogTypes(header, mapColumns(header)).length;
}

export function isUnitRow(cells: string[]): boolean {
  return cells.some(isUnit) && !cells.some((cell) => /\d/.test(cell));
}

/**
 * Returns `header`, which is one of the two rows, with each unit of `lowerRow` joined to its label
 * in `upperRow`. Returns it unchanged if that would lose a type of log, as an unknown label does.
 */
export function joinHeaderRows(header: string[], upperRow: string[], lowerRow: string[]): string[] {
  let label = '';
  const length = Math.max(header.length, lowerRow.length);
  const joinedHeader = Array.from({ length }, (_, index) => {
    const lowerCell = lowerRow[index] ?? '';
    // A label that is merged across several units is saved in the first of their columns.
    label = isUnit(lowerCell) ? upperRow[index]?.trim() || label : '';
    return label === '' ? (header[index] ?? '') : `${label.replace(LABEL_UNIT, '')} ${lowerCell}`;
  });
  return countLogTypes(joinedHeader) < countLogTypes(header) ? header : joinedHeader;
}
