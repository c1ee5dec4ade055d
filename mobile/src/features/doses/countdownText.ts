import { countDaysBetween, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { formatCount } from '@weektide/core/format/phrases';
import type { Dosing } from '@/services/records/useDosing';

export function getCountdownText({ nextDoseDate, isPaused }: Dosing, today: CalendarDate): string {
  if (nextDoseDate === null) return isPaused ? 'Doses paused' : 'No dose scheduled';
  const daysUntilDue = countDaysBetween(today, nextDoseDate);
  if (daysUntilDue < 0) return `${formatCount(-daysUntilDue, 'day')} late`;
  if (daysUntilDue === 0) return 'Due today';
  return daysUntilDue === 1 ? 'Due tomorrow' : `Due in ${daysUntilDue} days`;
}
