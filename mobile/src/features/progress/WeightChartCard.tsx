import {
  buildProgressChart,
  type ChartSpan,
  type TreatmentHistory,
} from '@weektide/core/progress/weightChart';
import { useMemo, type ReactElement } from 'react';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { SegmentedControl, type SegmentOption } from '@/design/components/SegmentedControl';
import { useToday } from '@/services/calendar/calendarContext';
import { ProgressChartView } from './ProgressChartView';

const RECENT_SPAN_OPTIONS: SegmentOption<ChartSpan>[] = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: '3 months' },
  { value: 'year', label: 'Year' },
];

interface WeightChartCardProps {
  history: TreatmentHistory;
  span: ChartSpan;
  onChangeSpan: (span: ChartSpan) => void;
}

export function WeightChartCard({
  history,
  span,
  onChangeSpan,
}: WeightChartCardProps): ReactElement {
  const today = useToday();
  const chart = useMemo(() => buildProgressChart(history, span, today), [history, span, today]);
  const hasProjection = chart.projection.length > 0;

  return (
    <Card>
      <SegmentedControl<ChartSpan>
        label="Chart range"
        options={[
          ...RECENT_SPAN_OPTIONS,
          { value: 'all', label: hasProjection ? 'To goal' : 'All' },
        ]}
        value={span}
        onChange={onChangeSpan}
      />
      {chart.points.length === 0 && <Caption>No weigh-ins in this period.</Caption>}
      <ProgressChartView chart={chart} latest={history.latest} isGoalRequired={span === 'all'} />
    </Card>
  );
}
