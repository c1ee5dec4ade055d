import type { Image } from 'paddleocr';

export interface Point {
  x: number;
  y: number;
}

/** In pixels. `angle` is the clockwise rotation about the center, in radians. */
export interface Rectangle {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Clockwise from the top left. */
function getCorners({
  centerX,
  centerY,
  width,
  height,
  angle,
}: Rectangle): [Point, Point, Point, Point] {
  const getCorner = (x: number, y: number): Point => {
    const offset = rotatePoint({ x, y }, angle);
    return { x: centerX + offset.x, y: centerY + offset.y };
  };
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
