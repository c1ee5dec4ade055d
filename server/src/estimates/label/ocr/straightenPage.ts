import { meanBy, sortBy } from 'es-toolkit';
import type { Image } from 'paddleocr';
import type { OcrEngine } from './ocrEngine';
import { cropImage, getAspectRatio } from './rectangle';
import type { TextLine } from './textLine';

/** An image and the text lines detected in it. */
export interface Page {
  image: Image;
  lines: TextLine[];
}

/** About 5°. The table reader follows a smaller tilt without a second detection. */
const MAX_UNCORRECTED_ANGLE = 0.09;
const SAMPLE_LINE_COUNT = 5;
const SAMPLE_ASPECT_RATIO = 5;
const UPRIGHT_CONFIDENCE = 0.92;

/** Returns the same area as `line`, with `width` along its longer side. */
function orientLengthwise(line: TextLine): TextLine {
  if (line.width >= line.height) return line;
  return { ...line, width: line.height, height: line.width, angle: line.angle + Math.PI / 2 };
}

async function measureConfidence(engine: OcrEngine, { image, lines }: Page): Promise<number> {
  const results = [];
  for (const line of lines) results.push(await engine.recognizeLine(image, line));
  return meanBy(results, ({ confidence }) => confidence);
}

async function isUpsideDown(engine: OcrEngine, { image, lines }: Page): Promise<boolean> {
  const samples = sortBy(lines, [(line) => Math.abs(getAspectRatio(line) - SAMPLE_ASPECT_RATIO)])
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => ({
      ...line,
      width: Math.min(line.width, line.height * SAMPLE_ASPECT_RATIO),
      bend: 0,
    }));
  const confidence = await measureConfidence(engine, { image, lines: samples });
  if (confidence >= UPRIGHT_CONFIDENCE) return false;

  const invertedSamples = samples.map((line) => ({ ...line, angle: line.angle + Math.PI }));
  return (await measureConfidence(engine, { image, lines: invertedSamples })) > confidence;
}

/** Returns the clockwise angle at which most of the text runs, in radians. */
async function measureTextAngle(engine: OcrEngine, { image, lines }: Page): Promise<number> {
  const longLines = lines.map(orientLengthwise).filter((line) => getAspectRatio(line) > 2);
  // The middle line, since the mean of two perpendicular lines would be the angle of neither.
  const medianLine = sortBy(longLines, ['angle'])[Math.floor(longLines.length / 2)];
  if (!medianLine) return 0;
  const { angle } = medianLine;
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
