import { difference } from 'es-toolkit';
import {
  findPer100gColumns,
  findPercentColumns,
  isAbove,
  isDirectlyAbove,
  type Headers,
} from './headers';
import type { LabelFormat } from './labelFormat';
import type { ValueColumn } from './valueColumns';

/** Leaves out a column whose basis neither a header nor the label's format establishes. */
export interface ColumnsByBasis {
  serving?: ValueColumn;
  per100g?: ValueColumn;
}

/** For a label with one set of values, whose header can be anywhere above them. */
export function classifySingleColumn(
  column: ValueColumn,
  headers: Headers,
  format: LabelFormat,
): ColumnsByBasis {
  if (headers.per100g.some((header) => isAbove(header, column))) return { per100g: column };
  return format.isNutritionFacts ? { serving: column } : {};
}

export function classifyTableColumns(
  allColumns: ValueColumn[],
  headers: Headers,
  format: LabelFormat,
): ColumnsByBasis {
  const columns = difference(allColumns, findPercentColumns(allColumns, headers));
  const [firstColumn, secondColumn] = columns;
  if (!firstColumn) return {};

  const per100gColumns = findPer100gColumns(columns, headers);
  if (per100gColumns.length > 0) {
    return { serving: difference(columns, per100gColumns)[0], per100g: per100gColumns[0] };
  }
  if (format.isNutritionFacts && !format.hasKj) {
    return classifySingleColumn(firstColumn, headers, format);
  }

  const serving = columns.find((column) =>
    headers.perServing.some((header) => isDirectlyAbove(header, column)),
  );
  if (serving || secondColumn) return { serving };
  // A table with both energy units follows the European rules, which require the 100 g column.
  if (format.hasKj && format.hasKcal) return { per100g: firstColumn };
  return classifySingleColumn(firstColumn, headers, format);
}
