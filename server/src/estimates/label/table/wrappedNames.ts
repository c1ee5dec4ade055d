import { minBy } from 'es-toolkit';
import type { TextBox } from '../ocr/ocrEngine';
import { getAspectRatio, getGap } from '../ocr/rectangle';
import { findTerms, normalizeText } from './vocabulary';

const MIN_PARAGRAPH_ASPECT_RATIO = 10;
/** The words after the last list separator, in a line that has a number before them. */
const TRAILING_NAME_PATTERN = /(?<=\d.*(?:[,;:•·]|[g)]\.))[^\d,;:•·]+:?$/;

function findNextLine(box: TextBox, boxes: TextBox[]): TextBox | undefined {
  const boxesBelow = boxes.filter(
    (other) => other.centerY > box.centerY + box.height / 2 && getGap(box, other) < box.height,
  );
  return minBy(boxesBelow, ({ centerX, centerY, width }) => centerX - width / 2 + centerY);
}

function findWrappedName(box: TextBox): string | undefined {
  if (getAspectRatio(box) < MIN_PARAGRAPH_ASPECT_RATIO) return undefined;
  const name = TRAILING_NAME_PATTERN.exec(box.text)?.[0];
  return name && findTerms(normalizeText(name)).length > 0 ? name : undefined;
}

/** For a label set as a paragraph: repeats a name that ends a line before its value on the next. */
export function joinWrappedNames(boxes: TextBox[]): TextBox[] {
  const namesByNextLine = new Map<TextBox | undefined, string>();
  for (const box of boxes) {
    const name = findWrappedName(box);
    if (name) namesByNextLine.set(findNextLine(box, boxes), name);
  }
  return boxes.map((box) => {
    const name = namesByNextLine.get(box);
    return name ? { ...box, text: `${name} ${box.text}` } : box;
  });
}
