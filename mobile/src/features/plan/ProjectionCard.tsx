import { toEpochDay } from '@weektide/core/calendar/calendarDate';
import { projectWeight } from '@weektide/core/plan/projection';
import type { WeightUnit } from '@weektide/core/records/profile';
import type { ReactElement } from 'react';
import { Chart } from '@/design/charts/Chart';
import { ChartArea, ChartDot, ChartLine } from '@/design/charts/ChartMarks';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { buildWeightAxis } from './weightAxis';

interface ProjectionCardProps {
  currentWeightKg: number;
  goalWeightKg: number;
  weightUnit: WeightUnit;
}

export function ProjectionCard({
  currentWeightKg,
  goalWeightKg,
  weightUnit,
}: ProjectionCardProps): ReactElement | null {
  const today = useToday();
  const formatter = useFormatter();
  const { formatDate, formatWeight } = formatter;
  if (currentWeightKg <= goalWeightKg) return null;

  const projection = projectWeight({ date: today, kg: currentWeightKg }, goalWeightKg);
  const goalDate = projection.at(-1)?.date ?? today;
  const start = { x: toEpochDay(today), y: currentWeightKg };
  const goal = { x: toEpochDay(goalDate), y: goalWeightKg };
  const goalMonth = formatDate(goalDate, 'monthWithYear');
  const title = `${formatWeight(goalWeightKg, weightUnit)} around ${goalMonth}`;
  const readings = projection.map(({ date, kg }) => ({
    x: toEpochDay(date),
    y: kg,
    label: `${formatDate(date, 'shortWithYear')} · ${formatWeight(kg, weightUnit)}`,
  }));

  return (
    <Card>
      <CardHeader
        title={title}
        subtitle="A projection and only an estimate. Everyone's pace is different."
      />
      <Chart
        summary={`Estimated path from ${formatWeight(currentWeightKg, weightUnit)} today to ${title}`}
        xAxis={{
          domain: [start.x, goal.x],
          ticks: [
            { value: start.x, label: 'Today', isEmphasized: true },
            { value: goal.x, label: goalMonth },
          ],
        }}
        yAxis={buildWeightAxis([currentWeightKg, goalWeightKg], weightUnit, formatter)}
        readings={readings}
      >
        {(plot) => (
          <>
            <ChartArea plot={plot} points={readings} />
            <ChartLine plot={plot} points={readings} isSmooth />
            <ChartDot plot={plot} point={start} />
            <ChartDot plot={plot} point={goal} color="success" />
          </>
        )}
      </Chart>
    </Card>
  );
}
