import sharp from 'sharp';

const CHARACTER_WIDTH_PX = 16;
const LINE_HEIGHT_PX = 44;
const BOX_HEIGHT_PX = 38;
const MARGIN_PX = 80;

/** Returns the boxes that flawless OCR would find in fixed-width `text`. */
export function buildTextBoxes(text: string) {
  return text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: boxText, index }) => ({
      text: boxText,
      confidence: 0.95,
      centerX: (index + boxText.length / 2) * CHARACTER_WIDTH_PX,
      centerY: (lineIndex + 1) * LINE_HEIGHT_PX,
      width: boxText.length * CHARACTER_WIDTH_PX,
      height: BOX_HEIGHT_PX,
      angle: 0,
      bend: 0,
    })),
  );
}

/** Returns a JPEG of fixed-width `text`, set in a proportional typeface. */
export function drawLabel(text: string, rotationDegrees = 0) {
  const boxes = buildTextBoxes(text);
  const width = Math.max(...boxes.map((box) => box.centerX + box.width / 2)) + MARGIN_PX;
  const height = Math.max(...boxes.map((box) => box.centerY)) + MARGIN_PX;
  const elements = boxes.map(
    (box) =>
      `<text x="${box.centerX - box.width / 2}" y="${box.centerY}"><![CDATA[${box.text}]]></text>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      font-family="Arial, sans-serif" font-size="27">${elements.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: 'ivory' })
    .rotate(rotationDegrees, { background: 'gray' })
    .jpeg()
    .toBuffer();
}
