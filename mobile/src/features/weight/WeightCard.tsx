import { countDaysBetween, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { formatDaysAgo } from '@weektide/core/format/phrases';
import { router } from 'expo-router';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { IconTile } from '@/design/components/IconTile';
import { MetricCard } from '@/design/components/MetricCard';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';
import { useLatestWeight, useWeightSummary } from './useWeightSummary';

function openWeightSheet(): void {
  router.navigate('/log/weight');
}

export function WeightCard({ date }: { date: CalendarDate }): ReactElement {
  const { getWeightParts } = useFormatter();
  const { weightUnit } = usePreferences();
  const today = useToday();
  const weight = useLatestWeight(date);
  const summary = useWeightSummary(date);

  return (
    <MetricCard
      artwork={<IconTile icon={Weight} />}
      parts={weight ? getWeightParts(weight.kg, weightUnit) : []}
      caption={weight ? `Weighed ${formatDaysAgo(countDaysBetween(weight.date, today))}` : summary}
      accessibilityLabel={`Weight: ${summary}`}
      onPress={openWeightSheet}
    >
      <Button label="Weigh in" variant="tonal" isCompact onPress={openWeightSheet} />
    </MetricCard>
  );
}
