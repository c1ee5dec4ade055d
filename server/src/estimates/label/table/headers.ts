import { difference } from 'es-toolkit';
import type { LabelFormat } from './labelFormat';
import type { Cell } from './rows';
import { getHorizontalGap, type Span, type Term } from './tokens';
import { findColumnAt, type ValueColumn } from './valueColumns';

export interface Headers {
  percent: Span[];
  per100g: Span[];
  perServing: Span[];
}

export interface ColumnsByBasis {
  serving?: ValueColumn;
  per100g?: ValueColumn;
}

export function findHeaders(terms: Term[], cells: Cell[]): Headers {
  // The second line of a header that wraps after "Per".
  const bareHeaders = cells.filter(({ kind, digits, unit }) => !kind && digits === '100' && unit);
  return {
    percent: terms.filter(({ kind }) => kind === 'percentHeader'),
    per100g: [...terms.filter(({ kind }) => kind === 'per100gHeader'), ...bareHeaders],
    perServing: terms.filter(({ kind }) => kind === 'perServingHeader'),
  };
}

function findColumnsBelow(columns: ValueColumn[], headers: Span[]): ValueColumn[] {
  return columns.filter((column) =>
    headers.some(
      (header) =>
        header.centerY < column.topCell.centerY && findColumnAt(columns, header) === column,
    ),
  );
}

/** Some labels print the percent sign only in the header. */
function omitPercentColumns(columns: ValueColumn[], headers: Headers): ValueColumn[] {
  const percentColumns = findColumnsBelow(columns, headers.percent).filter(
    ({ cells, topCell }) =>
      cells.every(({ unit }) => unit === null) &&
      headers.percent.some((header) => getHorizontalGap(header, topCell) < 0.5),
  );
  return difference(columns, percentColumns);
}

/** For a label with one set of values, whose header can be anywhere above them. */
export function classifySingleColumn(
  column: ValueColumn,
  headers: Headers,
  format: LabelFormat,
): ColumnsByBasis {
  const isAbove = (header: Span): boolean =>
    header.centerY < column.topCell.centerY + column.topCell.box.height / 2;
  if (headers.per100g.some(isAbove)) return { per100g: column };
  return format.isNutritionFacts ? { serving: column } : {};
}

/** Leaves out a column whose basis neither a header nor the label's format establishes. */
export function classifyTableColumns(
  allColumns: ValueColumn[],
  headers: Headers,
  format: LabelFormat,
): ColumnsByBasis {
  const columns = omitPercentColumns(allColumns, headers);
  const [firstColumn, secondColumn] = columns;
  if (!firstColumn) return {};

  const per100gColumns = findColumnsBelow(columns, headers.per100g);
  if (per100gColumns.length > 0) {
    const serving = columns.find((column) => !per100gColumns.includes(column));
    return { serving, per100g: per100gColumns[0] };
  }
  const [serving] = findColumnsBelow(columns, headers.perServing);
  if (serving && !format.isNutritionFacts) return { serving };
  if (secondColumn) return format.isNutritionFacts && !format.hasKj ? { serving: firstColumn } : {};
  // A table with both energy units follows the European rules, which require the 100 g column.
  if (format.hasKj && format.hasKcal && !format.isNutritionFacts) return { per100g: firstColumn };
  return classifySingleColumn(firstColumn, headers, format);
}
