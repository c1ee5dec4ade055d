import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';

export const REMINDER_TYPES = ['dose', 'weigh', 'meal', 'water', 'sideEffect'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/**
 * Returns how many times a day a reminder may have. A time takes one pending notification if it
 * repeats every day, else one per weekday, and iOS keeps only 64.
 */
export function getMaxTimeCount(type: ReminderType, weekdays: number[]): number {
  if (type !== 'meal' && type !== 'water') return 1;
  return new Set(weekdays).size === daysInWeek ? 8 : 3;
}

export const reminderSchema = z
  .object({
    type: z.enum(REMINDER_TYPES),
    enabled: z.boolean(),
    /** 0 is Sunday. The dose reminder ignores them. */
    weekdays: z.array(z.int().min(0).max(6)).max(daysInWeek),
    times: z.array(z.iso.time({ precision: -1 })).min(1),
    /** Applies only to the dose reminder. */
    offset: z.enum(['sameDay', 'dayBefore']),
  })
  .refine(({ type, weekdays, times }) => times.length <= getMaxTimeCount(type, weekdays), {
    error: 'times has more entries than type and weekdays allow',
  });
export type Reminder = z.infer<typeof reminderSchema>;
