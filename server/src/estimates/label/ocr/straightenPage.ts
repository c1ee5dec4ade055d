import type { Image } from 'paddleocr';
import { getWeightedMedian, sumBy } from '../collections';
import type { OcrEngine } from './ocrEngine';
import { cropImage, getAspectRatio, type Rectangle } from './rectangle';

/** An image and the text lines detected in it. */
export interface Page {
  image: Image;
  lines: Rectangle[];
}

/** About 5°. The table reader follows a smaller tilt without a second detection. */
const MAX_UNCORRECTED_ANGLE = 0.09;
const SAMPLE_LINE_COUNT = 5;
const SAMPLE_ASPECT_RATIO = 5;
const UPRIGHT_CONFIDENCE = 0.92;

/** Returns the same area as `line`, with `width` along its longer side. */
function orientLengthwise(line: Rectangle): Rectangle {
  if (line.width >= line.height) return line;
  return { ...line, width: line.height, height: line.width, angle: line.angle + Math.PI / 2 };
}

async function measureConfidence(engine: OcrEngine, { image, lines }: Page): Promise<number> {
  const results = [];
  for (const line of lines) results.push(await engine.recognizeLine(image, line));
  return sumBy(results, ({ confidence }) => confidence) / lines.length;
}

async function isUpsideDown(engine: OcrEngine, { image, lines }: Page): Promise<boolean> {
  const getDistance = (line: Rectangle): number =>
    Math.abs(getAspectRatio(line) - SAMPLE_ASPECT_RATIO);
  const samples = lines
    .toSorted((first, second) => getDistance(first) - getDistance(second))
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => ({ ...line, width: Math.min(line.width, line.height * SAMPLE_ASPECT_RATIO) }));
  const confidence = await measureConfidence(engine, { image, lines: samples });
  if (confidence >= UPRIGHT_CONFIDENCE) return false;

  const invertedSamples = samples.map((line) => ({ ...line, angle: line.angle + Math.PI }));
  return (await measureConfidence(engine, { image, lines: invertedSamples })) > confidence;
}

/** Returns the clockwise angle at which most of the text runs, in radians. */
async function measureTextAngle(engine: OcrEngine, { image, lines }: Page): Promise<number> {
  const longLines = lines.map(orientLengthwise).filter((line) => getAspectRatio(line) > 2);
  if (longLines.length === 0) return 0;
  const angle = getWeightedMedian(
    longLines.map((line) => ({ value: line.angle, weight: Math.min(getAspectRatio(line), 6) })),
  );
  const parallelLines = longLines.filter((line) => Math.abs(line.angle - angle) < Math.PI / 4);
  return (await isUpsideDown(engine, { image, lines: parallelLines })) ? angle + Math.PI : angle;
}

/** Rotates `image` so that its text runs left to right, and detects the text lines. */
export async function straightenPage(engine: OcrEngine, image: Image): Promise<Page> {
  const page = { image, lines: await engine.detectLines(image) };
  const angle = await measureTextAngle(engine, page);
  if (Math.abs(angle) <= MAX_UNCORRECTED_ANGLE) return page;

  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  const rotatedImage = cropImage(image, {
    centerX: image.width / 2,
    centerY: image.height / 2,
    width: image.width * cosine + image.height * sine,
    height: image.width * sine + image.height * cosine,
    angle,
  });
  return { image: rotatedImage, lines: await engine.detectLines(rotatedImage) };
}
