import type { AxisTick, Plot } from './chartTypes';

const CHARACTER_WIDTH = 6.5;
const MIN_LABEL_GAP = 6;
/** The share of a label's width that lies to the left of its `x`. */
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

export interface PositionedLabel {
  text: string;
  x: number;
  textAnchor: keyof typeof ANCHOR_FRACTIONS;
  isEmphasized?: boolean;
}

/** SVG text cannot be measured before it is drawn. A space or a decimal mark counts as half. */
export function estimateTextWidth(text: string): number {
  const narrowCount = text.match(/[\s.,]/g)?.length ?? 0;
  return (text.length - narrowCount / 2) * CHARACTER_WIDTH;
}

function getBounds({ text, x, textAnchor }: PositionedLabel): { left: number; right: number } {
  const width = estimateTextWidth(text);
  const left = x - width * ANCHOR_FRACTIONS[textAnchor];
  return { left, right: left + width };
}

/** Of two labels that are less than `MIN_LABEL_GAP` apart, keeps the one that is earlier in `labels`. */
function omitOverlappingLabels(labels: PositionedLabel[]): PositionedLabel[] {
  const keptLabels: PositionedLabel[] = [];
  for (const label of labels) {
    const { left, right } = getBounds(label);
    const isClear = keptLabels
      .map(getBounds)
      .every((other) => left >= other.right + MIN_LABEL_GAP || right <= other.left - MIN_LABEL_GAP);
    if (isClear) keptLabels.push(label);
  }
  return keptLabels;
}

/** Centers each label on its tick, or aligns it inward at an edge. Emphasized ones have priority. */
export function layOutAxisLabels(plot: Plot, ticks: AxisTick[]): PositionedLabel[] {
  const labels = ticks.map(({ value, label: text = '', isEmphasized = false }) => {
    const label = { text, x: plot.scaleX(value), textAnchor: 'middle', isEmphasized } as const;
    const { left, right } = getBounds(label);
    if (left < 0) return { ...label, textAnchor: 'start' } as const;
    return right > plot.right ? ({ ...label, textAnchor: 'end' } as const) : label;
  });
  labels.sort((first, second) => Number(second.isEmphasized) - Number(first.isEmphasized));
  return omitOverlappingLabels(labels);
}
