import type { Cell } from './rows';
import type { Span, Term } from './tokens';
import { findColumnAt, type ValueColumn } from './valueColumns';

export interface Headers {
  per100g: Span[];
  perServing: Span[];
  /** Whether the label is a US or Canadian panel, whose first column is always one serving. */
  isNutritionFacts: boolean;
}

export interface ColumnsByBasis {
  serving?: ValueColumn;
  per100g?: ValueColumn;
}

const NUTRITION_FACTS_PATTERN = /facts|daily ?value|% ?dv|amount ?(?:per|\/) ?serv|valeur ?quotid/;

export function findHeaders(terms: Term[], cells: Cell[], pageText: string): Headers {
  // The second line of a header that wraps after "Per".
  const bareHeaders = cells.filter(({ kind, digits, unit }) => !kind && digits === '100' && unit);
  return {
    per100g: [...terms.filter(({ kind }) => kind === 'per100gHeader'), ...bareHeaders],
    perServing: terms.filter(({ kind }) => kind === 'perServingHeader'),
    isNutritionFacts: NUTRITION_FACTS_PATTERN.test(pageText),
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

/** For a label with one set of values, whose header can be anywhere above them. */
export function classifySingleColumn(column: ValueColumn, headers: Headers): ColumnsByBasis {
  const isAbove = (header: Span): boolean =>
    header.centerY < column.topCell.centerY + column.topCell.box.height / 2;
  if (headers.per100g.some(isAbove)) return { per100g: column };
  return headers.isNutritionFacts ? { serving: column } : {};
}

/** Leaves out a column whose basis no header establishes. */
export function classifyTableColumns(columns: ValueColumn[], headers: Headers): ColumnsByBasis {
  const per100gColumns = findColumnsBelow(columns, headers.per100g);
  if (per100gColumns.length > 0) {
    const serving = columns.find((column) => !per100gColumns.includes(column));
    return { serving, per100g: per100gColumns[0] };
  }
  const [firstColumn] = columns;
  if (!firstColumn) return {};
  const [serving] = findColumnsBelow(columns, headers.perServing);
  return serving && !headers.isNutritionFacts
    ? { serving }
    : classifySingleColumn(firstColumn, headers);
}
