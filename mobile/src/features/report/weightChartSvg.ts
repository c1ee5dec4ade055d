import type { Formatter } from '@weektide/core/format/formatter';
import type { WeightChart } from '@weektide/core/progress/weightChart';
import type { WeightUnit } from '@weektide/core/records/profile';
import { buildDateAxis } from '@/design/charts/dateAxis';
import { layOutAxisLabels, type PositionedLabel } from '@/design/charts/labelLayout';
import { buildDotsPath, buildLinePath, createPlot } from '@/design/charts/plotGeometry';
import { buildWeightAxis } from '../plan/weightAxis';
import { buildWeightMarks } from '../progress/weightMarks';

const SIZE = { width: 540, height: 180 };

/** `text` is a formatted date or number, never the user's own text, so it needs no escaping. */
function renderLabel({ text, x, textAnchor }: PositionedLabel, y: number): string {
  return `<text x="${x}" y="${y}" text-anchor="${textAnchor}" fill="#475569">${text}</text>`;
}

function renderLine(path: string, color: string, width = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** Returns the chart as SVG markup in shades of gray, or an empty string if it has no weights. */
export function renderWeightChartSvg(
  chart: WeightChart,
  weightUnit: WeightUnit,
  formatter: Formatter,
): string {
  if (chart.points.length === 0) return '';
  const { dots, trendLines, gapLines, doseMarkers, valuesKg } = buildWeightMarks(chart, formatter);
  const xAxis = buildDateAxis(chart.range, formatter);
  const yAxis = buildWeightAxis(valuesKg, weightUnit, formatter);
  const plot = createPlot(SIZE, xAxis, yAxis);
  const { left, right, top, bottom, scaleX, scaleY } = plot;

  const elements = [
    ...yAxis.ticks.flatMap(({ value, label: text = '' }) => [
      renderLine(`M${left},${scaleY(value)}H${right}`, '#e2e8f0'),
      renderLabel({ text, x: 0, textAnchor: 'start' }, scaleY(value) + 4),
    ]),
    ...layOutAxisLabels(plot, xAxis.ticks).map((label) => renderLabel(label, bottom + 20)),
    ...doseMarkers.map(({ value }) =>
      renderLine(`M${scaleX(value)},${top - 6}V${bottom}`, '#94a3b8'),
    ),
    ...layOutAxisLabels(plot, doseMarkers).map((label) => renderLabel(label, top - 11)),
    ...gapLines.map((line) => renderLine(buildLinePath(plot, line), '#cbd5e1')),
    `<path d="${buildDotsPath(plot, dots, 2.25)}" fill="#94a3b8"/>`,
    ...trendLines.map((line) => renderLine(buildLinePath(plot, line, true), '#0f172a', 2)),
    `<path d="${buildDotsPath(plot, dots.slice(-1), 4)}" fill="#0f172a"/>`,
  ];
  return `<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" preserveAspectRatio="xMinYMin" font-size="12" role="img" aria-label="Weight chart">${elements.join('')}</svg>`;
}
