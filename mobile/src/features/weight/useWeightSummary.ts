import { countDaysBetween, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { formatDaysAgo } from '@weektide/core/format/phrases';
import type { Weight } from '@weektide/core/records/dailyLogs';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';
import { useLatestRecords } from '@/services/records/useRecords';

/** Returns the latest weigh-in on or before `date`. */
export function useLatestWeight(date: CalendarDate): Weight | undefined {
  return useLatestRecords('weight', 1, date)[0]?.payload;
}

export function useWeightSummary(date: CalendarDate): string {
  const { formatWeight } = useFormatter();
  const { weightUnit } = usePreferences();
  const today = useToday();
  const weight = useLatestWeight(date);
  if (!weight) return 'No weigh-ins yet';
  return `${formatWeight(weight.kg, weightUnit)} ${formatDaysAgo(countDaysBetween(weight.date, today))}`;
}
