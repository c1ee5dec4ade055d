import { clamp, sumBy } from 'es-toolkit';
import type { TextBox } from '../ocr/ocrEngine';
import { getAspectRatio } from '../ocr/rectangle';
import type { Span } from './tokens';

/** The angle of a shorter box says little about the baseline. */
const MIN_BASELINE_ASPECT_RATIO = 2;

/** Returns the slope of the text at `span`: a mean that favors long lines and near ones. */
export function estimateSlope(boxes: TextBox[], span: Span): number {
  const samples = boxes
    .filter((box) => getAspectRatio(box) >= MIN_BASELINE_ASPECT_RATIO)
    .map((line) => {
      const offsetX = clamp(span.centerX - line.centerX, -line.width / 2, line.width / 2);
      const distance = Math.hypot(
        line.centerX + offsetX - span.centerX,
        line.centerY - span.centerY,
      );
      return {
        slope: Math.sin(line.angle) + (8 * line.bend * offsetX) / line.width ** 2,
        weight: getAspectRatio(line) ** 2 / (distance + 2 * span.box.height) ** 3,
      };
    });
  if (samples.length === 0) return 0;
  return (
    sumBy(samples, ({ slope, weight }) => slope * weight) / sumBy(samples, ({ weight }) => weight)
  );
}
