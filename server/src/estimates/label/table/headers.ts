import { minBy } from 'es-toolkit';
import type { Cell } from './rows';
import { getHorizontalGap, type Span, type Term } from './tokens';
import { findColumnAt, type ValueColumn } from './valueColumns';

export interface Headers {
  percent: Span[];
  per100g: Span[];
  perServing: Span[];
}

/** Whether `cell` is "100 g" alone, or the second line of a header that wraps after "Per". */
function isBarePer100gHeader(cell: Cell, cells: Cell[]): boolean {
  if (cell.digits !== '100' || (cell.unit !== 'g' && cell.unit !== 'other')) return false;
  if (cell.kind !== 'servingSize') return cell.kind === null;
  // The headers can share a row with the serving size, whose own amount then comes first.
  return cells.some(
    ({ kind, unit, box, left }) =>
      kind === 'servingSize' && unit === cell.unit && box !== cell.box && left < cell.left,
  );
}

export function findHeaders(terms: Term[], cells: Cell[]): Headers {
  const bareHeaders = cells.filter((cell) => isBarePer100gHeader(cell, cells));
  return {
    percent: terms.filter(({ kind }) => kind === 'percentHeader'),
    per100g: [...terms.filter(({ kind }) => kind === 'per100gHeader'), ...bareHeaders],
    perServing: terms.filter(({ kind }) => kind === 'perServingHeader'),
  };
}

/** Whether `header` is no lower than the first macronutrient of `column`, at any horizontal position. */
export function isAbove(header: Span, { topCell }: ValueColumn): boolean {
  return header.centerY < topCell.centerY + topCell.box.height / 2;
}

export function isDirectlyAbove(header: Span, column: ValueColumn): boolean {
  return isAbove(header, column) && getHorizontalGap(header, column.topCell) < 0.3;
}

/** Some labels print the percent sign only in the header. */
export function findPercentColumns(columns: ValueColumn[], headers: Headers): ValueColumn[] {
  return columns.filter(
    (column) =>
      column.cells.every(({ unit }) => unit === null) &&
      headers.percent.some((header) => isDirectlyAbove(header, column)),
  );
}

/** Headers that are wider than their columns are displaced from them, but keep their order. */
function findColumnByOrder(
  header: Span,
  columns: ValueColumn[],
  servingHeaders: Span[],
): ValueColumn | undefined {
  const servingHeader = minBy(
    servingHeaders.filter(
      ({ centerY }) => Math.abs(centerY - header.centerY) < 1.5 * header.box.height,
    ),
    ({ centerX }) => centerX,
  );
  if (!servingHeader) return findColumnAt(columns, header);
  return columns[header.centerX < servingHeader.centerX ? 0 : 1];
}

export function findPer100gColumns(columns: ValueColumn[], headers: Headers): ValueColumn[] {
  const alignedColumns = columns.filter((column) =>
    headers.per100g.some((header) => isDirectlyAbove(header, column)),
  );
  if (alignedColumns.length > 0) return alignedColumns;
  return columns.filter((column) =>
    headers.per100g.some(
      (header) =>
        isAbove(header, column) &&
        findColumnByOrder(header, columns, headers.perServing) === column,
    ),
  );
}
