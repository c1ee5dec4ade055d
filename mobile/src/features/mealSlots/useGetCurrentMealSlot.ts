import { getClockTime } from '@weektide/core/calendar/timeZone';
import { getDefaultMealSlot } from '@weektide/core/nutrition/mealSlots';
import type { MealSlot } from '@weektide/core/records/food';
import { useLocale } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';

/** The returned function gives the slot for the time of day at which it is called. */
export function useGetCurrentMealSlot(): () => MealSlot {
  const { getNow } = useServices();
  const { timeZone } = useLocale();
  return () => getDefaultMealSlot(getClockTime(getNow(), timeZone));
}
