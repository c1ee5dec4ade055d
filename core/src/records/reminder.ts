import { z } from 'zod';

export const REMINDER_TYPES = ['dose', 'weigh', 'meal', 'water', 'sideEffect'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const reminderSchema = z.object({
  type: z.enum(REMINDER_TYPES),
  enabled: z.boolean(),
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  times: z
    .array(z.iso.time({ precision: -1 }))
    .min(1)
    .max(8),
  offset: z.enum(['sameDay', 'dayBefore']),
});
export type Reminder = z.infer<typeof reminderSchema>;
