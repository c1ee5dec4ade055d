import type { ReminderNotification } from '@weektide/core/reminders/reminderSchedule';
import type { Notifications } from '@/services/notifications/notifications';

/** Keeps the schedule in memory, where the dev panel lists it. Delivers nothing. */
export function createBrowserNotifications(): Notifications {
  let pending: ReminderNotification[] = [];

  function replaceAll(schedule: ReminderNotification[]): Promise<void> {
    pending = schedule;
    return Promise.resolve();
  }

  return {
    getPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    listPending: () => Promise.resolve(pending),
    replaceAll,
    cancelAll: () => replaceAll([]),
    subscribeToTaps: () => () => undefined,
  };
}
