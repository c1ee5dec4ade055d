import { findMinimum, getWeightedMedian } from '../collections';
import type { TextBox } from '../ocr/ocrEngine';
import { getGap, type Rectangle } from '../ocr/rectangle';
import { tokenizeBoxes } from './tokens';

/** In line heights. */
const MAX_CELL_GAP = 8;
const MARGIN = 3;
const MIN_TERM_COUNT = 2;

export function hasNutritionText(box: TextBox): boolean {
  const { terms, amounts } = tokenizeBoxes([box]);
  return (
    terms.length > 0 || amounts.some(({ unit, digits }) => unit !== null || digits.includes('.'))
  );
}

function groupNearbyBoxes(boxes: TextBox[], maxGap: number): TextBox[][] {
  let groups: TextBox[][] = [];
  for (const box of boxes) {
    const nearGroups = groups.filter((group) => group.some((other) => getGap(box, other) < maxGap));
    groups = [
      ...groups.filter((group) => !nearGroups.includes(group)),
      [box, ...nearGroups.flat()],
    ];
  }
  return groups;
}

/** Returns the part of the image around the largest group of nutrition terms, or null if none. */
export function locateTable(
  boxes: TextBox[],
  imageSize: { width: number; height: number },
): Rectangle | null {
  const nutritionBoxes = boxes.filter(hasNutritionText);
  const lineHeight = getWeightedMedian(
    nutritionBoxes.map(({ height }) => ({ value: height, weight: 1 })),
  );
  const countTerms = (group: TextBox[]): number => tokenizeBoxes(group).terms.length;
  const table = findMinimum(
    groupNearbyBoxes(nutritionBoxes, MAX_CELL_GAP * lineHeight),
    (group) => -countTerms(group),
  );
  if (!table || countTerms(table) < MIN_TERM_COUNT) return null;

  const margin = MARGIN * lineHeight;
  const xs = table.flatMap(({ centerX, width }) => [centerX - width / 2, centerX + width / 2]);
  const ys = table.flatMap(({ centerY, height }) => [centerY - height / 2, centerY + height / 2]);
  const left = Math.max(0, Math.min(...xs) - margin);
  const right = Math.min(imageSize.width, Math.max(...xs) + margin);
  const top = Math.max(0, Math.min(...ys) - margin);
  const bottom = Math.min(imageSize.height, Math.max(...ys) + margin);
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
    angle: 0,
  };
}
