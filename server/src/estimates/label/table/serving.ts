import { minBy } from 'es-toolkit';
import type { ColumnValues } from './readColumn';
import type { Cell } from './rows';

/** Returns how far the printed `grams` can be from the exact value. */
function getRoundingG(grams: number): number {
  return Number.isInteger(grams) ? 0.5 : 0.1;
}

/** Counts the macronutrients whose ratio between the columns differs from that of the energy. */
export function countDisproportionateValues(serving: ColumnValues, per100g: ColumnValues): number {
  // Both energies are rounded to whole kcal.
  const minRatio = (serving.kcal - 0.5) / (per100g.kcal + 0.5);
  const maxRatio = (serving.kcal + 0.5) / Math.max(per100g.kcal - 0.5, 0.1);
  return (['proteinG', 'carbsG', 'fatG'] as const).filter((field) => {
    // "<0.5 g" can stand in both columns.
    if (serving[field] === 0.5 && per100g[field] * minRatio <= 0.5) return false;
    const minG = (per100g[field] - getRoundingG(per100g[field])) * minRatio * 0.97;
    const maxG = (per100g[field] + getRoundingG(per100g[field])) * maxRatio * 1.03;
    const roundingG = getRoundingG(serving[field]);
    return serving[field] < minG - roundingG || serving[field] > maxG + roundingG;
  }).length;
}

/** Returns the printed serving weight, if it is consistent with the columns that were read. */
export function findServingG(
  cells: Cell[],
  serving: ColumnValues | null,
  per100g: ColumnValues | null,
): number | undefined {
  const listWeightsG = (kinds: Cell['kind'][]): number[] =>
    cells
      .filter(({ kind, unit }) => unit === 'g' && kinds.includes(kind))
      .map(({ digits }) => Number(digits))
      .filter((grams) => grams > 0);

  if (serving && per100g && per100g.kcal > 0) {
    const expectedG = (100 * serving.kcal) / per100g.kcal;
    const getErrorG = (grams: number): number => Math.abs(grams - expectedG);
    const weightsG = listWeightsG(['servingSize', null]);
    return minBy(
      weightsG.filter((grams) => getErrorG(grams) <= 0.04 * grams),
      getErrorG,
    );
  }
  const nutrientG = serving ? serving.proteinG + serving.carbsG + serving.fatG : 0;
  // Each of the three macronutrients can be rounded up by 0.5 g.
  return listWeightsG(['servingSize']).find((grams) => grams >= nutrientG - 1.5);
}

/** Whether a printed weight fits only if the headers were matched to the wrong columns. */
export function areColumnsSwapped(
  cells: Cell[],
  serving: ColumnValues,
  per100g: ColumnValues,
): boolean {
  return (
    !findServingG(cells, serving, per100g) && findServingG(cells, per100g, serving) !== undefined
  );
}
