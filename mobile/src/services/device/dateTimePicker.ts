import type { CalendarDate } from '@weektide/core/calendar/calendarDate';

/** The props of a modal picker that is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** A `CalendarDate` or a `ClockTime`, according to `mode`. */
  value: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
