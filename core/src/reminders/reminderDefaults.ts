import type { ClockTime } from '../calendar/timeZone';
import type { Reminder, ReminderType } from '../records/reminder';

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

const DEFAULT_TIMES: Record<ReminderType, ClockTime[]> = {
  dose: ['09:00'],
  weigh: ['07:30'],
  meal: ['08:30', '13:00', '19:00'],
  water: ['10:00', '14:00', '17:00'],
  sideEffect: ['20:00'],
};

/** Returns the settings of a reminder that the user has never changed. */
export function buildDefaultReminder(type: ReminderType): Reminder {
  const weekdays = type === 'weigh' ? [1] : EVERY_WEEKDAY;
  return { type, enabled: false, weekdays, times: DEFAULT_TIMES[type], offset: 'sameDay' };
}

/** Returns the first whole hour after the latest of `times` that is not among them. */
export function getNextUnusedTime(times: ClockTime[]): ClockTime {
  const latestHour = Math.max(...times.map((time) => Number(time.slice(0, 2))));
  for (let hour = latestHour + 1; ; hour++) {
    const time = `${String(hour % 24).padStart(2, '0')}:00`;
    if (!times.includes(time)) return time;
  }
}
