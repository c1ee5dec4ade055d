import type { Box, Image } from 'paddleocr';

/** Clockwise from the top left. */
type Corners = NonNullable<Box['points']>;

/** In pixels. `angle` is the clockwise rotation about the center, in radians. */
export interface Rectangle {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

export function convertToRectangle(corners: Corners): Rectangle {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return {
    centerX: (topLeft.x + bottomRight.x) / 2,
    centerY: (topLeft.y + bottomRight.y) / 2,
    width: Math.max(1, Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y)),
    height: Math.max(1, Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y)),
    angle: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  };
}

export function getCorners({ centerX, centerY, width, height, angle }: Rectangle): Corners {
  const getCorner = (offsetX: number, offsetY: number): Corners[number] => ({
    x: centerX + offsetX * Math.cos(angle) - offsetY * Math.sin(angle),
    y: centerY + offsetX * Math.sin(angle) + offsetY * Math.cos(angle),
  });
  return [
    getCorner(-width / 2, -height / 2),
    getCorner(width / 2, -height / 2),
    getCorner(width / 2, height / 2),
    getCorner(-width / 2, height / 2),
  ];
}

export function getAspectRatio({ width, height }: Rectangle): number {
  return width / height;
}

/** Returns the pixels inside `rectangle`, rotated so that its top edge is horizontal. */
export function cropImage(image: Image, rectangle: Rectangle): Image {
  const crop = image.cropRotated(getCorners(rectangle));
  // `cropRotated` takes a tall rectangle for vertical text and turns it counterclockwise.
  const wasTurned = rectangle.height > rectangle.width && crop.height < crop.width;
  return wasTurned ? crop.rotateClockwise() : crop;
}

/** Returns the distance between the nearest edges in pixels, ignoring both angles. */
export function getGap(first: Rectangle, second: Rectangle): number {
  const gapX = Math.abs(first.centerX - second.centerX) - (first.width + second.width) / 2;
  const gapY = Math.abs(first.centerY - second.centerY) - (first.height + second.height) / 2;
  return Math.hypot(Math.max(0, gapX), Math.max(0, gapY));
}
