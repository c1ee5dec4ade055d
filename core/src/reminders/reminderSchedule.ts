import { daysInWeek } from 'date-fns/constants';
import { addCalendarDays, getWeekday, type CalendarDate } from '../calendar/calendarDate';
import { getInstant, type ClockTime } from '../calendar/timeZone';
import type { IntervalDays } from '../records/medication';
import type { Reminder, ReminderType } from '../records/reminder';
import { getReminderText, type ReminderText } from './reminderText';

/** iOS discards pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64;
/** How far ahead dated dose reminders are scheduled, if `MAX_PENDING_COUNT` allows. */
const DATED_DAY_COUNT = 16 * daysInWeek;

/** `daily` and `weekly` repeat at a wall-clock time. `weekday` 0 is Sunday. */
export type Trigger =
  | { kind: 'daily'; time: ClockTime }
  | { kind: 'weekly'; weekday: number; time: ClockTime }
  | { kind: 'date'; instant: string };

export interface ReminderNotification extends ReminderText {
  /** Equal for equal `type` and `trigger`, so that scheduling again replaces the notification. */
  id: string;
  type: ReminderType;
  trigger: Trigger;
}

interface ScheduleContext {
  /** Null while no dose is scheduled. */
  nextDoseDate: CalendarDate | null;
  intervalDays: IntervalDays;
  now: Date;
  timeZone: string;
}

function listRepeatingTriggers({ weekdays, times }: Reminder): Trigger[] {
  const uniqueWeekdays = [...new Set(weekdays)];
  return [...new Set(times)].flatMap((time): Trigger[] =>
    uniqueWeekdays.length === daysInWeek
      ? [{ kind: 'daily', time }]
      : uniqueWeekdays.map((weekday) => ({ kind: 'weekly', weekday, time })),
  );
}

/**
 * A repeating trigger never runs out, but it has no start date. While it would fire for a dose that
 * is already logged or skipped, up to `maxCount` dated triggers replace it.
 */
function listDoseTriggers(
  { times: [time], offset }: Reminder,
  { nextDoseDate, intervalDays, now, timeZone }: ScheduleContext,
  maxCount: number,
): Trigger[] {
  if (nextDoseDate === null || time === undefined) return [];
  const firstDate = addCalendarDays(nextDoseDate, offset === 'dayBefore' ? -1 : 0);

  const canRepeat = getInstant(addCalendarDays(firstDate, -intervalDays), time, timeZone) <= now;
  if (canRepeat && intervalDays === 1) return [{ kind: 'daily', time }];
  if (canRepeat) return [{ kind: 'weekly', weekday: getWeekday(firstDate), time }];

  const length = Math.min(maxCount, DATED_DAY_COUNT / intervalDays);
  return Array.from({ length }, (_, index) => {
    const date = addCalendarDays(firstDate, index * intervalDays);
    return { kind: 'date', instant: getInstant(date, time, timeZone).toISOString() };
  });
}

function buildNotifications(reminder: Reminder, triggers: Trigger[]): ReminderNotification[] {
  const { type } = reminder;
  return triggers.map((trigger) => ({
    id: [type, ...Object.values(trigger)].join('/'),
    type,
    trigger,
    ...getReminderText(reminder),
  }));
}

/** Returns every notification that should be pending, those of the dose reminder first. */
export function buildReminderSchedule(
  reminders: Reminder[],
  context: ScheduleContext,
): ReminderNotification[] {
  const enabledReminders = reminders.filter(({ enabled }) => enabled);
  const doseReminder = enabledReminders.find(({ type }) => type === 'dose');
  const others = enabledReminders
    .filter(({ type }) => type !== 'dose')
    .flatMap((reminder) => buildNotifications(reminder, listRepeatingTriggers(reminder)));
  if (!doseReminder) return others;

  const doseTriggers = listDoseTriggers(doseReminder, context, MAX_PENDING_COUNT - others.length);
  return [...buildNotifications(doseReminder, doseTriggers), ...others];
}
