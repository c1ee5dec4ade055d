import { buildReminderSchedule } from '@weektide/core/reminders/reminderSchedule';
import { useEffect } from 'react';
import { useLocale } from '@/services/calendar/calendarContext';
import { useNotificationPermission } from '@/services/notifications/useNotificationPermission';
import { useDosing } from '@/services/records/useDosing';
import { useAllRecords } from '@/services/records/useRecords';
import { useServices } from '@/services/services';
import { useSessionManager } from '@/services/session/sessionContext';
import { useReminderTaps } from './useReminderTaps';

/** Applies the schedule on launch, on foreground, and after each local or synced change to it. */
function useReminderSchedule(): void {
  const services = useServices();
  const sessionState = useSessionManager().state;
  const permission = useNotificationPermission();
  const { timeZone } = useLocale();
  const records = useAllRecords('reminder');
  const { nextDoseDate, plan } = useDosing();
  const { intervalDays } = plan;

  useEffect(() => {
    if (permission === undefined) return;
    const reminders = permission === 'granted' ? records.map(({ payload }) => payload) : [];

    function applySchedule(): void {
      // A session ends before this component unmounts, and no pass may follow its `cancelAll`.
      if (!sessionState.getState().session) return;
      const context = { nextDoseDate, intervalDays, timeZone, now: services.getNow() };
      services.notifications
        .replaceAll(buildReminderSchedule(reminders, context))
        .catch(services.reportError);
    }

    applySchedule();
    return services.subscribeToForeground(applySchedule);
  }, [services, sessionState, permission, records, nextDoseDate, intervalDays, timeZone]);
}

export function ReminderScheduler(): null {
  useReminderSchedule();
  useReminderTaps();
  return null;
}
