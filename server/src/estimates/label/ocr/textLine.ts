import { minBy } from 'es-toolkit';
import { Image } from 'paddleocr';
import { cropImage, getAspectRatio, rotatePoint, type Point, type Rectangle } from './rectangle';

/** A line of text that may follow a parabola, as it does on a can or a jar. */
export interface TextLine extends Rectangle {
  /** How far both ends lie below the center, in pixels. */
  bend: number;
}

/** In a shorter line, the outline follows single characters more than the baseline. */
const MIN_BENT_ASPECT_RATIO = 7;
/** Where the outline is sampled on each side, as a fraction of half the width. */
const SAMPLE_POSITION = 0.75;
/** From -45° to 45° in steps of half a degree. */
const CANDIDATE_ANGLES = Array.from({ length: 180 }, (_, index) => ((index - 90) * Math.PI) / 360);

function measureExtent(values: number[]): { center: number; size: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, size: Math.max(1, max - min) };
}

/** Returns the y of each point where `polygon` crosses the vertical line at `x`. */
function listCrossings(polygon: Point[], x: number): number[] {
  return polygon
    .map((to, index) => ({ from: polygon.at(index - 1) ?? to, to }))
    .filter(({ from, to }) => Math.min(from.x, to.x) <= x && x < Math.max(from.x, to.x))
    .map(({ from, to }) => from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x));
}

/** Returns the angle of the smallest rectangle that encloses `polygon`. */
function measureAngle(polygon: Point[]): number {
  const measureArea = (angle: number): number => {
    const points = polygon.map((point) => rotatePoint(point, -angle));
    return (
      measureExtent(points.map(({ x }) => x)).size * measureExtent(points.map(({ y }) => y)).size
    );
  };
  return minBy(CANDIDATE_ANGLES, measureArea) ?? 0;
}

export function fitTextLine(outline: Point[]): TextLine {
  const angle = measureAngle(outline);
  const polygon = outline.map((point) => rotatePoint(point, -angle));
  const { center: x, size: width } = measureExtent(polygon.map((point) => point.x));
  const buildLine = (y: number, height: number, bend: number): TextLine => {
    const center = rotatePoint({ x, y }, angle);
    return { centerX: center.x, centerY: center.y, width, height, angle, bend };
  };
  const extentY = measureExtent(polygon.map((point) => point.y));
  const straightLine = buildLine(extentY.center, extentY.size, 0);
  if (getAspectRatio(straightLine) < MIN_BENT_ASPECT_RATIO) return straightLine;

  const left = measureExtent(listCrossings(polygon, x - (SAMPLE_POSITION * width) / 2));
  const middle = measureExtent(listCrossings(polygon, x));
  const right = measureExtent(listCrossings(polygon, x + (SAMPLE_POSITION * width) / 2));
  const bend = ((left.center + right.center) / 2 - middle.center) / SAMPLE_POSITION ** 2;
  const tilt = (right.center - left.center) / (SAMPLE_POSITION * width);
  const height = Math.max(left.size, middle.size, right.size);
  return { ...buildLine(middle.center, height, bend), angle: angle + tilt };
}

/** The detector outlines only the core of a line. This adds the margin that holds the rest. */
export function expandTextLine(line: TextLine): TextLine {
  const margin = (0.7 * line.width * line.height) / (line.width + line.height);
  return { ...line, width: line.width + margin, height: line.height + margin };
}

/** Returns the pixels of `line` with its bend removed, scaled to `height` pixels. */
export function cropTextLine(image: Image, line: TextLine, height: number): Image {
  const width = Math.ceil(height * getAspectRatio(line));
  const bend = Math.round((line.bend * height) / line.height);
  const source = cropImage(image, {
    ...line,
    height: line.height + 2 * Math.abs(line.bend),
  }).resize({
    width,
    height: height + 2 * Math.abs(bend),
  });
  const { channels } = source;
  const data = new Uint8Array(width * height * channels).map((_, index) => {
    const x = Math.floor(index / channels) % width;
    const rowShift = Math.abs(bend) + Math.round(bend * ((2 * x) / width - 1) ** 2);
    return source.data[index + rowShift * width * channels] ?? 0;
  });
  return new Image(width, height, channels, data);
}
