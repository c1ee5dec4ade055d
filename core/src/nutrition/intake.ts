import type { CalendarDate } from '../calendar/calendarDate';

export type IntakeMetric = 'kcal' | 'proteinG' | 'carbsG' | 'fatG' | 'fiberG' | 'waterMl';

/** The totals of one date. A total is null if no entry of that date has a value for it. */
export interface DailyIntake extends Record<IntakeMetric, number | null> {
  date: CalendarDate;
}
