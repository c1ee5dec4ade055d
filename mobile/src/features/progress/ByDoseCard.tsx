import { formatCount } from '@weektide/core/format/phrases';
import { formatStrength, formatWeightChange } from '@weektide/core/progress/progressText';
import { summarizeStrengths } from '@weektide/core/progress/weeklyChange';
import type { TreatmentHistory } from '@weektide/core/progress/weightChart';
import { useMemo, type ReactElement } from 'react';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Row } from '@/design/components/Row';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';

function formatDayCount(dayCount: number): string {
  return dayCount < 7 ? 'under a week' : formatCount(Math.round(dayCount / 7), 'week');
}

export function ByDoseCard({ history }: { history: TreatmentHistory }): ReactElement {
  const { weightUnit } = usePreferences();
  const formatter = useFormatter();
  const summaries = useMemo(() => summarizeStrengths(history.periods, history.weights), [history]);
  const medications = summaries.map(({ medication }) => medication);

  return (
    <Card>
      <CardHeader title="By dose" subtitle="Weight change at each strength" />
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
      {summaries.length === 0 && <AppText>No doses yet. Log your first one from Today.</AppText>}
    </Card>
  );
}
