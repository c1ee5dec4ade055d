import { findMinimum } from './collections';
import type { OcrEngine, TextBox } from './ocr/ocrEngine';
import { getAspectRatio, getGap, type Rectangle } from './ocr/rectangle';
import type { Page } from './ocr/straightenPage';
import { hasNutritionText } from './table/locateTable';

/** Recognition time is proportional to a line's aspect ratio, so this bounds the time per page. */
const MAX_TOTAL_ASPECT_RATIO = 270;
/** A narrower box is vertical text, not a single digit. */
const MIN_ASPECT_RATIO = 0.4;
/** The detector's angle for a shorter box follows the outline of the characters, not the baseline. */
const MIN_TILTED_ASPECT_RATIO = 1.5;
const MAX_CELL_ASPECT_RATIO = 4;

function normalizeShortLine(line: Rectangle): Rectangle {
  if (getAspectRatio(line) >= MIN_TILTED_ASPECT_RATIO) return line;
  return { ...line, width: Math.max(line.width, line.height), angle: 0 };
}

function isRowNameOf(line: Rectangle, box: TextBox): boolean {
  const isCell = getAspectRatio(box) <= MAX_CELL_ASPECT_RATIO;
  return (
    isCell && line.centerX < box.centerX && Math.abs(line.centerY - box.centerY) < 0.7 * box.height
  );
}

/** Lower is earlier: table cells, then their row names, then short lines near nutrition text. */
function getReadingOrder(line: Rectangle, nutritionBoxes: TextBox[]): number {
  if (getAspectRatio(line) <= MAX_CELL_ASPECT_RATIO) return 0;
  if (nutritionBoxes.some((box) => isRowNameOf(line, box))) return 1;
  const nearestBox = findMinimum(nutritionBoxes, (box) => getGap(line, box));
  return getAspectRatio(line) + (nearestBox ? (4 * getGap(line, nearestBox)) / line.height : 0);
}

/** Recognizes lines outwards from the table, so that a crowded page loses only its prose. */
export async function recognizePage(engine: OcrEngine, page: Page): Promise<TextBox[]> {
  const unreadLines = new Set(
    page.lines.filter((line) => getAspectRatio(line) >= MIN_ASPECT_RATIO).map(normalizeShortLine),
  );
  const boxes: TextBox[] = [];
  const nutritionBoxes: TextBox[] = [];
  let totalAspectRatio = 0;
  while (totalAspectRatio < MAX_TOTAL_ASPECT_RATIO) {
    const line = findMinimum([...unreadLines], (line) => getReadingOrder(line, nutritionBoxes));
    if (!line) break;
    unreadLines.delete(line);
    totalAspectRatio += getAspectRatio(line);
    const box = await engine.recognizeLine(page.image, line);
    boxes.push(box);
    if (hasNutritionText(box)) nutritionBoxes.push(box);
  }
  return boxes;
}
