import { maxBy, meanBy, medianBy } from 'es-toolkit';
import type { TextBox } from '../ocr/ocrEngine';
import { getGap, type Rectangle } from '../ocr/rectangle';
import { tokenizeBoxes } from './tokens';
import { MACRONUTRIENTS } from './vocabulary';

/** In line heights. */
const MAX_CELL_GAP = 8;
const MARGIN = 3;
/** Fiber and polyols can follow the last macronutrient. */
const ROW_COUNT_BELOW = 2;
const MIN_TERM_COUNT = 2;

export function hasNutritionText(box: TextBox): boolean {
  const { terms, amounts } = tokenizeBoxes([box]);
  return (
    terms.length > 0 || amounts.some(({ unit, digits }) => unit !== null || digits.includes('.'))
  );
}

/** A row name can be much further from its value than from the next row. */
function isNear(first: TextBox, second: TextBox, maxGap: number): boolean {
  const isSameRow = Math.abs(first.centerY - second.centerY) < first.height;
  return getGap(first, second) < (isSameRow ? 3 * maxGap : maxGap);
}

function groupNearbyBoxes(boxes: TextBox[], maxGap: number): TextBox[][] {
  let groups: TextBox[][] = [];
  for (const box of boxes) {
    const nearGroups = groups.filter((group) => group.some((other) => isNear(box, other, maxGap)));
    groups = [
      ...groups.filter((group) => !nearGroups.includes(group)),
      [box, ...nearGroups.flat()],
    ];
  }
  return groups;
}

/** Returns Infinity if a macronutrient is missing. Lower lines hold vitamins and footnotes. */
export function getLastMacronutrientY(boxes: TextBox[]): number {
  const { terms } = tokenizeBoxes(boxes);
  const topYs = MACRONUTRIENTS.map((kind) =>
    Math.min(...terms.filter((term) => term.kind === kind).map(({ centerY }) => centerY)),
  );
  return Math.max(...topYs);
}

/** Returns the y of a Nutrition Facts footnote's headers "2,000" and "2,500", or Infinity. */
export function getFootnoteY(boxes: TextBox[]): number {
  const headers = boxes.filter(({ text }) => /^2[.,][05]00$/.test(text));
  return headers.length > 1 ? meanBy(headers, ({ centerY }) => centerY) : Infinity;
}

/** Returns the part of the image around the largest group of nutrition terms, or null if none. */
export function locateTable(
  boxes: TextBox[],
  imageSize: { width: number; height: number },
): Rectangle | null {
  const nutritionBoxes = boxes.filter(hasNutritionText);
  const lineHeight = medianBy(nutritionBoxes, ({ height }) => height);
  const countTerms = (group: TextBox[]): number => tokenizeBoxes(group).terms.length;
  const group = maxBy(groupNearbyBoxes(nutritionBoxes, MAX_CELL_GAP * lineHeight), countTerms);
  if (!group || countTerms(group) < MIN_TERM_COUNT) return null;

  const lastRowY = getLastMacronutrientY(group) + ROW_COUNT_BELOW * lineHeight;
  const table = group.filter(({ centerY }) => centerY <= lastRowY);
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
