import { minBy } from 'es-toolkit';
import type { OcrEngine, TextBox } from './ocr/ocrEngine';
import { getAspectRatio, getGap } from './ocr/rectangle';
import type { Page } from './ocr/straightenPage';
import type { TextLine } from './ocr/textLine';
import { getFootnoteY, getLastMacronutrientY, hasNutritionText } from './table/locateTable';

/** A narrower box is vertical text, not a single digit. */
const MIN_ASPECT_RATIO = 0.4;
/** The detector's angle for a shorter box follows the outline of the characters, not the baseline. */
const MIN_TILTED_ASPECT_RATIO = 1.5;
const MAX_CELL_ASPECT_RATIO = 4;
const MAX_ROW_ASPECT_RATIO = 12;
const MICRONUTRIENT_PENALTY = 4;
/** The footnote is itself a table of nutrients, large enough to exhaust the budget. */
const FOOTNOTE_PENALTY = 24;

function normalizeShortLine(line: TextLine): TextLine {
  if (getAspectRatio(line) >= MIN_TILTED_ASPECT_RATIO) return line;
  return { ...line, width: Math.max(line.width, line.height), angle: 0 };
}

/** Whether `box` is a table cell and `line` touches it or is on its left, as a row name is. */
function isBesideCell(line: TextLine, box: TextBox): boolean {
  const isOnSameRow = Math.abs(line.centerY - box.centerY) < 0.7 * box.height;
  const isCell = getAspectRatio(box) <= MAX_CELL_ASPECT_RATIO;
  return isCell && ((isOnSameRow && line.centerX < box.centerX) || getGap(line, box) === 0);
}

/** Whether `box` is a table row and `line` is just above or below it, at the same margin. */
function isAdjacentRow(line: TextLine, box: TextBox): boolean {
  const centerOffset = Math.abs(line.centerX - box.centerX);
  const marginOffset = Math.abs(centerOffset - Math.abs(line.width - box.width) / 2);
  const isRow = getAspectRatio(box) <= MAX_ROW_ASPECT_RATIO;
  return isRow && marginOffset < box.height && getGap(line, box) < box.height;
}

/** Lower is earlier. Prose is long and far from the table, so it comes last. */
function getReadingOrder(line: TextLine, nutritionBoxes: TextBox[]): number {
  const isInTable = nutritionBoxes.some(
    (box) => isBesideCell(line, box) || isAdjacentRow(line, box),
  );
  if (isInTable) return getAspectRatio(line) / 4;
  const isNear = nutritionBoxes.some((box) => getGap(line, box) < 2 * box.height);
  return getAspectRatio(line) / (isNear ? 2 : 1);
}

function findNextLine(lines: TextLine[], nutritionBoxes: TextBox[]): TextLine | undefined {
  const lastRowY = getLastMacronutrientY(nutritionBoxes);
  const footnoteY = getFootnoteY(nutritionBoxes);
  return minBy(lines, (line) => {
    const order = getReadingOrder(line, nutritionBoxes);
    if (line.centerY > footnoteY) return order * FOOTNOTE_PENALTY;
    const isBelowMacronutrients = line.centerY > lastRowY + 4 * line.height;
    return isBelowMacronutrients ? order * MICRONUTRIENT_PENALTY : order;
  });
}

/**
 * Recognition time is proportional to a line's aspect ratio, so `maxTotalAspectRatio` bounds the
 * time. The lines that are left unread are the least likely to be part of the table.
 */
export async function recognizePage(
  engine: OcrEngine,
  page: Page,
  maxTotalAspectRatio: number,
): Promise<TextBox[]> {
  const unreadLines = new Set(
    page.lines.filter((line) => getAspectRatio(line) >= MIN_ASPECT_RATIO).map(normalizeShortLine),
  );
  const boxes: TextBox[] = [];
  const nutritionBoxes: TextBox[] = [];
  let totalAspectRatio = 0;
  while (totalAspectRatio < maxTotalAspectRatio) {
    const line = findNextLine([...unreadLines], nutritionBoxes);
    if (!line) break;
    unreadLines.delete(line);
    totalAspectRatio += getAspectRatio(line);
    const box = await engine.recognizeLine(page.image, line);
    boxes.push(box);
    if (hasNutritionText(box)) nutritionBoxes.push(box);
  }
  return boxes;
}
