import type { Estimate } from '@weektide/core/api/food';
import type { TextBox } from '../ocr/ocrEngine';
import { classifySingleColumn, classifyTableColumns, type ColumnsByBasis } from './basis';
import { groupIntoColumns } from './columns';
import { findHeaders } from './headers';
import { detectFormat, type LabelFormat } from './labelFormat';
import { readColumn, type ColumnValues } from './readColumn';
import { findRowNames } from './rowNames';
import { assignRows, type Cell } from './rows';
import { areColumnsSwapped, countDisproportionateValues, findServingG } from './serving';
import { tokenizeBoxes } from './tokens';
import { findInlineColumn, findSplitColumn, findTableColumns } from './valueColumns';
import { joinWrappedNames } from './wrappedNames';

export interface LabelReading {
  estimate: Estimate;
  /** Whether the values are per 100 g only because the serving column was unreadable. */
  isFallback: boolean;
}

/** A nutrition label does not name its product; the user can rename the meal on review. */
const ESTIMATE_NAME = 'Packaged food';

function buildEstimate(
  values: ColumnValues,
  basis: Estimate['basis'],
  servingG?: number,
): Estimate {
  const { kcal, proteinG, carbsG, fatG, fiberG } = values;
  return {
    name: ESTIMATE_NAME,
    kcal: Math.round(kcal),
    proteinG,
    carbsG,
    fatG,
    fiberG,
    basis,
    servingG,
  };
}

function readColumns(
  columns: ColumnsByBasis,
  cells: Cell[],
  format: LabelFormat,
): LabelReading | null {
  const serving = columns.serving ? readColumn(columns.serving, format) : null;
  const per100g = columns.per100g ? readColumn(columns.per100g, format) : null;
  const mismatchCount = serving && per100g ? countDisproportionateValues(serving, per100g) : 0;
  // One mismatch is a misreading in either column. Several mean another food, such as "with milk".
  if (mismatchCount === 1) return null;
  if (serving && per100g && areColumnsSwapped(cells, serving, per100g)) return null;

  if (serving && mismatchCount === 0) {
    const estimate = buildEstimate(serving, 'serving', findServingG(cells, serving, per100g));
    return { estimate, isFallback: false };
  }
  if (!per100g) return null;
  const estimate = buildEstimate(per100g, '100g', findServingG(cells, null, per100g));
  return { estimate, isFallback: columns.serving !== undefined && !serving };
}

/** Returns null unless `boxes` hold energy, protein, carbohydrate and fat that agree, and their basis. */
export function parseLabel(boxes: TextBox[]): LabelReading | null {
  const tokens = tokenizeBoxes(joinWrappedNames(boxes));
  const cellColumns = assignRows(groupIntoColumns(tokens.amounts), findRowNames(tokens), boxes);
  const cells = cellColumns.flat();

  const format = detectFormat(boxes, cells);
  const headers = findHeaders(tokens.terms, cells);

  const tableColumns = findTableColumns(cellColumns);
  const hasTwoBases = tableColumns.length > 1 && headers.per100g.length > 0;
  const singleColumn = findInlineColumn(cells, tokens.terms) ?? findSplitColumn(cellColumns);
  const columns =
    singleColumn && !hasTwoBases
      ? classifySingleColumn(singleColumn, headers, format)
      : classifyTableColumns(tableColumns, headers, format);
  return readColumns(columns, cells, format);
}
