import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getSymptomName } from '@weektide/core/symptoms/symptoms';
import { useRecordsOnDate } from '@/services/records/useRecords';

export function useSideEffectSummary(date: CalendarDate): string {
  const [first, ...others] = useRecordsOnDate('sideEffect', date);
  if (!first) return 'Nausea, fatigue and more';
  const name = getSymptomName(first.payload.symptom);
  return others.length === 0 ? `${name} logged` : `${name} and ${others.length} more logged`;
}
