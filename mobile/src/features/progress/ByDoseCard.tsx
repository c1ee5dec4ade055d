import { formatCount } from '@weektide/core/format/phrases';
import { formatStrength, formatWeightChange } from '@weektide/core/progress/progressText';
import { summarizeStrengths } from '@weektide/core/progress/weeklyChange';
import type { ChartSpan, TreatmentHistory } from '@weektide/core/progress/weightChart';
import { useMemo, type ReactElement } from 'react';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Row } from '@/design/components/Row';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';

const SPAN_PHRASES: Record<ChartSpan, string> = {
  month: 'in the last month',
  quarter: 'in the last 3 months',
  year: 'in the last year',
  all: 'at each strength',
};

function formatDayCount(dayCount: number): string {
  return dayCount < 7 ? 'under a week' : formatCount(Math.round(dayCount / 7), 'week');
}

export function ByDoseCard({
  history,
  span,
}: {
  history: TreatmentHistory;
  span: ChartSpan;
}): ReactElement {
  const { weightUnit } = usePreferences();
  const formatter = useFormatter();
  const summaries = useMemo(() => summarizeStrengths(history.periods, history.weights), [history]);
  const medications = summaries.map(({ medication }) => medication);

  return (
    <Card>
      <CardHeader title="By dose" subtitle={`Weight change ${SPAN_PHRASES[span]}`} />
      {summaries.map(({ medication, dayCount, weeklyChangeKg }, index) => (
        <Row key={index} accessible isSpaced isWrapping>
          <AppText>
            {formatStrength(medication, medications, formatter)}
            <Caption> · {formatDayCount(dayCount)}</Caption>
          </AppText>
          {weeklyChangeKg === null ? (
            <Caption>Too few weigh-ins</Caption>
          ) : (
            <AppText variant="bodyStrong">
              {formatWeightChange(weeklyChangeKg, weightUnit, formatter)} a week
            </AppText>
          )}
        </Row>
      ))}
      {summaries.length === 0 && <AppText>No doses in this period. Log them from Today.</AppText>}
    </Card>
  );
}
