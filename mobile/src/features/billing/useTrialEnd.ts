import { countDaysBetween } from '@weektide/core/calendar/calendarDate';
import { getCalendarDate, getClockTime } from '@weektide/core/calendar/timeZone';
import { useAccountQuery, useEntitlement } from '@/services/account/useAccount';
import { useFormatter, useLocale, useToday } from '@/services/calendar/calendarContext';

interface TrialEnd {
  /** 0 on the trial's last day. */
  remainingDayCount: number;
  /** Follows "ends": "tomorrow at 9:30 AM" or "in 5 days". */
  text: string;
}

/** Returns null unless the trial is running. */
export function useTrialEnd(): TrialEnd | null {
  const { formatTime } = useFormatter();
  const { timeZone } = useLocale();
  const today = useToday();
  const entitlement = useEntitlement();
  const trialEndsAt = useAccountQuery().data?.trialEndsAt;
  if (entitlement !== 'trial' || !trialEndsAt) return null;

  const remainingDayCount = countDaysBetween(today, getCalendarDate(trialEndsAt, timeZone));
  if (remainingDayCount > 1) return { remainingDayCount, text: `in ${remainingDayCount} days` };

  const dayName = remainingDayCount === 0 ? 'today' : 'tomorrow';
  const timeText = formatTime(getClockTime(trialEndsAt, timeZone));
  return { remainingDayCount, text: `${dayName} at ${timeText}` };
}
