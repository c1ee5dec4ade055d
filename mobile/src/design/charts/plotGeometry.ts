import { curveLinear, curveMonotoneX, line } from 'd3-shape';
import type { Axis, ChartPoint, Plot } from './chartTypes';
import { estimateTextWidth } from './labelLayout';

const MARGINS = { top: 28, right: 8, bottom: 28, left: 8 };
const Y_LABEL_GAP = 6;

/** Maps `domain` linearly onto `start` to `end`. A domain of one value maps to the middle. */
function createScale({ domain: [min, max] }: Axis, start: number, end: number): Plot['scaleX'] {
  return (value) => start + (end - start) * (min === max ? 0.5 : (value - min) / (max - min));
}

export function createPlot(
  { width, height }: { width: number; height: number },
  xAxis: Axis,
  yAxis: Axis,
): Plot {
  const labelWidths = yAxis.ticks.map(({ label }) =>
    label ? estimateTextWidth(label) + Y_LABEL_GAP : 0,
  );
  const left = MARGINS.left + Math.max(0, ...labelWidths);
  const right = width - MARGINS.right;
  const bottom = height - MARGINS.bottom;
  return {
    left,
    right,
    top: MARGINS.top,
    bottom,
    scaleX: createScale(xAxis, left, right),
    scaleY: createScale(yAxis, bottom, MARGINS.top),
  };
}

export function buildLinePath(plot: Plot, points: ChartPoint[], isSmooth = false): string {
  const buildPath = line<ChartPoint>(
    ({ x }) => plot.scaleX(x),
    ({ y }) => plot.scaleY(y),
  ).curve(isSmooth ? curveMonotoneX : curveLinear);
  return buildPath(points) ?? '';
}

/** Returns one path for all the dots, because each SVG element is a native view. */
export function buildDotsPath(plot: Plot, points: ChartPoint[], radius: number): string {
  const halfCircle = `a${radius},${radius} 0 1 0`;
  const circle = `${halfCircle} ${2 * radius},0${halfCircle} ${-2 * radius},0`;
  return points
    .map(({ x, y }) => `M${plot.scaleX(x) - radius},${plot.scaleY(y)}${circle}`)
    .join('');
}
