import type { ProgressChart } from '@weektide/core/progress/weightChart';
import type { Weight } from '@weektide/core/records/dailyLogs';
import type { ReactElement } from 'react';
import { Chart } from '@/design/charts/Chart';
import { ChartLegend, type LegendItem } from '@/design/charts/ChartLegend';
import { ChartMarkers } from '@/design/charts/ChartMarkers';
import { ChartDot, ChartLine, ChartScatter } from '@/design/charts/ChartMarks';
import type { ChartReading } from '@/design/charts/chartTypes';
import { buildDateAxis } from '@/design/charts/dateAxis';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { usePreferences, useProfile } from '@/services/records/usePlan';
import { buildWeightAxis } from '../plan/weightAxis';
import { buildWeightMarks, toChartPoint } from './weightMarks';

interface ProgressChartViewProps {
  chart: ProgressChart;
  latest: Weight;
  /** Extends the axis to the goal. Otherwise a distant goal is left out, as it flattens the trend. */
  isGoalRequired: boolean;
}

function listLegendItems(hasProjection: boolean, hasGoal: boolean): LegendItem[] {
  const items: LegendItem[] = [{ label: 'Trend', color: 'primary' }];
  if (hasGoal) items.push({ label: 'Goal', color: 'success', isDotted: true });
  if (hasProjection)
    items.push({ label: 'Projection (an estimate)', color: 'textSecondary', isDotted: true });
  return items;
}

export function ProgressChartView({
  chart,
  latest,
  isGoalRequired,
}: ProgressChartViewProps): ReactElement {
  const { goalWeightKg } = useProfile();
  const { weightUnit } = usePreferences();
  const today = useToday();
  const formatter = useFormatter();
  const { range, points, projection } = chart;
  const { dots, trendLines, gapLines, doseMarkers, valuesKg } = buildWeightMarks(chart, formatter);

  const yAxis = buildWeightAxis(
    [...valuesKg, ...projection.map(({ kg }) => kg), isGoalRequired ? goalWeightKg : latest.kg],
    weightUnit,
    formatter,
  );
  const xAxis = buildDateAxis(range, formatter, today);
  const hasGoal = yAxis.domain[0] <= goalWeightKg && goalWeightKg <= yAxis.domain[1];
  const goalLine = xAxis.domain.map((x) => ({ x, y: goalWeightKg }));

  const formatPoint = ({ date, kg }: Weight): string =>
    `${formatter.formatRelativeDate(date, today)} · ${formatter.formatWeight(kg, weightUnit)}`;
  const buildReading = (weight: Weight, suffix: string): ChartReading => ({
    ...toChartPoint(weight),
    label: () => formatPoint(weight) + suffix,
  });

  return (
    <>
      <Chart
        summary={`Weight chart. First: ${formatPoint(points[0] ?? latest)}. Latest: ${formatPoint(latest)}.`}
        xAxis={xAxis}
        yAxis={yAxis}
        height={240}
        readings={[
          ...points.map((point) => buildReading(point, '')),
          ...projection.slice(1).map((point) => buildReading(point, ' (estimate)')),
        ]}
      >
        {(plot) => (
          <>
            <ChartMarkers plot={plot} markers={doseMarkers} />
            {hasGoal && <ChartLine plot={plot} points={goalLine} color="success" isDotted />}
            <ChartLine
              plot={plot}
              points={projection.map(toChartPoint)}
              color="textSecondary"
              isDotted
            />
            {gapLines.map((line, index) => (
              <ChartLine key={index} plot={plot} points={line} color="primaryTint" />
            ))}
            <ChartScatter plot={plot} points={dots} />
            {trendLines.map((line, index) => (
              <ChartLine key={index} plot={plot} points={line} isSmooth />
            ))}
            {points.length > 0 && <ChartDot plot={plot} point={toChartPoint(latest)} />}
          </>
        )}
      </Chart>
      <ChartLegend items={listLegendItems(projection.length > 0, hasGoal)} />
    </>
  );
}
