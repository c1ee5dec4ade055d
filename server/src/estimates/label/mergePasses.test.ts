import { expect, test } from 'vitest';
import { convertToCrop } from './mergePasses';

test('converts a box to the coordinates of a stretched crop', () => {
  const area = { centerX: 300, centerY: 500, width: 200, height: 400, angle: 0 };
  const box = { centerX: 250, centerY: 320, width: 80, height: 20, angle: 0 };

  expect(convertToCrop(box, area, 2)).toEqual({
    centerX: 100,
    centerY: 20,
    width: 160,
    height: 20,
    angle: 0,
  });
});
