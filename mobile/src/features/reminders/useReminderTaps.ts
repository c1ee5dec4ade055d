import { getCalendarDate } from '@weektide/core/calendar/timeZone';
import type { ReminderType } from '@weektide/core/records/reminder';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useLocale, useSelectDate, useToday } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';

const LOGGING_PATHS: Record<ReminderType, string> = {
  dose: '/log/dose',
  weigh: '/log/weight',
  meal: '/log/meal',
  water: '/log/water',
  sideEffect: '/log/side-effects',
};

/** Opens the logging screen of a tapped reminder, on today's date. */
export function useReminderTaps(): void {
  const { notifications, getNow } = useServices();
  const { timeZone } = useLocale();
  const today = useToday();
  const selectDate = useSelectDate();
  const deferredTypeRef = useRef<ReminderType | null>(null);

  useEffect(() => {
    function openLoggingScreen(type: ReminderType): void {
      // After a night in the background, the tap can arrive before `today` has advanced.
      const isTodayStale = today !== getCalendarDate(getNow(), timeZone);
      deferredTypeRef.current = isTodayStale ? type : null;
      if (isTodayStale) return;
      selectDate(today);
      router.push(LOGGING_PATHS[type]);
    }

    if (deferredTypeRef.current) openLoggingScreen(deferredTypeRef.current);
    return notifications.subscribeToTaps(openLoggingScreen);
  }, [notifications, getNow, timeZone, today, selectDate]);
}
