import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences, useTargets } from '@/services/records/usePlan';
import { useRecordsOnDate } from '@/services/records/useRecords';

export function useWaterProgress(date: CalendarDate): { totalMl: number; targetMl: number } {
  const totalMl = useRecordsOnDate('water', date).reduce(
    (total, { payload }) => total + payload.ml,
    0,
  );
  return { totalMl, targetMl: useTargets(date).waterMl };
}

export function useWaterSummary(date: CalendarDate): string {
  const { formatWater } = useFormatter();
  const { waterUnit } = usePreferences();
  const { totalMl, targetMl } = useWaterProgress(date);
  return totalMl < targetMl
    ? `${formatWater(targetMl - totalMl, waterUnit)} to go`
    : 'Goal reached';
}
