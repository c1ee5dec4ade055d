import type { ReminderType } from '@weektide/core/records/reminder';
import type { ReminderNotification } from '@weektide/core/reminders/reminderSchedule';

/** While `undetermined` the app can show the system's prompt. Only system settings undo `denied`. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** Calls to `replaceAll` and `cancelAll` take effect in call order, even if they overlap. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listPending: () => Promise<ReminderNotification[]>;
  /** Makes `schedule` the only pending notifications. */
  replaceAll: (schedule: ReminderNotification[]) => Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAll: () => Promise<void>;
  /**
   * Calls `listener` once for each tapped notification, including one tapped before this call, as
   * in a cold start. Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: (type: ReminderType) => void) => () => void;
}
