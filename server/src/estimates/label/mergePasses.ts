import type { TextBox } from './ocr/ocrEngine';
import type { Rectangle } from './ocr/rectangle';

/** Converts `box` to the coordinates of the crop of `area`, whose width is scaled by `stretch`. */
export function convertToCrop(box: TextBox, area: Rectangle, stretch: number): TextBox {
  return {
    ...box,
    centerX: (box.centerX - area.centerX + area.width / 2) * stretch,
    centerY: box.centerY - area.centerY + area.height / 2,
    width: box.width * stretch,
    angle: Math.atan(Math.tan(box.angle) / stretch),
  };
}

/** The margins of adjacent boxes overlap too, but by less than a line height. */
function coversSameText(first: TextBox, second: TextBox): boolean {
  const lineHeight = Math.min(first.height, second.height);
  const overlapX = (first.width + second.width) / 2 - Math.abs(first.centerX - second.centerX);
  return overlapX > lineHeight && Math.abs(first.centerY - second.centerY) < lineHeight / 2;
}

/** Returns `secondPass`, and the boxes of `firstPass` whose text it did not read. */
export function mergePasses(firstPass: TextBox[], secondPass: TextBox[]): TextBox[] {
  const unreadBoxes = firstPass.filter(
    (box) => !secondPass.some((other) => coversSameText(box, other)),
  );
  return [...secondPass, ...unreadBoxes];
}
