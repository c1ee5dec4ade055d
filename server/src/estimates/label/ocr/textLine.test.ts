import { range } from 'es-toolkit';
import { Image } from 'paddleocr';
import { expect, test } from 'vitest';
import { cropTextLine, fitTextLine } from './textLine';

const BENT_LINE = { centerX: 200, centerY: 50, width: 400, height: 20, angle: 0, bend: 16 };

function getCenterY(x) {
  return 50 + (x - 200) ** 2 / 2500;
}

test('fits a bent outline with the height of its text', () => {
  const xs = range(0, 401, 10);
  const outline = [
    ...xs.map((x) => ({ x, y: getCenterY(x) - 10 })),
    ...xs.toReversed().map((x) => ({ x, y: getCenterY(x) + 10 })),
  ];

  expect(fitTextLine(outline)).toEqual(BENT_LINE);
});

test('crops a bent line without the background around it', () => {
  const pixels = new Uint8Array(400 * 100).map((_, index) =>
    Math.abs(Math.floor(index / 400) - getCenterY(index % 400)) <= 13 ? 0 : 255,
  );

  const crop = cropTextLine(new Image(400, 100, 1, pixels), BENT_LINE, 20);

  expect(Math.max(...crop.data)).toBe(0);
});
